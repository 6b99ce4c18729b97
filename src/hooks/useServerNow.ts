import { useEffect, useReducer } from 'react';

import { useAppSelector } from './useAppSelector';
import { useIsAppActive } from './useIsAppActive';
import { useRuntime } from './useRuntime';

/** The server's time in epoch milliseconds. The caller re-renders every `intervalMs`. */
export function useServerNow(intervalMs = 1_000): number {
  const { clock } = useRuntime();
  const isAppActive = useIsAppActive();
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  // Selected only to re-render when the clock is corrected.
  useAppSelector((state) => state.clock.offsetMs);

  useEffect(() => {
    if (!isAppActive) return;
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isAppActive]);

  return clock.getServerNow();
}
