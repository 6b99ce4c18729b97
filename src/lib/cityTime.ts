import { formatTime, type Instant } from './format';

/** A city or a schedule. A copy saved by an earlier release lacks the optional fields. */
interface UtcOffsets {
  utcOffsetS: number;
  utcOffsetChange?: { epoch: number; previousUtcOffsetS?: number; utcOffsetS: number } | null;
}

/** The city's UTC offset at `instant`, on either side of a change of its clocks. */
export function getUtcOffsetS(instant: Instant, offsets: UtcOffsets): number {
  const change = offsets.utcOffsetChange;
  if (!change) return offsets.utcOffsetS;
  if (new Date(instant).getTime() >= change.epoch * 1000) return change.utcOffsetS;
  return change.previousUtcOffsetS ?? offsets.utcOffsetS;
}

/** "6:05 pm" on the city's clock, or on the phone's while `offsets` has not loaded. */
export function formatCityTime(instant: Instant, offsets: UtcOffsets | undefined): string {
  return formatTime(instant, offsets && getUtcOffsetS(instant, offsets));
}
