import type { RatingInput } from '@/services/api/types';

import { defineRoute, type Route } from './route';

export function createRatingsData() {
  return { submitted: [] as RatingInput[] };
}

export const ratingRoutes: Route[] = [
  defineRoute('post', '/v1/ratings', ({ data, body }) => {
    data.ratings.submitted.push(body);
  }),
];
