import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { AppError } from '@/lib/errors';
import { queryKeys } from '@/lib/queryKeys';
import { createCheckIn } from '@/services/api/checkIns';
import type { BodyOf } from '@/services/api/operations';
import type { OpenCheckIns, OwnCheckIn } from '@/services/api/types';
import { refreshQueries, updateQueryData } from '@/services/cache/queryClient';

import { useRuntime } from './useRuntime';

export type CheckInDraft = Omit<BodyOf<'post', '/v1/check-ins'>, 'id'>;

/** Never queued: a check-in protects her only once the server holds its deadline. */
export function useStartCheckIn(): UseMutationResult<OwnCheckIn, AppError, CheckInDraft> {
  const { api, device, queryClient } = useRuntime();
  // A retry repeats its id. A changed draft needs a new one, or the server returns the old trip.
  const idByDraft = useRef(new Map<string, string>());

  return useMutation({
    mutationFn(draft) {
      const draftKey = JSON.stringify(draft);
      const id = idByDraft.current.get(draftKey) ?? device.ids.createUuid();
      idByDraft.current.set(draftKey, id);
      return createCheckIn(api, { ...draft, id });
    },
    onSuccess: (own) =>
      updateQueryData<OpenCheckIns>(queryClient, queryKeys.openCheckIns, (checkIns) => ({
        own,
        watched: checkIns?.watched ?? [],
      })),
    // After an error too, since the server may have started it and only the response was lost.
    onSettled: () => refreshQueries(queryClient, queryKeys.openCheckIns, queryKeys.outgoingShares),
  });
}
