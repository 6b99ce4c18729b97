import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { AcceptedContact } from '@/features/sharing/useAcceptedContacts';

interface ContactChoicesProps {
  contacts: AcceptedContact[];
  /** User ids. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ContactChoices({
  contacts,
  selectedIds,
  onChange,
}: ContactChoicesProps): ReactElement {
  const { t } = useTranslation();

  function toggleContact(userId: string): void {
    onChange(
      selectedIds.includes(userId)
        ? selectedIds.filter((id) => id !== userId)
        : [...selectedIds, userId],
    );
  }

  return (
    <RowGroup role="group" aria-label={t('sharing.sheet.contactsLabel')}>
      {contacts.map(({ userId, name }) => (
        <ChoiceRow
          key={userId}
          role="checkbox"
          leading={<Avatar name={name} />}
          title={name}
          accessibilityLabel={name}
          isSelected={selectedIds.includes(userId)}
          onPress={() => toggleContact(userId)}
        />
      ))}
    </RowGroup>
  );
}
