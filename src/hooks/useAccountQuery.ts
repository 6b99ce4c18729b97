import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { AppError } from '@/lib/errors';

import { useAppSelector } from './useAppSelector';

/** A query that fetches only while she is signed in, and serves its cached data otherwise. */
export function useAccountQuery<Fetched, Selected = Fetched>(
  options: UseQueryOptions<Fetched, AppError, Selected, readonly string[]>,
): UseQueryResult<Selected> {
  const { isSignedIn } = useAppSelector((state) => state.session);
  return useQuery({ ...options, enabled: isSignedIn });
}
