import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import type { SavedSchedule } from '@/hooks/useSchedules';
import { formatCityTime } from '@/lib/cityTime';
import { formatDate } from '@/lib/format';
import { isScheduleExpired } from '@/lib/isScheduleExpired';

interface ScheduleAgeNoticeProps {
  saved: SavedSchedule;
  hasRefreshFailed: boolean;
  nowMs: number;
}

/** Says when a copy that cannot be refreshed was fetched, and which day an expired one is for. */
export function ScheduleAgeNotice({
  saved: { data: schedule, fetchedAtMs },
  hasRefreshFailed,
  nowMs,
}: ScheduleAgeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const time = formatCityTime(fetchedAtMs, schedule);

  if (isScheduleExpired(schedule, nowMs)) {
    const date = formatDate(t, schedule.serviceDate, 0);
    return (
      <Notice
        icon="calendar-outline"
        title={t('buses.schedule.expiredTitle', { date })}
        message={t('buses.schedule.expiredMessage', { date, time })}
      />
    );
  }
  if (status === 'online' && !hasRefreshFailed) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      message={
        status === 'offline'
          ? t('buses.schedule.savedOffline', { time })
          : t('buses.schedule.savedNotRefreshed', { time })
      }
    />
  );
}
