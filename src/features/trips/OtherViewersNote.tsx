import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { formatViewers } from '@/features/sharing/sharingStatus';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';

/** The trip's header replaces the sharing header, but must not hide who else can see her. */
export function OtherViewersNote({ watcherIds }: { watcherIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const { data: contacts = [] } = useAcceptedContacts();
  const shares = useOutgoingShares().shares.filter(
    ({ viewerId }) => !watcherIds.includes(viewerId),
  );
  if (shares.length === 0) return null;

  return (
    <Text variant="label" color="inverse">
      {t('trips.header.alsoSharing', { names: formatViewers(t, shares, contacts) })}
    </Text>
  );
}
