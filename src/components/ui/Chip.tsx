import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/theme/colors';
import { borderWidth, radius, size, spacing } from '@/theme/metrics';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A selected checkbox chip shows a check mark. */
  role?: 'radio' | 'checkbox';
  /** Square chips share their row's width, as on a 1 to 5 scale. */
  shape?: 'pill' | 'square';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  shape = 'pill',
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, styles[shape], isSelected && styles.selected]}
    >
      {isSelected && role === 'checkbox' && <Icon name="checkmark" size="sm" color="inverse" />}
      <Text
        variant={shape === 'square' ? 'title' : 'label'}
        weight="medium"
        color={isSelected ? 'inverse' : 'primary'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    borderWidth: borderWidth.hairline,
    borderColor: colors.surface.border,
    backgroundColor: colors.surface.card,
  },
  pill: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  square: { flex: 1, minHeight: size.row, borderRadius: radius.card },
  selected: { borderColor: colors.dark.base, backgroundColor: colors.dark.base },
  label: { flexShrink: 1 },
});
