import type { OwnCheckInState } from '@/hooks/useOwnCheckIn';
import type { OwnCheckIn } from '@/services/api/types';

const ANSWER_TIMEOUT_MS = 5 * 60_000;

/** `probablyOverdue`: her time to answer has run out, and the server cannot be asked. */
export type TripPhase = 'active' | 'prompted' | 'probablyOverdue' | 'overdue' | 'ending';

/** When her watchers are told that she has not arrived, unless she answers. */
export function getOverdueAtMs({ overdueAt, deadlineAt }: OwnCheckIn): number {
  return overdueAt ? Date.parse(overdueAt) : Date.parse(deadlineAt) + ANSWER_TIMEOUT_MS;
}

/** The server keeps the deadline running while she is disconnected, so the phone follows it too. */
export function getTripPhase(
  { checkIn, waitingAnswer }: OwnCheckInState,
  nowMs: number,
  isConnected: boolean,
): TripPhase {
  if (waitingAnswer === 'arrival' || waitingAnswer === 'cancellation') return 'ending';
  if (checkIn.status === 'overdue') return 'overdue';
  if (!isConnected && nowMs >= getOverdueAtMs(checkIn)) return 'probablyOverdue';
  const isPastDeadline = checkIn.status === 'prompted' || nowMs >= Date.parse(checkIn.deadlineAt);
  return isPastDeadline ? 'prompted' : 'active';
}

export function isAnswerNeeded({ waitingAnswer }: OwnCheckInState, phase: TripPhase): boolean {
  return phase !== 'active' && waitingAnswer === null;
}
