import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAuth } from '@/hooks/useAuth';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import { useToast } from '@/hooks/useToast';

// The session refuses to end while a block, a removal or a stop waits, so those are never lost.
const DISCARDED_WRITE_KINDS = [
  'addContact',
  'acceptContact',
  'unblockContact',
  'updateProfile',
  'submitRating',
] as const;

type AccountAction = 'signOut' | 'deleteAccount';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<AccountAction | null>(null);

  return (
    <RowGroup>
      <Row
        icon="log-out-outline"
        title={t('settings.signOut.label')}
        hasChevron={false}
        onPress={() => setAction('signOut')}
      />
      <Row
        icon="trash-outline"
        title={t('settings.deleteAccount.label')}
        isDestructive
        hasChevron={false}
        onPress={() => setAction('deleteAccount')}
      />
      {action && <AccountActionSheet action={action} onClose={() => setAction(null)} />}
    </RowGroup>
  );
}

interface AccountActionSheetProps {
  action: AccountAction;
  onClose: () => void;
}

/** Confirms signing out or deleting the account. Both wait until her alert is resolved. */
function AccountActionSheet({ action, onClose }: AccountActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const auth = useAuth();
  const { alert, isResolveWaiting } = useOwnAlert();
  const unsentCount = useQueuedWrites(...DISCARDED_WRITE_KINDS).length;
  const isDeletion = action === 'deleteAccount';
  const mutation = useMutation({
    mutationFn: auth[action],
    onSuccess: () => isDeletion && showToast(t('settings.deleteAccount.done')),
  });

  if (alert) {
    return (
      <ConfirmationSheet
        isVisible
        title={t('settings.openAlert.title')}
        message={t('settings.openAlert.message')}
        confirmLabel={t('settings.openAlert.view')}
        onClose={onClose}
        onConfirm={() => {
          onClose();
          navigation.navigate('AlertActive');
        }}
      />
    );
  }

  function getWarning(): string | undefined {
    if (isResolveWaiting) {
      return t('settings.openAlert.resolveWaiting');
    }
    return !isDeletion && unsentCount > 0
      ? t('settings.signOut.unsentChanges', { count: unsentCount })
      : undefined;
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t(`settings.${action}.title`)}
      message={t(`settings.${action}.message`)}
      confirmLabel={isDeletion ? t('settings.deleteAccount.confirm') : t('settings.signOut.label')}
      isDestructive={isDeletion}
      isLoading={mutation.isPending}
      isDisabled={isResolveWaiting}
      warning={getWarning()}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}
