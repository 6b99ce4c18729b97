import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPanel } from '@/components/layout/MapPanel';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Row } from '@/components/ui/Row';
import { CallContactButton } from '@/features/sharing/CallContactButton';
import { ContactPointMap } from '@/features/sharing/ContactPointMap';
import { isPointStale } from '@/features/sharing/sharingStatus';
import { StalePointNotice } from '@/features/sharing/StalePointNotice';
import type { AcceptedContact } from '@/features/sharing/useAcceptedContacts';
import { ContactTripCard } from '@/features/trips/ContactTripCard';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useServerNow } from '@/hooks/useServerNow';
import { formatAge, formatDistance, formatTime } from '@/lib/format';
import type { IncomingShare, LocationPoint } from '@/services/api/types';

interface SharedPointViewProps {
  contact: AcceptedContact;
  share: IncomingShare;
  point: LocationPoint;
}

export function SharedPointView({ contact, share, point }: SharedPointViewProps): ReactElement {
  const { t } = useTranslation();
  const { openMaps } = useExternalApps();
  const nowMs = useServerNow();
  const isStale = isPointStale(point, nowMs);
  const isLive = useConnectionStatus() === 'online' && !isStale;
  const distance = formatDistance(t, point.accuracyM);
  const subtitle =
    share.expiresAt && !share.isTripOnly
      ? t('sharing.map.accuracyUntil', { distance, time: formatTime(share.expiresAt) })
      : t('sharing.map.accuracy', { distance });

  return (
    <>
      <ContactPointMap name={contact.name} point={point} isStale={isStale} />
      <MapPanel
        footer={
          <ButtonRow>
            <CallContactButton name={contact.name} phone={contact.phone} />
            <Button
              label={t('sharing.map.openMaps')}
              variant="secondary"
              onPress={() => openMaps(point)}
            />
          </ButtonRow>
        }
      >
        <ContactTripCard userId={contact.userId} />
        <Row
          hasDivider={false}
          leading={<Avatar name={contact.name} tone={isStale ? 'neutral' : 'brand'} />}
          title={formatAge(t, point.recordedAt, nowMs)}
          subtitle={subtitle}
          trailing={
            isLive ? (
              <Badge tone="success" label={t('sharing.map.live')} />
            ) : (
              <Badge label={t('sharing.map.stale')} />
            )
          }
        />
        {isStale && <StalePointNotice />}
      </MapPanel>
    </>
  );
}
