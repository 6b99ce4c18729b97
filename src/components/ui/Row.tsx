import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors } from '@/theme/colors';
import { borderWidth, size, spacing } from '@/theme/metrics';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Shown in a tile at the start; `leading` takes any other element. */
  icon?: IconName;
  leading?: ReactNode;
  /** Short secondary text at the end; `trailing` takes any other element. */
  value?: string;
  trailing?: ReactNode;
  /** At the end like `trailing`, but below the text on a narrow phone. */
  badge?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing` or `badge`. */
  hasChevron?: boolean;
  /** Set to false outside a RowGroup. */
  hasDivider?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  role?: Role;
  isChecked?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  badge,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !badge,
  hasDivider = true,
  isDestructive = false,
  isDisabled = false,
  role = 'button',
  isChecked,
  accessibilityLabel,
  accessibilityHint,
  testID,
}: RowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowScreen();
  const isStacked = hasLargeText || (isNarrow && Boolean(badge));
  const rowStyle = [styles.row, hasDivider && styles.divider];

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} /> : leading}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={!isStacked && styles.texts}>
          <Text color={isDestructive ? 'danger' : 'primary'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="label" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" color="secondary" style={!isStacked && styles.value}>
            {value}
          </Text>
        )}
        {trailing}
        {badge}
      </View>
      {hasChevron && <Icon name="chevron-forward" size="sm" color="secondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      role={role}
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: borderWidth.hairline, borderTopColor: colors.surface.border },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  value: { maxWidth: '40%' },
  texts: { flex: 1 },
});
