import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { useWatchedTrips } from './useWatchedTrips';

/** Leads from Home to each open trip that she watches. Its parent sets the gap. */
export function WatchedTripNotices(): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useWatchedTrips()
    .filter(({ checkIn: { status } }) => status !== 'arrived' && status !== 'cancelled')
    .map(({ checkIn: { id, riderId, status }, name }) => (
      <Notice
        key={id}
        tone={status === 'overdue' ? 'warning' : 'brand'}
        icon={status === 'overdue' ? 'time-outline' : 'eye-outline'}
        message={
          status === 'overdue'
            ? t('trips.contact.notArrived', { name })
            : t('trips.contact.watching', { name })
        }
        onPress={() => navigation.navigate('ContactMap', { userId: riderId })}
      />
    ));
}
