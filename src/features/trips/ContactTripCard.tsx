import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RouteBadge } from '@/features/buses/RouteBadge';
import { joinDetails } from '@/features/buses/useBusText';
import { useDialer } from '@/hooks/useDialer';
import { useEmergencyNumber } from '@/hooks/useEmergencyNumber';
import { useIncomingAlerts } from '@/hooks/useIncomingAlerts';
import type { WatchedCheckIn } from '@/services/api/types';

import { useTripText } from './useTripText';
import { useWatchedTrips } from './useWatchedTrips';

/** The trip of the contact `userId`, if she watches one. */
export function ContactTripCard({ userId }: { userId: string }): ReactElement | null {
  const trip = useWatchedTrips().find(({ checkIn }) => checkIn.riderId === userId);
  return trip ? <TripSummary {...trip} /> : null;
}

function TripSummary({
  checkIn,
  name,
}: {
  checkIn: WatchedCheckIn;
  name: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const openDialer = useDialer();
  const emergencyNumber = useEmergencyNumber();
  const { data: alerts = [] } = useIncomingAlerts();
  const { bus, destination, formatCityTime } = useTripText(checkIn);
  const { status, batteryLevel } = checkIn;
  const time = formatCityTime(checkIn.expectedArrivalAt);

  if (status === 'arrived' || status === 'cancelled') {
    // "She has arrived" must not reassure anyone during her alert.
    if (alerts.some(({ riderId }) => riderId === checkIn.riderId)) return null;
    return (
      <Notice
        tone={status === 'arrived' ? 'success' : 'neutral'}
        icon={status === 'arrived' ? 'checkmark-circle' : 'flag-outline'}
        title={t(`trips.contact.${status}.title`, { name })}
        message={t(`trips.contact.${status}.message`, { destination })}
      />
    );
  }

  const battery =
    batteryLevel === null
      ? null
      : t('trips.contact.battery', { percent: `${Math.round(batteryLevel * 100)}%` });
  return (
    <>
      {status === 'overdue' && (
        <Notice
          icon="time-outline"
          title={t('trips.contact.notArrived', { name })}
          message={[t('trips.contact.noAnswer'), battery].filter(Boolean).join(' ')}
        />
      )}
      <RowGroup testID="contact-trip">
        {status === 'overdue' && (
          <Row
            icon="shield-outline"
            title={t('trips.contact.callEmergency', { number: emergencyNumber })}
            onPress={() => openDialer(emergencyNumber)}
          />
        )}
        <Row
          leading={<RouteBadge name={checkIn.routeShortName} />}
          title={t('trips.contact.destination', { destination })}
          subtitle={joinDetails(bus, t('trips.expectedAt', { time }))}
        />
      </RowGroup>
    </>
  );
}
