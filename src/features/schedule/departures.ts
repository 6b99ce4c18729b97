import { formatCityTime } from '@/lib/cityTime';
import { isScheduleExpired } from '@/lib/isScheduleExpired';
import type { RouteSchedule, ScheduleStop } from '@/services/api/transit';

const SECONDS_PER_DAY = 86_400;

export interface Departure {
  offsetS: number;
  /** The city's clock time. */
  text: string;
  state: 'past' | 'next' | 'later';
}

function getElapsedS(schedule: RouteSchedule, nowMs: number): number {
  return nowMs / 1000 - schedule.dayStartEpoch;
}

/** The index of the first departure from `fromS` on, or the departure count if there is none. */
function findIndexFrom({ departureOffsetsS }: ScheduleStop, fromS: number): number {
  const index = departureOffsetsS.findIndex((offsetS) => offsetS >= fromS);
  return index < 0 ? departureOffsetsS.length : index;
}

/** The departure to bring into view: the next one, or an expired day's at this time of day. */
export function findFocusIndex(schedule: RouteSchedule, stop: ScheduleStop, nowMs: number): number {
  const elapsedS = getElapsedS(schedule, nowMs);
  const fromS = isScheduleExpired(schedule, nowMs) ? elapsedS % SECONDS_PER_DAY : elapsedS;
  return Math.min(findIndexFrom(stop, fromS), stop.departureOffsetsS.length - 1);
}

/** The first index of `count` departures that hold `focusIndex` and a few before it. */
export function getPreviewStartIndex(focusIndex: number, total: number, count: number): number {
  const earlierCount = Math.floor(count / 4);
  return Math.max(0, Math.min(focusIndex - earlierCount, total - count));
}

/** An expired schedule marks no next departure, because today's may have an earlier one. */
export function listDepartures(
  schedule: RouteSchedule,
  stop: ScheduleStop,
  nowMs: number,
  { startIndex, count }: { startIndex: number; count: number },
): Departure[] {
  const nextIndex = findIndexFrom(stop, getElapsedS(schedule, nowMs));

  function getState(index: number): Departure['state'] {
    if (index < nextIndex) return 'past';
    return index === nextIndex && !isScheduleExpired(schedule, nowMs) ? 'next' : 'later';
  }

  return stop.departureOffsetsS.slice(startIndex, startIndex + count).map((offsetS, index) => {
    const text = formatCityTime((schedule.dayStartEpoch + offsetS) * 1000, schedule);
    return { offsetS, text, state: getState(startIndex + index) };
  });
}
