import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ProfileFields } from '@/features/profile/ProfileFields';
import { useProfileForm } from '@/features/profile/useProfileForm';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useToast } from '@/hooks/useToast';
import type { User } from '@/services/api/types';

interface ProfileEditorProps {
  user: User;
  header: ReactElement;
}

export function ProfileEditor({ user, header }: ProfileEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { form, saveProfile } = useProfileForm(user);
  const update = useMutation({
    mutationFn: saveProfile,
    onSuccess: (result) => {
      showToast(result === 'sent' ? t('settings.profile.saved') : t('settings.profile.queued'));
    },
  });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasUnsavedChanges = form.formState.isDirty && (update.isIdle || update.isError);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useGoBackWhen(update.isSuccess);

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        onPress={form.handleSubmit(
          (values) => update.mutate(values),
          () => Keyboard.dismiss(),
        )}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <RowGroup>
        <Row
          icon="call-outline"
          title={user.formattedPhone}
          subtitle={t('settings.profile.phoneLabel')}
        />
      </RowGroup>
      <ProfileFields control={form.control} />
      {blockedAction && (
        <ConfirmationSheet
          isVisible
          title={t('settings.profile.discardTitle')}
          message={t('settings.profile.discardMessage')}
          confirmLabel={t('settings.profile.discard')}
          cancelLabel={t('settings.profile.keepEditing')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
