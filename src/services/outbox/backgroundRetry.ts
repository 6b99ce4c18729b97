import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { observeState, type RootState } from '@/store/store';

import { selectHasSendableWrites } from './outbox';

/** In the background the task itself may be running, and unregistering it would cancel that run. */
function selectCommand(state: RootState): 'register' | 'keep' | 'unregister' {
  if (selectHasSendableWrites(state)) return 'register';
  return state.device.appStatus === 'active' ? 'unregister' : 'keep';
}

/** Keeps the system's retry task registered while writes wait. It needs no location permission. */
export function startBackgroundRetry({ device, store }: ServiceContext): Unsubscribe {
  let pendingCommand = Promise.resolve();

  // Commands run one at a time, so that a slow unregister cannot undo the register after it.
  return observeState(store, selectCommand, (command) => {
    if (command === 'keep') return;
    pendingCommand = pendingCommand
      .then(device.retryTask[command])
      .catch(device.crashReporter.captureError);
  });
}
