import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { RetryTaskService } from '../types';

/** The system stores this name, so a change orphans the task on phones with queued writes. */
const RETRY_TASK_NAME = 'gulrah-retry';
/** The shortest interval that Android allows. Both systems may wait longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const retryTask: RetryTaskService = {
  register: () =>
    BackgroundTask.registerTaskAsync(RETRY_TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    }),
  unregister: () => BackgroundTask.unregisterTaskAsync(RETRY_TASK_NAME),
};

/** Call it at module scope: the system may launch the app for this task alone, without React. */
export function defineRetryTask(retryWrites: () => Promise<void>): void {
  TaskManager.defineTask(RETRY_TASK_NAME, async () => {
    await retryWrites();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}
