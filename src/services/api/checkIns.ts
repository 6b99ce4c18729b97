import type { ApiClient } from './client';
import type { BodyOf } from './operations';

export function createCheckIn(api: ApiClient, body: BodyOf<'post', '/v1/check-ins'>) {
  return api.request('post', '/v1/check-ins', { body });
}

export function getOpenCheckIns(api: ApiClient, signal: AbortSignal) {
  return api.request('get', '/v1/check-ins/open', { signal });
}

/** `deadlineAt` is the deadline that she saw, which makes a retry extend it only once. */
export function extendCheckIn(api: ApiClient, checkInId: string, deadlineAt: string) {
  return api.request('post', '/v1/check-ins/{check_in_id}/extend', {
    path: { check_in_id: checkInId },
    body: { deadlineAt },
  });
}

export function endCheckIn(api: ApiClient, checkInId: string, action: 'arrive' | 'cancel') {
  return api.request('post', `/v1/check-ins/{check_in_id}/${action}`, {
    path: { check_in_id: checkInId },
  });
}
