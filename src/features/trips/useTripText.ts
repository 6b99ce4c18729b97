import { useTranslation } from 'react-i18next';

import { useBusText } from '@/features/buses/useBusText';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCityTime } from '@/lib/cityTime';
import type { Instant } from '@/lib/format';
import { getHeadsign } from '@/lib/translatedNames';
import type { OwnCheckIn, WatchedCheckIn } from '@/services/api/types';

interface TripText {
  /** "P1 to Tower". */
  bus: string;
  /** The stop where she gets off. */
  destination: string;
  /** On the clock of the trip's city, like the bus times that she picked it from. */
  formatCityTime(instant: Instant): string;
}

export function useTripText(checkIn: OwnCheckIn | WatchedCheckIn): TripText {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { getName } = useBusText();
  const city = useCities().data?.find(({ id }) => id === checkIn.cityId);
  return {
    bus: t('buses.routeToDestination', {
      route: checkIn.routeShortName,
      destination: getHeadsign(checkIn, language),
    }),
    destination: getName({
      name: checkIn.destinationName,
      nameTranslations: checkIn.destinationNameTranslations,
    }),
    formatCityTime: (instant) => formatCityTime(instant, city),
  };
}
