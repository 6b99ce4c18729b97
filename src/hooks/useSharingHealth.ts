import { selectCanReadLocation, selectLocationAvailability } from '@/store/deviceSlice';

import { useAppSelector } from './useAppSelector';
import { useServerNow } from './useServerNow';

const STALL_TIMEOUT_MS = 90_000;
const CHECK_INTERVAL_MS = 5_000;

export interface SharingHealth {
  status: 'off' | 'starting' | 'live' | 'stalled';
  /** When the last point that the server acknowledged was taken, on the server's clock. */
  lastAcknowledgedAtMs: number | null;
}

/** Whether her points get through, for a share or an alert. Only the server's word counts. */
export function useSharingHealth(): SharingHealth {
  const { startedAtMs, acknowledgedFix } = useAppSelector((state) => state.tracking);
  const clockOffsetMs = useAppSelector((state) => state.clock.offsetMs);
  const isLocationUnavailable = useAppSelector(
    (state) => selectLocationAvailability(state) !== 'loading' && !selectCanReadLocation(state),
  );
  const nowMs = useServerNow(CHECK_INTERVAL_MS);

  if (startedAtMs === null) return { status: 'off', lastAcknowledgedAtMs: null };
  const lastAcknowledgedAtMs = acknowledgedFix && acknowledgedFix.timestampMs + clockOffsetMs;
  const getAgeMs = (phoneTimeMs: number): number => nowMs - clockOffsetMs - phoneTimeMs;
  const isLive = acknowledgedFix && getAgeMs(acknowledgedFix.timestampMs) <= STALL_TIMEOUT_MS;

  if (isLocationUnavailable) return { status: 'stalled', lastAcknowledgedAtMs };
  if (isLive) return { status: 'live', lastAcknowledgedAtMs };
  const status = getAgeMs(startedAtMs) <= STALL_TIMEOUT_MS ? 'starting' : 'stalled';
  return { status, lastAcknowledgedAtMs };
}
