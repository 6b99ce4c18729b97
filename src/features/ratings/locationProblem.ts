import type { PositionFix } from '@/services/device/types';
import type { LocationAvailability } from '@/store/deviceSlice';

export const MAX_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 60_000;

/** Problems that she has to fix in a system prompt or in the phone's settings. */
type PermissionProblem = 'denied' | 'blocked' | 'servicesOff' | 'approximate';
/** Problems that the next fix may solve. */
type FixProblem = 'locating' | 'coarse' | 'stale';
export type LocationProblem = PermissionProblem | FixProblem;

export function getPermissionProblem(availability: LocationAvailability): PermissionProblem | null {
  if (availability === 'loading' || availability === 'precise') return null;
  return availability === 'undetermined' ? 'denied' : availability;
}

export function getFixProblem(fix: PositionFix | null, phoneNowMs: number): FixProblem | null {
  if (!fix) return 'locating';
  if (phoneNowMs - fix.timestampMs >= MAX_FIX_AGE_MS) return 'stale';
  return fix.accuracyM > MAX_ACCURACY_M ? 'coarse' : null;
}
