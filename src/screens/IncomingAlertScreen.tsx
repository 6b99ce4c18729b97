import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { AlertHeader } from '@/features/alerts/AlertHeader';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import { OpenIncomingAlertView } from '@/features/alerts/OpenIncomingAlertView';
import { OtherAlertNotices } from '@/features/alerts/OtherAlertNotices';
import { ResolvedIncomingAlertView } from '@/features/alerts/ResolvedIncomingAlertView';
import { useIncomingAlert } from '@/hooks/useIncomingAlert';
import type { ScreenProps } from '@/navigation/routes';

export function IncomingAlertScreen({ route }: ScreenProps<'IncomingAlert'>): ReactElement {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const query = useIncomingAlert(alertId);
  const { data: alert, refetch } = query;
  const { lat, lng } = alert?.location ?? {};

  // `point:update` moves her on the map, but only the server knows the stop nearest to the new point.
  useEffect(() => {
    if (lat !== undefined) void refetch();
  }, [lat, lng, refetch]);

  if (alert?.resolvedAt) {
    return <ResolvedIncomingAlertView alert={alert} resolvedAt={alert.resolvedAt} />;
  }
  if (alert) {
    return <OpenIncomingAlertView alert={alert} />;
  }
  return (
    <Screen
      hero={
        <AlertHeader
          tone={alert === null ? 'dark' : 'danger'}
          title={t('alerts.incoming.loadingTitle')}
          action={<HeaderAlertButton />}
        />
      }
      footer={<EmergencyCallButton />}
    >
      <OtherAlertNotices alertId={alertId} />
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title={t('alerts.incoming.unavailableHeading')}
            message={t('alerts.incoming.unavailableMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
