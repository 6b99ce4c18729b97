import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatStrip } from '@/components/layout/StatStrip';
import { StatusHeader } from '@/components/layout/StatusHeader';
import { Button } from '@/components/ui/Button';
import { formatViewers } from '@/features/sharing/sharingStatus';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useSharingStatus } from '@/features/sharing/useSharingStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';

export function SharingHeader(): ReactElement {
  const { t } = useTranslation();
  const { shares, stopAllShares } = useOutgoingShares();
  const { data: contacts = [] } = useAcceptedContacts();
  const { subtitle, stats } = useSharingStatus();
  useAnnouncement(subtitle);

  return (
    <StatusHeader
      title={t('sharing.home.sharingWith', { names: formatViewers(t, shares, contacts) })}
      subtitle={subtitle}
      action={
        <Button
          label={t('sharing.home.stop')}
          accessibilityLabel={t('sharing.home.stopLabel')}
          variant="dark"
          size="pill"
          onPress={stopAllShares}
        />
      }
    >
      <StatStrip stats={stats} />
    </StatusHeader>
  );
}
