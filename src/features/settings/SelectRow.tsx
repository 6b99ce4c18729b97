import { useState, type ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface SelectRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export function SelectRow<Value>({
  icon,
  title,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ChoiceRow
              key={option.label}
              title={option.label}
              isSelected={option === selectedOption}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
