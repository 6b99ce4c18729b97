import type { ServiceContext } from '@/services/context';
import type { Unsubscribe } from '@/services/device/types';
import { createCommandQueue } from '@/services/lifecycle';
import { observeState, type RootState } from '@/store/store';

import { selectHasSendableWrites } from './outbox';

/** In the background the task itself may be running, and unregistering it would cancel that run. */
function selectCommand(state: RootState): 'register' | 'keep' | 'unregister' {
  if (selectHasSendableWrites(state)) return 'register';
  return state.device.appStatus === 'active' ? 'unregister' : 'keep';
}

/** Keeps the system's retry task registered while writes wait. It needs no location permission. */
export function startBackgroundRetry({ device, store }: ServiceContext): Unsubscribe {
  const enqueueCommand = createCommandQueue(device.crashReporter);

  return observeState(store, selectCommand, (command) => {
    if (command !== 'keep') enqueueCommand(device.retryTask[command]);
  });
}
