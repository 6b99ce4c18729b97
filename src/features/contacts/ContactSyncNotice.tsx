import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';

/** Without a connection, says how many changes the server has not applied yet. */
export function ContactSyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const count = useQueuedWrites(
    'addContact',
    'acceptContact',
    'blockContact',
    'unblockContact',
    'removeContact',
  ).length;

  if (status === 'online') {
    return null;
  }
  const statusText = t(`common.connection.${status}`);
  return count === 0 ? (
    <Notice icon="cloud-offline-outline" message={statusText} />
  ) : (
    <Notice
      icon="cloud-offline-outline"
      title={statusText}
      message={t('contacts.changesWaiting', { count })}
    />
  );
}
