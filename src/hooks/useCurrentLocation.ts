import type { AlertLocation } from '@/services/alerts/alertView';

import { useAppSelector } from './useAppSelector';
import { useCurrentPosition } from './useCurrentPosition';

/** Her newest fix with its time on the server's clock, for comparison with `useServerNow`. */
export function useCurrentLocation(): AlertLocation | null {
  const fix = useCurrentPosition();
  const clockOffsetMs = useAppSelector((state) => state.clock.offsetMs);
  return fix && { ...fix, recordedAtMs: fix.timestampMs + clockOffsetMs };
}
