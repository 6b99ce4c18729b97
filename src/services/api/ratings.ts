import type { ApiClient } from './client';
import type { BodyOf } from './operations';

export function submitRating(api: ApiClient, body: BodyOf<'post', '/v1/ratings'>) {
  return api.request('post', '/v1/ratings', { body });
}
