import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { observeState } from '@/store/store';

import { selectHasSendableWrites } from './outbox';

/** Keeps the system's retry task registered while writes wait. It needs no location permission. */
export function startBackgroundRetry({ device, store }: ServiceContext): Unsubscribe {
  const { crashReporter, retryTask } = device;
  let pendingCommand = Promise.resolve();

  // Commands run one at a time, so that a slow unregister cannot undo the register after it.
  return observeState(store, selectHasSendableWrites, (hasWrites) => {
    pendingCommand = pendingCommand
      .then(hasWrites ? retryTask.register : retryTask.unregister)
      .catch(crashReporter.captureError);
  });
}
