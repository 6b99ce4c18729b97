import type { ApiClient } from './client';
import type { BodyOf } from './operations';

export function requestCode(api: ApiClient, body: BodyOf<'post', '/v1/auth/codes'>) {
  return api.request('post', '/v1/auth/codes', { body, isPublic: true });
}

export function createSession(api: ApiClient, body: BodyOf<'post', '/v1/auth/sessions'>) {
  return api.request('post', '/v1/auth/sessions', { body, isPublic: true });
}

export function deleteSession(api: ApiClient) {
  return api.request('delete', '/v1/auth/sessions/current', {});
}

export function deleteEndedSession(api: ApiClient, token: string) {
  return api.request('delete', '/v1/auth/sessions/current', { isPublic: true, token });
}
