import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ContactCard } from '@/features/contacts/ContactCard';
import { listVisibleContacts } from '@/features/contacts/contactList';
import { ContactOptionsSheet } from '@/features/contacts/ContactOptionsSheet';
import { ContactSyncNotice } from '@/features/contacts/ContactSyncNotice';
import { useContacts } from '@/hooks/useContacts';
import { useServerNow } from '@/hooks/useServerNow';

const EXPIRY_REFRESH_INTERVAL_MS = 60_000;

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerNow(EXPIRY_REFRESH_INTERVAL_MS);
  const { data, error, refetch } = useContacts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const contacts = data && listVisibleContacts(data, nowMs);
  const selectedContact = contacts?.find(({ id }) => id === selectedId);

  return (
    <Screen
      header={<ScreenHeader title={t('contacts.title')} subtitle={t('contacts.subtitle')} />}
      footer={
        <Button
          label={t('contacts.addByPhone')}
          icon="person-add-outline"
          onPress={() => navigation.navigate('AddContact')}
        />
      }
    >
      {contacts && <ContactSyncNotice />}
      <QueryView
        query={{ data: contacts, error, refetch }}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('contacts.emptyTitle')}
            message={t('contacts.emptyMessage')}
          />
        }
      >
        {(visibleContacts) =>
          visibleContacts.map((contact) => (
            <ContactCard
              key={contact.id}
              contact={contact}
              nowMs={nowMs}
              onOpenOptions={() => setSelectedId(contact.id)}
            />
          ))
        }
      </QueryView>
      {selectedContact && (
        <ContactOptionsSheet contact={selectedContact} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
