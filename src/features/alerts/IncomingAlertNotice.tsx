import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatList } from '@/lib/format';
import type { IncomingAlert } from '@/services/api/types';

/** Names everyone in `alerts`, and opens the first alert that she has not acknowledged. */
export function IncomingAlertNotice({ alerts }: { alerts: IncomingAlert[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextAlert = alerts.find(({ acknowledgedAt }) => !acknowledgedAt) ?? alerts[0];
  if (!nextAlert) return null;

  const names = formatList(
    t,
    alerts.map(({ displayName }) => displayName),
  );
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={t('alerts.banner.incoming', { names, count: alerts.length })}
      onPress={() => navigation.navigate('IncomingAlert', { alertId: nextAlert.id })}
    />
  );
}
