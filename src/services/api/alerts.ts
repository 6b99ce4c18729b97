import type { ApiClient } from './client';
import type { BodyOf } from './operations';

/** The limit on one request, and the time after which an unsent alert shows as failed. */
export const ALERT_TIMEOUT_MS = 20_000;

export function createAlert(api: ApiClient, body: BodyOf<'post', '/v1/alerts'>) {
  return api.request('post', '/v1/alerts', { body, timeoutMs: ALERT_TIMEOUT_MS });
}

export function resolveAlert(api: ApiClient, requestId: string) {
  return api.request('post', '/v1/alerts/{request_id}/resolve', {
    path: { request_id: requestId },
  });
}

export function getOpenAlerts(api: ApiClient, signal: AbortSignal) {
  return api.request('get', '/v1/alerts/open', { signal });
}

export function getIncomingAlert(api: ApiClient, alertId: string, signal: AbortSignal) {
  return api.request('get', '/v1/alerts/incoming/{alert_id}', {
    path: { alert_id: alertId },
    signal,
  });
}

export function acknowledgeAlert(api: ApiClient, alertId: string) {
  return api.request('post', '/v1/alerts/incoming/{alert_id}/acknowledge', {
    path: { alert_id: alertId },
  });
}
