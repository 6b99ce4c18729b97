import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { formatCityTime } from '@/lib/cityTime';
import { getTranslatedName, type Named } from '@/lib/translatedNames';
import type { Stop, StopList } from '@/services/api/transit';
import type { City } from '@/services/api/types';

import { getMinutesUntil, type UpcomingBus } from './arrivals';
import { getStopDirection } from './stopDirection';

const MAX_COUNTDOWN_MINUTES = 59;
const MAX_ROUTE_NAME_COUNT = 3;

type Directed = Pick<Stop, 'destination' | 'destinationTranslations'>;

interface BusText {
  getName(stop: Named): string;
  getDestination(item: Directed): string;
  /** "to Tower". */
  formatDestination(item: Directed): string;
  /** "to Tower" or "to Tower, northbound". Null for a stop whose name is unique. */
  formatDirection(stop: Stop, network: StopList, nextBus?: Directed): string | null;
  /** "P1, P2, P3 +2". */
  formatRoutes(stop: Stop, network: StopList): string;
  /** "Due", "6 min", or the city's clock time from one hour on. */
  formatEta(bus: UpcomingBus, nowMs: number, city: City): string;
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Words feed data in her language, with the feed's translations where it has them. */
export function useBusText(): BusText {
  const { t } = useTranslation();
  const { language } = useLanguage();

  const getDestination = (item: Directed): string =>
    item.destinationTranslations[language] ?? item.destination;
  const formatDestination = (item: Directed): string =>
    t('buses.toDestination', { destination: getDestination(item) });

  return {
    getName: (stop) => getTranslatedName(stop, language),
    getDestination,
    formatDestination,
    formatDirection(stop, { stops }, nextBus) {
      const direction = getStopDirection(stop, stops);
      if (!direction) return null;
      // Beside a bus's time, the destination must be that bus's.
      const destination = formatDestination(nextBus ?? stop);
      if (!direction.heading) return destination;
      return destination + t('common.list.separator') + t(`buses.heading.${direction.heading}`);
    },
    formatRoutes(stop, { routes }) {
      const names = routes.filter(({ id }) => stop.routeIds.includes(id)).map((r) => r.shortName);
      const uniqueNames = [...new Set(names)];
      const shownNames = uniqueNames.slice(0, MAX_ROUTE_NAME_COUNT).join(', ');
      const hiddenCount = uniqueNames.length - MAX_ROUTE_NAME_COUNT;
      return t('buses.routeNames', {
        names: hiddenCount > 0 ? `${shownNames} +${hiddenCount}` : shownNames,
      });
    },
    formatEta({ etaMs }, nowMs, city) {
      const minutes = getMinutesUntil(etaMs, nowMs);
      if (minutes > MAX_COUNTDOWN_MINUTES) return formatCityTime(etaMs, city);
      return minutes === 0 ? t('buses.eta.due') : t('buses.eta.minutes', { count: minutes });
    },
  };
}
