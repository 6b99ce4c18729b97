import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Notice } from '@/components/ui/Notice';
import { isAlertSent } from '@/features/alerts/alertSummary';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import { useSession } from '@/hooks/useSession';

/** Explains a sign-out that she did not ask for, and keeps her alert and the dialer in reach. */
export function SignedOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isExpired } = useSession();
  const { alert } = useOwnAlert();

  if (!alert) {
    return isExpired ? <Notice message={t('auth.welcome.sessionExpired')} /> : null;
  }
  const isUnsent = !isAlertSent(alert);
  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle"
        title={isUnsent ? t('auth.welcome.alertWaitingTitle') : t('auth.welcome.alertOpenTitle')}
        message={isUnsent ? t('auth.welcome.alertWaiting') : t('auth.welcome.alertOpen')}
        onPress={() => navigation.navigate('AlertActive')}
      />
      <EmergencyCallButton />
    </>
  );
}
