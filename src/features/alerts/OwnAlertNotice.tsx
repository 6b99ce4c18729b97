import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { isAlertSent } from '@/features/alerts/alertSummary';
import { useOwnAlert } from '@/hooks/useOwnAlert';

export function OwnAlertNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alert, isResolveWaiting } = useOwnAlert();
  const openAlert = (): void =>
    navigation.navigate('AlertActive', { isPractice: false }, { pop: true });

  if (alert) {
    const message = isAlertSent(alert) ? t('alerts.banner.open') : t('alerts.banner.unsent');
    return <Notice tone="danger" icon="alert-circle" message={message} onPress={openAlert} />;
  }
  if (isResolveWaiting) {
    return (
      <Notice icon="time-outline" message={t('alerts.banner.resolveWaiting')} onPress={openAlert} />
    );
  }
  return null;
}
