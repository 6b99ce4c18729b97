import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionChip } from '@/components/layout/ConnectionChip';
import { MapPanel } from '@/components/layout/MapPanel';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { AcknowledgeButton } from '@/features/alerts/AcknowledgeButton';
import { AlertHeader } from '@/features/alerts/AlertHeader';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import {
  formatAlertTimes,
  formatNearestStop,
  formatPlannedBus,
} from '@/features/alerts/incomingAlertText';
import { OtherAlertNotices } from '@/features/alerts/OtherAlertNotices';
import { CallContactButton } from '@/features/sharing/CallContactButton';
import { ContactPointMap } from '@/features/sharing/ContactPointMap';
import { isPointStale } from '@/features/sharing/sharingStatus';
import { StalePointNotice } from '@/features/sharing/StalePointNotice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDevice } from '@/hooks/useDevice';
import { useDialer } from '@/hooks/useDialer';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useServerNow } from '@/hooks/useServerNow';
import { formatDistance } from '@/lib/format';
import type { IncomingAlert } from '@/services/api/types';

export function OpenIncomingAlertView({ alert }: { alert: IncomingAlert }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { haptics } = useDevice();
  const { openMaps } = useExternalApps();
  const openDialer = useDialer();
  const hasLargeText = useHasLargeText();
  const nowMs = useServerNow();
  const { displayName: name, location, emergencyNote, emergencyNumber, plannedBus } = alert;
  const isStale = location !== null && isPointStale(location, nowMs);
  const title = t('alerts.incoming.title', { name });

  useAnnouncement(title);
  useEffect(() => {
    haptics.play('warning');
  }, [haptics]);

  const header = (
    <AlertHeader
      tone="danger"
      overline={formatAlertTimes(t, alert, nowMs)}
      title={title}
      action={<HeaderAlertButton />}
    />
  );
  const details = (
    <>
      <ConnectionChip />
      <OtherAlertNotices alertId={alert.id} />
      <RowGroup>
        {location ? (
          <Row
            icon="location-outline"
            title={formatNearestStop(t, language, alert.nearestStop)}
            subtitle={t('alerts.incoming.openMaps', {
              distance: formatDistance(t, location.accuracyM),
            })}
            onPress={() => openMaps(location)}
          />
        ) : (
          <Row
            icon="location-outline"
            title={t('alerts.active.locationUnavailable')}
            subtitle={t('alerts.incoming.noLocationMessage')}
          />
        )}
        {emergencyNote ? (
          <Row
            icon="document-text-outline"
            title={t('alerts.incoming.note')}
            subtitle={emergencyNote}
          />
        ) : null}
        {plannedBus && (
          <Row
            icon="bus-outline"
            title={t('alerts.incoming.plannedBus')}
            subtitle={formatPlannedBus(t, language, plannedBus)}
          />
        )}
      </RowGroup>
      {isStale && <StalePointNotice />}
    </>
  );
  const actions = (
    <>
      <AcknowledgeButton alert={alert} />
      <ButtonRow>
        <CallContactButton name={name} phone={alert.phone} />
        <Button
          label={t('alerts.incoming.callEmergency', { number: emergencyNumber })}
          variant="secondary"
          icon="shield-outline"
          onPress={() => openDialer(emergencyNumber)}
        />
      </ButtonRow>
    </>
  );

  // Large text leaves no room for a map between a pinned header and pinned buttons.
  if (!location || hasLargeText) {
    return (
      <Screen hero={header} footer={actions}>
        {details}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <ContactPointMap name={name} point={location} isStale={isStale} isAlert />
      <MapPanel footer={actions}>{details}</MapPanel>
    </Screen>
  );
}
