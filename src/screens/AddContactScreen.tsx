import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { PhoneField } from '@/components/ui/PhoneField';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useOutbox } from '@/hooks/useOutbox';
import { useToast } from '@/hooks/useToast';
import { phoneSchema } from '@/lib/validation';

const formSchema = z.object({ phone: phoneSchema });

export function AddContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { submit } = useOutbox();
  const { showToast } = useToast();
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(formSchema),
  });
  const request = useMutation({
    mutationFn: (phone: string) => submit({ kind: 'addContact', phone }),
    onSuccess: (result) => {
      showToast(result === 'sent' ? t('contacts.add.sent') : t('contacts.add.queued'));
    },
  });
  useGoBackWhen(request.isSuccess);
  const submitForm = handleSubmit(({ phone }) => request.mutate(phone));

  return (
    <Screen
      header={<ScreenHeader title={t('contacts.add.title')} />}
      footer={
        <Button
          label={t('contacts.add.submit')}
          isLoading={request.isPending}
          onPress={submitForm}
        />
      }
    >
      <PhoneField
        control={control}
        name="phone"
        label={t('contacts.add.phoneLabel')}
        autoComplete="off"
        autoFocus
        submitError={request.error}
        onChangeText={request.reset}
        onSubmitEditing={() => void submitForm()}
      />
      <RowGroup>
        <Row
          icon="checkmark-circle-outline"
          title={t('contacts.add.acceptTitle')}
          subtitle={t('contacts.add.acceptMessage')}
        />
        <Row
          icon="notifications-outline"
          title={t('contacts.add.alertsTitle')}
          subtitle={t('contacts.add.alertsMessage')}
        />
      </RowGroup>
    </Screen>
  );
}
