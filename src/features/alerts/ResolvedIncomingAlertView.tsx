import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AlertHeader } from '@/features/alerts/AlertHeader';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import { OpenAlertBanner } from '@/features/alerts/OpenAlertBanner';
import { CallContactButton } from '@/features/sharing/CallContactButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatTime } from '@/lib/format';
import type { IncomingAlert } from '@/services/api/types';

interface ResolvedIncomingAlertViewProps {
  alert: IncomingAlert;
  resolvedAt: string;
}

export function ResolvedIncomingAlertView({
  alert,
  resolvedAt,
}: ResolvedIncomingAlertViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('alerts.incoming.safeTitle', { name: alert.displayName });
  useAnnouncement(title);

  return (
    <Screen
      hero={
        <AlertHeader
          overline={t('alerts.active.raisedAt', { time: formatTime(alert.raisedAt) })}
          title={title}
          action={<HeaderAlertButton />}
        />
      }
      footer={
        <>
          <CallContactButton name={alert.displayName} phone={alert.phone} />
          <Button label={t('alerts.ended.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <OpenAlertBanner />
      <EmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title={t('alerts.incoming.safeHeading', { time: formatTime(resolvedAt) })}
        message={t('alerts.incoming.safeMessage')}
      />
    </Screen>
  );
}
