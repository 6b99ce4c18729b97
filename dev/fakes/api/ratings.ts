import { findAreaAt } from '@/features/ratings/bounds';
import { getCellBounds } from '@/features/ratings/cellBounds';
import type { Coordinates } from '@/lib/geo';
import type { BodyOf } from '@/services/api/operations';
import type { AreaSummary } from '@/services/api/ratings';

import { defineRoute, type Route } from './route';

/** The cell at `point`, without ratings unless `overrides` adds them. */
export function createArea(point: Coordinates, overrides: Partial<AreaSummary> = {}): AreaSummary {
  const bounds = getCellBounds(point);
  return {
    id: `${bounds.south}:${bounds.west}`,
    level: 0,
    bounds,
    count: 0,
    average: null,
    lastRatedOn: null,
    tags: [],
    nearestStop: null,
    hasOwnRating: false,
    ...overrides,
  };
}

export function createRatingsData() {
  return { submitted: [] as BodyOf<'post', '/v1/ratings'>[], areas: [] as AreaSummary[] };
}

export const ratingRoutes: Route[] = [
  defineRoute('post', '/v1/ratings', ({ data, body }) => {
    data.ratings.submitted.push(body);
  }),
  defineRoute('post', '/v1/areas/search', ({ data, body }) =>
    data.ratings.areas.filter((area) => area.level === body.level),
  ),
  defineRoute(
    'post',
    '/v1/areas/lookup',
    ({ data, body }) => findAreaAt(data.ratings.areas, body) ?? createArea(body),
  ),
];
