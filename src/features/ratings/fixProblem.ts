import type { PositionFix } from '@/services/device/types';

export const MAX_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 60_000;

/** Why a fix cannot be rated. The next fix may solve it. */
export type FixProblem = 'locating' | 'coarse' | 'stale';

export function getFixProblem(fix: PositionFix | null, phoneNowMs: number): FixProblem | null {
  if (!fix) return 'locating';
  if (phoneNowMs - fix.timestampMs >= MAX_FIX_AGE_MS) return 'stale';
  return fix.accuracyM > MAX_ACCURACY_M ? 'coarse' : null;
}
