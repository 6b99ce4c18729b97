import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';
import { formatError } from '@/lib/formatError';

export interface TextFieldProps<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Shown while the value fails the form's schema. */
  invalidMessage: string;
  /** The error of the last submission, if it concerns this field. */
  submitError?: unknown;
}

/** A labelled input bound to react-hook-form. Errors are worded at render, in the current language. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  invalidMessage,
  submitError,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  const submitMessage = submitError ? formatError(t, submitError) : undefined;
  const error = invalid ? invalidMessage : submitMessage;

  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={error !== undefined}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </Field>
  );
}
