import { useEffect, useEffectEvent } from 'react';

import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useSettings } from '@/hooks/useSettings';
import type { Stop } from '@/services/api/transit';

const MAX_RECENT_STOP_COUNT = 3;

/** Stop ids are unique only within a city. */
function getQualifiedId(cityId: string, stopId: string): string {
  return `${cityId}/${stopId}`;
}

/** The stops that she opened last in this city, newest first. */
export function useRecentStops({ city, stops }: CityNetwork): Stop[] {
  return useSettings().recentStopIds.flatMap(
    (recentId) => stops.find(({ id }) => getQualifiedId(city.id, id) === recentId) ?? [],
  );
}

export function useRecordRecentStop(cityId: string, stopId: string): void {
  const { recentStopIds, updateSettings } = useSettings();
  const recordStop = useEffectEvent((qualifiedId: string) => {
    const uniqueIds = [...new Set([qualifiedId, ...recentStopIds])];
    updateSettings({ recentStopIds: uniqueIds.slice(0, MAX_RECENT_STOP_COUNT) });
  });
  useEffect(() => recordStop(getQualifiedId(cityId, stopId)), [cityId, stopId]);
}
