import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { defineRetryTask, retryTask } from '@/services/device/expo/retryTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

beforeEach(() => jest.resetAllMocks());

function defineTask(retryWrites = jest.fn()) {
  defineRetryTask(retryWrites);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { taskName, runTask };
}

test('registers the defined task at the shortest interval', async () => {
  const { taskName } = defineTask();

  await retryTask.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('unregisters the defined task', async () => {
  const { taskName } = defineTask();

  await retryTask.unregister();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('the task ends only after the retry', async () => {
  const events = [];
  const { runTask } = defineTask(async () => {
    await new Promise(setImmediate);
    events.push('retried');
  });

  await runTask();

  expect(events).toEqual(['retried']);
});
