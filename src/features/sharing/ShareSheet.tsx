import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { BackgroundDisclosureContent } from '@/features/sharing/BackgroundDisclosureContent';
import { NoContactsState } from '@/features/sharing/NoContactsState';
import { ShareForm } from '@/features/sharing/ShareForm';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useBackgroundDisclosure } from '@/features/sharing/useBackgroundDisclosure';

interface ShareSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The share form, followed in the same Sheet by the disclosure the first time she shares. */
export function ShareSheet({ isOpen, onClose }: ShareSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactsQuery = useAcceptedContacts();
  const disclosure = useBackgroundDisclosure();

  function openAddContact(): void {
    onClose();
    navigation.navigate('AddContact');
  }

  if (disclosure.isVisible) {
    return (
      <Sheet
        isVisible
        title={t('sharing.disclosure.title')}
        isScrollable={false}
        onClose={disclosure.decline}
      >
        <BackgroundDisclosureContent disclosure={disclosure} />
      </Sheet>
    );
  }
  if (!isOpen) return null;
  const hasContacts = Boolean(contactsQuery.data?.length);
  return (
    <Sheet isVisible title={t('sharing.sheet.title')} onClose={onClose} isScrollable={!hasContacts}>
      <QueryView
        query={contactsQuery}
        empty={
          <NoContactsState
            message={t('sharing.sheet.emptyMessage')}
            onAddContact={openAddContact}
          />
        }
      >
        {(contacts) => (
          <ShareForm
            contacts={contacts}
            onStarted={() => void disclosure.ensureLocationAccess().then(onClose)}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
