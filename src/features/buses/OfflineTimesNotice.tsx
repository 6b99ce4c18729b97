import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';

export function OfflineTimesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === 'online') return null;
  return <Notice icon="cloud-offline-outline" message={t(`buses.connection.${status}`)} />;
}
