import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useLanguage } from '@/hooks/useLanguage';
import { getTranslatedName } from '@/lib/translatedNames';
import { getUtcOffsetS } from '@/lib/cityTime';
import { isScheduleExpired } from '@/lib/isScheduleExpired';
import type { RouteSchedule } from '@/services/api/transit';
import type { City } from '@/services/api/types';

interface ScheduleHeaderProps {
  schedule: RouteSchedule | undefined;
  city: City;
  nowMs: number;
}

/** Never calls an expired schedule today's, and names the time zone when the phone's differs. */
export function ScheduleHeader({ schedule, city, nowMs }: ScheduleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const cityName = getTranslatedName(city, useLanguage().language);
  const isExpired = schedule !== undefined && isScheduleExpired(schedule, nowMs);
  const phoneUtcOffsetS = -new Date(nowMs).getTimezoneOffset() * 60;
  const isPhoneOnCityTime = phoneUtcOffsetS === getUtcOffsetS(nowMs, city);
  return (
    <ScreenHeader
      title={isExpired ? t('buses.schedule.savedTitle') : t('buses.schedule.title')}
      subtitle={isPhoneOnCityTime ? undefined : t('buses.schedule.cityTime', { city: cityName })}
    />
  );
}
