import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from '@/components/ui/Confirmation';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import {
  getContactKind,
  getContactName,
  isUnsentRequest,
  type ContactKind,
} from '@/features/contacts/contactList';
import { useDialer } from '@/hooks/useDialer';
import { useOutbox } from '@/hooks/useOutbox';
import type { ContactView } from '@/services/outbox/projections';

const ACTIONS = {
  remove: { writeKind: 'removeContact', icon: 'person-remove-outline', isDestructive: true },
  block: { writeKind: 'blockContact', icon: 'ban-outline', isDestructive: true },
  unblock: { writeKind: 'unblockContact', icon: 'lock-open-outline', isDestructive: false },
  withdraw: { writeKind: 'removeContact', icon: 'close-circle-outline', isDestructive: true },
} as const;

type ActionName = keyof typeof ACTIONS;

const ACTION_NAMES_BY_KIND: Record<ContactKind, ActionName[]> = {
  incoming: ['block'],
  accepted: ['remove', 'block'],
  outgoing: ['withdraw'],
  blocked: ['unblock'],
};

interface ContactOptionsSheetProps {
  contact: ContactView;
  onClose: () => void;
}

/** Lists what she can do with a contact, then confirms the action that she picks. */
export function ContactOptionsSheet({ contact, onClose }: ContactOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { enqueue, discard } = useOutbox();
  const openDialer = useDialer();
  const [pickedActionName, setPickedActionName] = useState<ActionName>();
  const kind = getContactKind(contact);
  const name = getContactName(contact);
  const actionNames = ACTION_NAMES_BY_KIND[kind];
  const actionName = actionNames.length === 1 ? actionNames[0] : pickedActionName;

  if (actionName) {
    const { writeKind, isDestructive } = ACTIONS[actionName];
    const isUnsent = isUnsentRequest(contact);
    return (
      <Sheet
        isVisible
        title={t(`contacts.actions.${actionName}.title`, { name })}
        onClose={onClose}
      >
        <Confirmation
          message={
            isUnsent
              ? t('contacts.actions.withdraw.unsentMessage')
              : t(`contacts.actions.${actionName}.message`)
          }
          confirmLabel={t(`contacts.actions.${actionName}.label`)}
          isDestructive={isDestructive}
          onClose={onClose}
          onConfirm={() => {
            if (isUnsent) discard({ kind: 'addContact', phone: contact.phone });
            else enqueue({ kind: writeKind, contactId: contact.id });
            onClose();
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={name} onClose={onClose}>
      <RowGroup>
        <Row
          icon="call-outline"
          title={t('contacts.call')}
          subtitle={contact.formattedPhone}
          onPress={() => {
            onClose();
            openDialer(contact.phone);
          }}
        />
        {actionNames.map((optionName) => (
          <Row
            key={optionName}
            icon={ACTIONS[optionName].icon}
            title={t(`contacts.actions.${optionName}.label`)}
            isDestructive={ACTIONS[optionName].isDestructive}
            hasChevron={false}
            onPress={() => setPickedActionName(optionName)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
