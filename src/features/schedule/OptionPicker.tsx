import { useState, type ReactElement } from 'react';

import { ChoiceSheet, type ChoiceProps } from '@/components/ui/ChoiceSheet';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

interface OptionPickerProps extends ChoiceProps<string> {
  label: string;
  icon: IconName;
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
      <ChoiceSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </RowGroup>
  );
}
