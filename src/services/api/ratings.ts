import type { Coordinates } from '@/lib/geo';

import type { ApiClient } from './client';
import type { BodyOf } from './operations';
import type { components } from './schema';

export type AreaSummary = components['schemas']['AreaSummaryRead'];
export type AreaSearch = components['schemas']['AreaSearch'];
export type RatingTag = components['schemas']['RatingTag'];

export function getArea(
  api: ApiClient,
  point: Coordinates,
  signal: AbortSignal,
): Promise<AreaSummary> {
  return api.request('post', '/v1/areas/lookup', { body: point, signal });
}

export function searchAreas(
  api: ApiClient,
  search: AreaSearch,
  signal: AbortSignal,
): Promise<AreaSummary[]> {
  return api.request('post', '/v1/areas/search', { body: search, signal });
}

export function submitRating(api: ApiClient, body: BodyOf<'post', '/v1/ratings'>): Promise<void> {
  return api.request('post', '/v1/ratings', { body });
}
