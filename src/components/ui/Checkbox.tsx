import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/theme/metrics';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <SelectionMark role="checkbox" isSelected={isChecked} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget,
  },
  label: { flex: 1 },
});
