import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AppError } from '@/lib/errors';
import type { RatingTag } from '@/services/api/ratings';
import type { PositionFix } from '@/services/device/types';

import { useDevice } from './useDevice';
import { useOutbox } from './useOutbox';

interface RatingDraft {
  score: number;
  tags: RatingTag[];
  fix: PositionFix;
}

export function useSubmitRating(): UseMutationResult<'sent' | 'queued', AppError, RatingDraft> {
  const device = useDevice();
  const outbox = useOutbox();

  return useMutation({
    mutationFn({ score, tags, fix: { lat, lng, accuracyM, timestampMs } }) {
      const submittedAtMs = Date.now();
      const fix = { lat, lng, accuracyM, ageMs: submittedAtMs - timestampMs };
      const rating = { id: device.ids.createUuid(), score, tags, fix };
      return outbox.submit({ kind: 'submitRating', rating, submittedAtMs });
    },
  });
}
