import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { EmergencyCallButton } from '@/components/layout/EmergencyCallButton';
import { Screen } from '@/components/layout/Screen';
import { StatusHeader } from '@/components/layout/StatusHeader';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ProfileFields } from '@/features/profile/ProfileFields';
import { useProfileForm } from '@/features/profile/useProfileForm';
import { useProfileSetup } from '@/features/profile/useProfileSetup';
import { useAuth } from '@/hooks/useAuth';
import { useToast } from '@/hooks/useToast';
import { formatError } from '@/lib/formatError';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { signOut } = useAuth();
  const { form, saveProfile } = useProfileForm();
  const setup = useProfileSetup(saveProfile);
  const changeNumber = useMutation({
    mutationFn: signOut,
    onError: (error) => showToast(formatError(t, error), 'error'),
  });

  return (
    <Screen
      hero={<StatusHeader title={t('auth.profile.title')} subtitle={t('auth.profile.subtitle')} />}
      footer={
        <>
          <ErrorNotice error={setup.error} />
          <Button
            label={t('auth.profile.continue')}
            isLoading={setup.isPending}
            onPress={form.handleSubmit(
              (values) => setup.mutate(values),
              () => Keyboard.dismiss(),
            )}
          />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <Field label={t('auth.profile.permissionsTitle')}>
        <RowGroup>
          <Row
            icon="location-outline"
            title={t('auth.profile.location')}
            subtitle={t('auth.profile.locationReason')}
          />
          <Row
            icon="notifications-outline"
            title={t('auth.profile.notifications')}
            subtitle={t('auth.profile.notificationsReason')}
          />
        </RowGroup>
      </Field>
      <View>
        <EmergencyCallButton isQuiet />
        <Button
          label={t('auth.profile.changeNumber')}
          variant="text"
          size="pill"
          isLoading={changeNumber.isPending}
          onPress={changeNumber.mutate}
        />
      </View>
    </Screen>
  );
}
