import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useIncomingShares } from '@/hooks/useIncomingShares';

/** Leads to the contacts who share with her. A watched trip has its own notice. */
export function IncomingShareNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: contacts = [] } = useAcceptedContacts();
  const { data: shares = [] } = useIncomingShares();
  const sharers = contacts.filter(({ userId }) =>
    shares.some(({ sharerId, isTripOnly }) => sharerId === userId && !isTripOnly),
  );
  const [firstSharer] = sharers;
  if (!firstSharer) return null;

  return (
    <Notice
      tone="brand"
      icon="navigate-outline"
      message={t('home.sharing', { count: sharers.length, name: firstSharer.name })}
      onPress={() =>
        sharers.length === 1
          ? navigation.navigate('ContactMap', { userId: firstSharer.userId })
          : navigation.navigate('Tabs', { screen: 'Contacts' })
      }
    />
  );
}
