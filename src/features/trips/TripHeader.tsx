import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatStrip } from '@/components/layout/StatStrip';
import { StatusHeader } from '@/components/layout/StatusHeader';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { joinDetails } from '@/features/buses/useBusText';
import { useSharingStatus } from '@/features/sharing/useSharingStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { OwnCheckInState } from '@/hooks/useOwnCheckIn';

import { OtherViewersNote } from './OtherViewersNote';
import { useOwnTrip, type OwnTrip } from './useOwnTrip';
import { usePromptMessage } from './usePromptMessage';
import { useTripText } from './useTripText';
import { WaitingAnswerNotice } from './WaitingAnswerNotice';

/** Home's status header while she has a trip check-in. */
export function TripHeader({ state }: { state: OwnCheckInState }): ReactElement {
  const { t } = useTranslation();
  const trip = useOwnTrip(state);
  const { bus } = useTripText(trip.checkIn);

  if (trip.phase !== 'ending') return <OpenTripHeader trip={trip} />;
  return (
    <StatusHeader
      overline={bus}
      title={t('trips.header.ending')}
      subtitle={t('trips.header.endingHint')}
    >
      <OtherViewersNote watcherIds={trip.checkIn.watcherIds} />
      <WaitingAnswerNotice trip={trip} />
    </StatusHeader>
  );
}

function OpenTripHeader({ trip }: { trip: OwnTrip }): ReactElement {
  const { t } = useTranslation();
  const { checkIn, watchers } = trip;
  const { bus, destination, formatCityTime } = useTripText(checkIn);
  const { subtitle: sharingText, lastSentStat } = useSharingStatus();
  const promptMessage = usePromptMessage(trip);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  const isActive = trip.phase === 'active';
  const hasWatchers = watchers.count > 0;
  const isExtensionWaiting = trip.waitingAnswer === 'extension';
  const subtitle = isActive ? sharingText : promptMessage;
  useAnnouncement(hasWatchers ? subtitle : t('trips.noWatchers'));

  const stats = [
    { label: t('trips.expected'), value: formatCityTime(checkIn.expectedArrivalAt) },
    { label: t('trips.header.deadline'), value: formatCityTime(checkIn.deadlineAt) },
    ...(hasWatchers ? [lastSentStat] : []),
  ];

  return (
    <StatusHeader
      overline={joinDetails(bus, isActive && hasWatchers && t('trips.header.watching', watchers))}
      title={isActive ? t('trips.header.title', { destination }) : t('trips.prompt.title')}
      subtitle={hasWatchers ? subtitle : undefined}
      action={
        <Button
          label={t('trips.header.end')}
          accessibilityLabel={t('trips.header.endLabel')}
          variant="dark"
          size="pill"
          onPress={() => setIsConfirmingEnd(true)}
        />
      }
    >
      <OtherViewersNote watcherIds={checkIn.watcherIds} />
      {!hasWatchers && <Notice icon="eye-off-outline" message={t('trips.noWatchers')} />}
      <WaitingAnswerNotice trip={trip} />
      <StatStrip stats={stats} />
      <ButtonRow>
        <Button
          label={isExtensionWaiting ? t('common.waiting') : t('trips.header.extend')}
          variant="dark"
          size="compact"
          isDisabled={isExtensionWaiting}
          onPress={trip.extend}
        />
        <Button label={t('trips.arrived')} size="compact" onPress={trip.confirmArrival} />
      </ButtonRow>
      <ConfirmationSheet
        isVisible={isConfirmingEnd}
        title={t('trips.end.title')}
        message={t('trips.end.message')}
        confirmLabel={t('trips.end.confirm')}
        cancelLabel={t('trips.end.keep')}
        onConfirm={trip.cancel}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </StatusHeader>
  );
}
