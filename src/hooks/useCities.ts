import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { City } from '@/services/api/types';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export function useCities(): UseQueryResult<City[]> {
  const isRestored = useAppSelector((state) => state.isRestored);
  return useQuery({ ...useRuntime().queries.cities, enabled: isRestored });
}
