import { z } from 'zod';

import type { RatingTag } from '@/services/api/ratings';

import { SCORES } from './ratingScale';

export const MAX_TAG_COUNT = 3;

export const RATING_TAGS = [
  'crowded',
  'poorly_lit',
  'harassment_seen',
  'security_present',
  'well_lit',
] as const satisfies RatingTag[];

export const ratingFormSchema = z.object({
  score: z.literal(SCORES),
  tags: z.array(z.enum(RATING_TAGS)).max(MAX_TAG_COUNT),
});

export type RatingFormValues = z.infer<typeof ratingFormSchema>;
