import type { ApiClient } from './client';
import type { PointInput } from './types';

/** Shorter than the alert interval, so that a hanging request delays no later point. */
const POINT_TIMEOUT_MS = 9_000;

export function listOutgoingShares(api: ApiClient, signal: AbortSignal) {
  return api.request('get', '/v1/shares/outgoing', { signal });
}

export function listIncomingShares(api: ApiClient, signal: AbortSignal) {
  return api.request('get', '/v1/shares/incoming', { signal });
}

export function startShare(api: ApiClient, viewerId: string, expiresInS: number | null) {
  return api.request('put', '/v1/shares/{viewer_id}', {
    path: { viewer_id: viewerId },
    body: { expiresInS },
  });
}

export function stopShare(api: ApiClient, viewerId: string) {
  return api.request('delete', '/v1/shares/{viewer_id}', { path: { viewer_id: viewerId } });
}

export function stopAllShares(api: ApiClient) {
  return api.request('delete', '/v1/shares', {});
}

export function sendPoint(api: ApiClient, point: PointInput) {
  return api.request('post', '/v1/points', { body: point, timeoutMs: POINT_TIMEOUT_MS });
}
