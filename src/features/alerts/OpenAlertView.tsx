import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Screen } from '@/components/layout/Screen';
import { StatStrip } from '@/components/layout/StatStrip';
import { useIsHeightLimited } from '@/components/layout/useIsHeightLimited';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { AlertHeader } from '@/features/alerts/AlertHeader';
import { AlertLocationCard } from '@/features/alerts/AlertLocationCard';
import {
  formatHelpText,
  getAlertSummary,
  isAlertSent,
  listAcknowledgements,
  listAlertStats,
} from '@/features/alerts/alertSummary';
import { IncomingAlertNotice } from '@/features/alerts/IncomingAlertNotice';
import { RecipientList } from '@/features/alerts/RecipientList';
import {
  formatRecipientName,
  formatRecipientStatus,
  listExpectedRecipients,
  listRecipients,
} from '@/features/alerts/recipients';
import { ResolveButton } from '@/features/alerts/ResolveButton';
import { ResolveSheet } from '@/features/alerts/ResolveSheet';
import { useHapticCue } from '@/features/alerts/useHapticCue';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCityName } from '@/hooks/useCityName';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useCurrentCity } from '@/hooks/useCurrentCity';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useEmergencyNumber } from '@/hooks/useEmergencyNumber';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIncomingAlerts } from '@/hooks/useIncomingAlerts';
import { useServerNow } from '@/hooks/useServerNow';
import { useSession } from '@/hooks/useSession';
import type { OwnAlertView } from '@/services/alerts/alertView';

interface OpenAlertViewProps {
  alert: OwnAlertView;
  onResolve: () => void;
}

export function OpenAlertView({ alert, onResolve }: OpenAlertViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { openTextMessage } = useExternalApps();
  const nowMs = useServerNow();
  const connectionStatus = useConnectionStatus();
  const isSignedOut = useSession().status === 'signedOut';
  const emergencyNumber = useEmergencyNumber();
  const cityName = useCityName(useCurrentCity()?.id);
  const { data: contacts } = useAcceptedContacts();
  const { data: incomingAlerts = [] } = useIncomingAlerts();
  const isHeightLimited = useIsHeightLimited();
  const hasLargeText = useHasLargeText();
  const textLocation = useCurrentLocation() ?? alert.location;

  const isSent = isAlertSent(alert);
  const isDisconnected = connectionStatus !== 'online';
  const summary = getAlertSummary(t, alert, {
    nowMs,
    connectionStatus,
    isSignedOut,
    emergencyNumber,
  });
  const recipients = isSent
    ? listRecipients(alert.deliveries)
    : listExpectedRecipients(contacts ?? [], cityName, 'waiting');
  const phones = contacts?.map(({ phone }) => phone) ?? [];
  const statuses = recipients.map(
    (recipient) => `${formatRecipientName(t, recipient)}, ${formatRecipientStatus(t, recipient)}`,
  );

  const locationCard = (isSent || !alert.location) && (
    <AlertLocationCard location={alert.location} />
  );
  // With little height, a map above the recipients would push them all out of view.
  const isLocationFirst = !isHeightLimited || !alert.location;

  const helpButtons = (
    <>
      <EmergencyCallButton />
      {(!isSent || isDisconnected) && (
        <Button
          label={
            textLocation && phones.length > 0
              ? t('alerts.active.textLocation')
              : t('alerts.active.textForHelp')
          }
          variant="secondary"
          icon="chatbubble-outline"
          onPress={() => openTextMessage(phones, formatHelpText(t, textLocation))}
        />
      )}
    </>
  );
  const resolveButton = <ResolveButton onPress={() => setIsConfirming(true)} />;

  useAnnouncement([summary.title, summary.subtitle, ...statuses].join('\n'));
  useHapticCue('success', listAcknowledgements(alert).length);
  useHapticCue('warning', Number(alert.status === 'failed'));

  return (
    <Screen
      hero={
        isSent ? (
          <AlertHeader {...summary}>
            <StatStrip stats={listAlertStats(t, alert, nowMs)} />
          </AlertHeader>
        ) : (
          <AlertHeader
            overline={summary.overline}
            title={summary.title}
            message={summary.subtitle}
          />
        )
      }
      footer={
        !hasLargeText && (
          <>
            {helpButtons}
            {resolveButton}
          </>
        )
      }
    >
      {/* With large text the buttons are too tall to pin, and help must come first. */}
      {hasLargeText && helpButtons}
      {isSignedOut && (
        <Notice
          icon="log-in-outline"
          message={isSent ? t('alerts.active.signInToUpdate') : t('alerts.active.signInToSend')}
          onPress={() => navigation.navigate('Welcome', undefined, { pop: true })}
        />
      )}
      {isSent && isDisconnected && (
        <Notice icon="cloud-offline-outline" message={t('alerts.active.disconnected')} />
      )}
      {isLocationFirst && locationCard}
      <RecipientList recipients={recipients} isComplete={isSent || contacts !== undefined} />
      {!isLocationFirst && locationCard}
      <IncomingAlertNotice alerts={incomingAlerts} />
      {hasLargeText && resolveButton}
      <ResolveSheet
        isVisible={isConfirming}
        message={t('alerts.resolve.message')}
        onConfirm={onResolve}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
