import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useContacts } from '@/hooks/useContacts';

/** Until she answers a request, its sender's alerts do not reach her. */
export function ContactRequestNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: contacts = [] } = useContacts();
  const count = contacts.filter((row) => row.status === 'pending' && row.isIncoming).length;
  if (count === 0) return null;

  return (
    <Notice
      tone="brand"
      icon="person-add-outline"
      message={t('home.contactRequests', { count })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Contacts' })}
    />
  );
}
