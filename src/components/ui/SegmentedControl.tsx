import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors } from '@/theme/colors';
import { borderWidth, radius, size, spacing } from '@/theme/metrics';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasLargeText ? styles.labelWidth : styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              weight="medium"
              color={isSelected ? 'primary' : 'secondary'}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: borderWidth.strong,
    borderRadius: radius.card,
    backgroundColor: colors.surface.field,
  },
  segment: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card - borderWidth.strong,
    borderWidth: borderWidth.hairline,
    borderColor: colors.transparent,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.surface.border, backgroundColor: colors.surface.card },
});
