import type { ReactElement } from 'react';

import { Row, type RowProps } from '@/components/ui/Row';
import { SelectionMark } from '@/components/ui/SelectionMark';

interface ChoiceRowProps extends Omit<RowProps, 'accessory' | 'role' | 'isChecked'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isSelected,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role={role}
      isChecked={isSelected}
      accessory={<SelectionMark role={role} isSelected={isSelected} />}
    />
  );
}
