import type { ServiceContext } from '@/services/context';
import type { PositionFix, Unsubscribe } from '@/services/device/types';
import { runWhile } from '@/services/lifecycle';
import { fixReceived, selectCanReadLocation } from '@/store/deviceSlice';

/** The one way into the store for fixes, from the foreground watcher and the background task. */
export interface PositionService {
  /** Runs the foreground watcher until every caller has released it. */
  retainWatcher(): Unsubscribe;
  acceptFix(fix: PositionFix | null): void;
  requestFix(): void;
}

export function createPositionService({ device, store }: ServiceContext): PositionService {
  const { crashReporter, location } = device;
  let retainCount = 0;
  let stopWatcher: Unsubscribe | null = null;

  function acceptFix(fix: PositionFix | null): void {
    if (!fix) return;
    const currentMs = store.getState().device.fix?.timestampMs ?? 0;
    // A stored fix from the future means that the phone's clock was set back.
    if (fix.timestampMs >= currentMs || currentMs > Date.now()) store.dispatch(fixReceived(fix));
  }

  function watchPosition(): Unsubscribe {
    location.getLastKnownFix().then(acceptFix, crashReporter.captureError);
    return location.watchPosition(acceptFix);
  }

  return {
    retainWatcher() {
      retainCount += 1;
      if (retainCount === 1) {
        stopWatcher = runWhile(
          store,
          (state) => selectCanReadLocation(state) && state.device.appStatus !== 'background',
          watchPosition,
        );
      }
      return () => {
        retainCount -= 1;
        if (retainCount === 0) stopWatcher?.();
      };
    },
    acceptFix,
    requestFix() {
      if (!selectCanReadLocation(store.getState())) return;
      location.getCurrentFix().then(acceptFix, crashReporter.captureError);
    },
  };
}
