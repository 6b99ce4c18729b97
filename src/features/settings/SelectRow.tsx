import { useState, type ReactElement } from 'react';

import { ChoiceSheet, type ChoiceProps } from '@/components/ui/ChoiceSheet';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

interface SelectRowProps<Value> extends ChoiceProps<Value> {
  icon: IconName;
  title: string;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export function SelectRow<Value extends string | number | null>({
  icon,
  title,
  ...choiceProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choiceProps.options.find(({ value }) => value === choiceProps.value);

  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        {...choiceProps}
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
