import type { LocationPoint, PointInput, PointReceipt } from '@/services/api/types';

import type { FakeData } from './data';
import { createOutgoingShare } from './factories';
import { defineRoute, toIsoTime, type Route } from './route';

export function toLocationPoint(point: PointInput, nowMs: number): LocationPoint {
  const { lat, lng, accuracyM, ageMs } = point;
  return { lat, lng, accuracyM, recordedAt: toIsoTime(nowMs - ageMs) };
}

export function recordPoint(data: FakeData, point: PointInput, nowMs: number): PointReceipt {
  data.points.push(toLocationPoint(point, nowMs));
  const hasOpenAlert = data.alerts.some(({ status }) => status !== 'resolved');
  return { isTracking: hasOpenAlert || data.outgoingShares.length > 0 };
}

function deleteShare(data: FakeData, viewerId: string): void {
  data.outgoingShares = data.outgoingShares.filter((share) => share.viewerId !== viewerId);
}

export const shareRoutes: Route[] = [
  defineRoute('get', '/v1/shares/outgoing', ({ data }) => data.outgoingShares),
  defineRoute('get', '/v1/shares/incoming', ({ data }) => data.incomingShares),
  defineRoute('put', '/v1/shares/{viewer_id}', ({ data, path, body: { expiresInS }, nowMs }) => {
    const share = createOutgoingShare({
      viewerId: path.viewer_id,
      startedAt: toIsoTime(nowMs),
      expiresAt: expiresInS === null ? null : toIsoTime(nowMs + expiresInS * 1000),
    });
    deleteShare(data, share.viewerId);
    data.outgoingShares.push(share);
    return share;
  }),
  defineRoute('delete', '/v1/shares/{viewer_id}', ({ data, path }) =>
    deleteShare(data, path.viewer_id),
  ),
  defineRoute('delete', '/v1/shares', ({ data }) => {
    data.outgoingShares = [];
    data.checkIns.own = null;
  }),
  defineRoute('post', '/v1/points', ({ data, body, nowMs }) => recordPoint(data, body, nowMs)),
];
