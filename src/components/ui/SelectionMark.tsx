import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors } from '@/theme/colors';
import { borderWidth, iconSize, radius } from '@/theme/metrics';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
  return (
    <View style={[styles.mark, styles[role], isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size="sm" color="inverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: iconSize.lg,
    height: iconSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidth.strong,
    borderColor: colors.outline,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: radius.control - borderWidth.strong },
  selected: { borderColor: colors.brand[500], backgroundColor: colors.brand[500] },
});
