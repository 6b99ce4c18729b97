import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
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
            style={[styles.segment, isSelected && styles.selected]}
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
    padding: borderWidth.strong,
    borderRadius: radius.card,
    backgroundColor: colors.surface.field,
  },
  segment: {
    flex: 1,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card - borderWidth.strong,
    borderWidth: borderWidth.hairline,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.surface.border, backgroundColor: colors.surface.card },
});
