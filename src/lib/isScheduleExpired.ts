import type { RouteSchedule } from '@/services/api/transit';

/** Whether the schedule's date is over. Its departures after midnight may still be ahead. */
export function isScheduleExpired(schedule: RouteSchedule, nowMs: number): boolean {
  return nowMs >= schedule.dayEndEpoch * 1000;
}
