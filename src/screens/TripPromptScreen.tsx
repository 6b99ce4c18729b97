import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRaiseAlert } from '@/features/alerts/useRaiseAlert';
import { RouteBadge } from '@/features/buses/RouteBadge';
import { isAnswerNeeded } from '@/features/trips/tripPhase';
import { useOwnTrip } from '@/features/trips/useOwnTrip';
import { usePromptMessage } from '@/features/trips/usePromptMessage';
import { useTripText } from '@/features/trips/useTripText';
import { WaitingAnswerNotice } from '@/features/trips/WaitingAnswerNotice';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useOwnCheckIn, type OwnCheckInState } from '@/hooks/useOwnCheckIn';

/** Asks whether she is all right. It closes once the server has her answer, not before. */
export function TripPromptScreen(): ReactElement {
  const state = useOwnCheckIn();
  useGoBackWhen(state === null);
  return state ? <TripPrompt state={state} /> : <Screen />;
}

function TripPrompt({ state }: { state: OwnCheckInState }): ReactElement {
  const { t } = useTranslation();
  const trip = useOwnTrip(state);
  const { checkIn, phase, waitingAnswer, isConnected } = trip;
  const { destination, formatCityTime } = useTripText(checkIn);
  const message = usePromptMessage(trip);
  const raiseAlert = useRaiseAlert();
  const hasLargeText = useHasLargeText();
  const isShortScreen = useIsShortScreen();
  useGoBackWhen(phase === 'active');

  const canAnswer = isAnswerNeeded(state, phase);
  const notices = (
    <>
      <WaitingAnswerNotice trip={trip} />
      {canAnswer && !isConnected && (
        <Notice icon="cloud-offline-outline" message={t('trips.prompt.offline')} />
      )}
    </>
  );
  const helpButton = (
    <Button
      label={t('trips.prompt.needHelp')}
      variant="danger"
      icon="alert-circle"
      onPress={raiseAlert}
    />
  );
  // With large text more than two answers would make the footer too tall to pin.
  const footer = (
    <>
      {!hasLargeText && notices}
      <Button
        label={t('trips.arrived')}
        icon="checkmark"
        isLoading={waitingAnswer === 'arrival'}
        isDisabled={phase === 'ending'}
        onPress={trip.confirmArrival}
      />
      <Button
        label={t('trips.prompt.extend')}
        variant="secondary"
        isLoading={waitingAnswer === 'extension'}
        isDisabled={!canAnswer}
        onPress={trip.extend}
      />
      {!hasLargeText && helpButton}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('trips.prompt.screenTitle')} />} footer={footer}>
      <EmptyState
        icon="time-outline"
        tone={phase === 'prompted' ? 'brand' : 'warning'}
        title={t('trips.prompt.title')}
        message={message}
        isCompact={hasLargeText || (isShortScreen && !isConnected)}
      />
      {hasLargeText && helpButton}
      {hasLargeText && notices}
      {!isShortScreen && (
        <RowGroup>
          <Row
            leading={<RouteBadge name={checkIn.routeShortName} />}
            title={t('trips.header.title', { destination })}
            subtitle={t('trips.expectedAt', { time: formatCityTime(checkIn.expectedArrivalAt) })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
