import type { Language } from '@/i18n/language';
import type { PushToken } from '@/services/device/types';

import type { ApiClient } from './client';
import type { ProfileInput } from './types';

export function listCities(api: ApiClient, signal: AbortSignal) {
  return api.request('get', '/v1/cities', { signal, isPublic: true });
}

export function getUser(api: ApiClient, signal: AbortSignal) {
  return api.request('get', '/v1/me', { signal });
}

export function updateProfile(api: ApiClient, profile: ProfileInput) {
  return api.request('put', '/v1/me/profile', { body: profile });
}

export function updateLanguage(api: ApiClient, language: Language) {
  return api.request('put', '/v1/me/language', { body: { language } });
}

export function registerPushToken(api: ApiClient, pushToken: PushToken) {
  return api.request('put', '/v1/me/push-token', { body: pushToken });
}

export function deleteUser(api: ApiClient) {
  return api.request('delete', '/v1/me', {});
}
