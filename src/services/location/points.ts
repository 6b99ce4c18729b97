import type { PointInput } from '@/services/api/types';
import type { PositionFix } from '@/services/device/types';

/** The time since `timestampMs`, which is right even when the phone's clock is wrong. */
export function getAgeMs(timestampMs: number): number {
  return Math.max(0, Math.round(Date.now() - timestampMs));
}

/** Call it at send time, so that a retry reports the fix's real age. */
export function toPointInput({ lat, lng, accuracyM, timestampMs }: PositionFix): PointInput {
  return { lat, lng, accuracyM, ageMs: getAgeMs(timestampMs) };
}
