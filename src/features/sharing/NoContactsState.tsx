import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoContactsStateProps {
  /** What she can do once a contact has accepted. */
  message: string;
  onAddContact: () => void;
}

export function NoContactsState({ message, onAddContact }: NoContactsStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('contacts.emptyTitle')}
      message={message}
      action={{ label: t('contacts.addByPhone'), onPress: onAddContact }}
    />
  );
}
