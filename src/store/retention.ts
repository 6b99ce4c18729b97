import type { AlertState } from './alertSlice';
import type { OutboxState } from './outboxSlice';

const COORDINATE_RETENTION_MS = 24 * 60 * 60 * 1000;

export function isPastRetention(ageMs: number): boolean {
  return ageMs > COORDINATE_RETENTION_MS;
}

/** Erases expired coordinates and keeps the alert. */
export function eraseExpiredAlertLocation(alert: AlertState, clockOffsetMs: number): AlertState {
  const { unsent, sent } = alert;
  if (unsent?.fix && isPastRetention(Date.now() - unsent.fix.timestampMs)) {
    return { ...alert, unsent: { ...unsent, fix: null } };
  }
  const serverNowMs = Date.now() + clockOffsetMs;
  if (sent?.location && isPastRetention(serverNowMs - Date.parse(sent.location.recordedAt))) {
    return { ...alert, sent: { ...sent, location: null } };
  }
  return alert;
}

/** A rating is nothing without its coordinates, so an expired one is reported as not sent. */
export function refuseExpiredRatings(outbox: OutboxState): OutboxState {
  const expiredEntries = outbox.entries.filter(
    ({ write }) =>
      write.kind === 'submitRating' && isPastRetention(Date.now() - write.submittedAtMs),
  );
  return {
    entries: outbox.entries.filter((entry) => !expiredEntries.includes(entry)),
    refusedWrites: [
      ...outbox.refusedWrites,
      ...expiredEntries.map(({ id, write }) => ({
        id,
        kind: write.kind,
        code: 'offline' as const,
      })),
    ],
  };
}
