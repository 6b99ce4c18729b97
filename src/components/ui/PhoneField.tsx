import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

const EXAMPLE_PHONE = '0300 1234567';

export function PhoneField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'invalidMessage'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLtr
      inputMode="tel"
      enterKeyHint="done"
      placeholder={EXAMPLE_PHONE}
      invalidMessage={t('errors.phone_invalid')}
      {...props}
    />
  );
}
