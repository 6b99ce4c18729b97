import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';

export function ConnectionChip(): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const label = status === 'online' ? null : t(`common.connection.${status}`);
  useAnnouncement(label);

  return label === null ? null : (
    <Badge size="large" tone="warning" icon="cloud-offline-outline" label={label} />
  );
}
