import { createSelector } from '@reduxjs/toolkit';

import type { Alert } from '@/services/api/types';
import type { PositionFix } from '@/services/device/types';
import type { RootState } from '@/store/store';

export interface AlertLocation {
  lat: number;
  lng: number;
  accuracyM: number;
  recordedAtMs: number;
}

/** Her open alert, whether or not the server has it. Times are on the server's clock. */
export interface OwnAlertView {
  id: string;
  status: 'pending' | 'failed' | 'sent' | 'acknowledged';
  raisedAtMs: number;
  /** When the server accepted it. */
  receivedAtMs: number | null;
  cityName: string | null;
  /** The last location that the server has, or the one that waits to be sent. */
  location: AlertLocation | null;
  deliveries: Alert['deliveries'];
}

function toAlertLocation(fix: PositionFix | null, clockOffsetMs: number): AlertLocation | null {
  if (!fix) return null;
  const { timestampMs, ...position } = fix;
  return { ...position, recordedAtMs: timestampMs + clockOffsetMs };
}

function getLatestLocation(alert: Alert, acknowledged: AlertLocation | null): AlertLocation | null {
  if (!alert.location) return acknowledged;
  const { recordedAt, ...position } = alert.location;
  const recordedAtMs = Date.parse(recordedAt);
  if (acknowledged && acknowledged.recordedAtMs > recordedAtMs) return acknowledged;
  return { ...position, recordedAtMs };
}

export const selectOwnAlertView = createSelector(
  [
    (state: RootState) => state.alert.unsent,
    (state: RootState) => state.alert.sent,
    (state: RootState) => state.tracking.acknowledgedFix,
    (state: RootState) => state.clock.offsetMs,
  ],
  (unsent, sent, acknowledgedFix, clockOffsetMs): OwnAlertView | null => {
    if (unsent) {
      return {
        id: unsent.id,
        status: unsent.hasFailed ? 'failed' : 'pending',
        raisedAtMs: unsent.raisedAtMs + clockOffsetMs,
        receivedAtMs: null,
        cityName: null,
        location: toAlertLocation(unsent.fix, clockOffsetMs),
        deliveries: [],
      };
    }
    if (!sent) return null;
    return {
      id: sent.requestId,
      status: sent.status === 'acknowledged' ? 'acknowledged' : 'sent',
      raisedAtMs: Date.parse(sent.raisedAt),
      receivedAtMs: Date.parse(sent.receivedAt),
      cityName: sent.cityName,
      location: getLatestLocation(sent, toAlertLocation(acknowledgedFix, clockOffsetMs)),
      deliveries: sent.deliveries,
    };
  },
);
