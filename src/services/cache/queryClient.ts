import { matchQuery, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { AppError } from '@/lib/errors';
import type { Unsubscribe } from '@/services/device/types';

import { PERSISTED_KEY_PREFIXES } from './persistence';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: AppError;
  }
}

const DEFAULT_STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // The network flag can be wrong, so requests never wait for it. services/cache/sync retries.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: DEFAULT_STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
  for (const prefix of PERSISTED_KEY_PREFIXES) {
    queryClient.setQueryDefaults([prefix], { gcTime: Infinity });
  }
  return queryClient;
}

/** Refetches the keys, discarding any response that was requested before the change. */
export function refreshQueries(queryClient: QueryClient, ...keys: QueryKey[]): void {
  for (const queryKey of keys) {
    void queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Changes cached data so that a request already in flight cannot undo the change. */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): void {
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  queryClient.setQueryData<Data>(queryKey, update);
  if (isFetching) refreshQueries(queryClient, queryKey);
}

export function onQueryDataChange(
  queryClient: QueryClient,
  queryKey: QueryKey,
  listener: () => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && matchQuery({ queryKey }, event.query)) listener();
  });
}
