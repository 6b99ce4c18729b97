import type { Alert, AlertDelivery, IncomingAlert } from '@/services/api/types';

import type { FakeData } from './data';
import { createAlert, createDelivery, KARACHI } from './factories';
import { defineRoute, requireFound, toIsoTime, type Route } from './route';
import { toLocationPoint } from './shares';

export function findOpenAlert(data: FakeData): Alert | null {
  return data.alerts.find(({ status }) => status !== 'resolved') ?? null;
}

function findAlert(data: FakeData, requestId: string): Alert | undefined {
  return data.alerts.find((alert) => alert.id === requestId || alert.requestId === requestId);
}

function addAlert(data: FakeData, changes: Partial<Alert>): Alert {
  const alert = createAlert(changes);
  data.alerts.push(alert);
  return alert;
}

function getIncomingAlert(data: FakeData, alertId: string): IncomingAlert {
  return requireFound(data.incomingAlerts.find(({ id }) => id === alertId));
}

function createDeliveries(data: FakeData, excludedContactIds: string[]): AlertDelivery[] {
  const recipients = data.contacts.filter(
    ({ id, status }) => status === 'accepted' && !excludedContactIds.includes(id),
  );
  return [
    ...recipients.map(({ userId, displayName }) =>
      createDelivery({ recipientId: userId ?? '', displayName: displayName ?? '' }),
    ),
    createDelivery({
      recipientType: 'authority',
      recipientId: KARACHI.id,
      displayName: KARACHI.name,
    }),
  ];
}

export const alertRoutes: Route[] = [
  defineRoute('post', '/v1/alerts', ({ data, body, nowMs }) => {
    const knownAlert = findAlert(data, body.id);
    if (knownAlert) return knownAlert;
    const openAlert = findOpenAlert(data);
    if (openAlert) return Object.assign(openAlert, { requestId: body.id });
    return addAlert(data, {
      id: body.id,
      raisedAt: toIsoTime(nowMs - (body.ageMs ?? 0)),
      receivedAt: toIsoTime(nowMs),
      location: body.location ? toLocationPoint(body.location, nowMs) : null,
      deliveries: createDeliveries(data, body.excludedContactIds ?? []),
    });
  }),
  defineRoute('post', '/v1/alerts/{request_id}/resolve', ({ data, path, nowMs }) => {
    const id = path.request_id;
    const alert = findAlert(data, id) ?? addAlert(data, { id, location: null, deliveries: [] });
    if (alert.requestId !== id) return alert;
    return Object.assign(alert, { status: 'resolved', resolvedAt: toIsoTime(nowMs) });
  }),
  defineRoute('get', '/v1/alerts/open', ({ data }) => ({
    own: findOpenAlert(data),
    incoming: data.incomingAlerts.filter(({ status }) => status !== 'resolved'),
  })),
  defineRoute('get', '/v1/alerts/incoming/{alert_id}', ({ data, path }) =>
    getIncomingAlert(data, path.alert_id),
  ),
  defineRoute('post', '/v1/alerts/incoming/{alert_id}/acknowledge', ({ data, path, nowMs }) => {
    const alert = getIncomingAlert(data, path.alert_id);
    alert.acknowledgedAt ??= toIsoTime(nowMs);
    return alert;
  }),
];
