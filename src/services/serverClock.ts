import { clockOffsetMeasured } from '@/store/clockSlice';
import type { AppStore } from '@/store/store';

export interface ServerClock {
  /** The server's time in epoch milliseconds. */
  getServerNow(): number;
  /** Takes the server's time from a response to a request sent at `sentAtMs` (phone clock). */
  recordSample(serverTimeMs: number, sentAtMs: number): void;
}

export function createServerClock(store: AppStore): ServerClock {
  return {
    getServerNow: () => Date.now() + store.getState().clock.offsetMs,
    recordSample(serverTimeMs, sentAtMs) {
      // The true offset lies between these bounds. Moving the estimate no further than needed
      // keeps a slow response from spoiling what a fast one measured.
      const minOffsetMs = serverTimeMs - Date.now();
      const maxOffsetMs = serverTimeMs - sentAtMs;
      const { offsetMs } = store.getState().clock;
      const boundedOffsetMs = Math.max(minOffsetMs, Math.min(offsetMs, maxOffsetMs));
      if (boundedOffsetMs !== offsetMs) store.dispatch(clockOffsetMeasured(boundedOffsetMs));
    },
  };
}
