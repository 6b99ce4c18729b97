import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';

/** Blames the contact's phone only when the viewer's own connection works. */
export function StalePointNotice(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useConnectionStatus() === 'online';
  return (
    <Notice
      icon="time-outline"
      message={isOnline ? t('sharing.map.staleMessage') : t('sharing.map.disconnectedMessage')}
    />
  );
}
