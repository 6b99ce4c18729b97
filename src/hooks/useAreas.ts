import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Coordinates } from '@/lib/geo';
import { queryKeys } from '@/lib/queryKeys';
import { getArea, searchAreas, type AreaSearch, type AreaSummary } from '@/services/api/ratings';

import { useRuntime } from './useRuntime';

/** The rated areas around a point. The previous result stays while the next one loads. */
export function useAreas(search: AreaSearch | null): UseQueryResult<AreaSummary[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.ratings('search', JSON.stringify(search)),
    queryFn: search ? ({ signal }) => searchAreas(api, search, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** The cell at a public place such as a stop. It sends the exact point, so never pass her own. */
export function useAreaAt({ lat, lng }: Coordinates): UseQueryResult<AreaSummary> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.ratings('lookup', lat, lng),
    queryFn: ({ signal }) => getArea(api, { lat, lng }, signal),
  });
}
