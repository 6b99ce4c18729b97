import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';

interface TextFieldProps<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A labelled input bound to react-hook-form. The form supplies translated error messages. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </Field>
  );
}
