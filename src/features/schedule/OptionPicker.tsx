import { useState, type ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface OptionPickerProps {
  label: string;
  icon: IconName;
  options: { value: string; label: string; description?: string }[];
  value: string;
  onChange: (value: string) => void;
}

/** Shows the selected option, and opens a sheet of them all: for too many or too long labels. */
export function OptionPicker({
  label,
  icon,
  options,
  value,
  onChange,
}: OptionPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  return (
    <RowGroup>
      <Row
        icon={icon}
        title={selected?.label ?? label}
        subtitle={selected?.description}
        accessibilityHint={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option === selected}
              onPress={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </RowGroup>
  );
}
