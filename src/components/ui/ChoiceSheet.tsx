import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet of radio rows that closes when she picks one. */
export function ChoiceSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceProps<Value> & Omit<SheetProps, 'children'>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
