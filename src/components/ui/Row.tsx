import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors } from '@/theme/colors';
import { borderWidth, size, spacing } from '@/theme/metrics';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Shown in a tile at the start; `leading` takes any other element. */
  icon?: IconName;
  leading?: ReactNode;
  /** Short secondary text at the end; `trailing` takes any other. Large text moves both below. */
  value?: string;
  trailing?: ReactNode;
  /** At the end like `trailing`, but below a text that needs the row's width. */
  badge?: ReactNode;
  /** A switch, a mark or an icon, which stays at the end at every text size. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`, `badge` or `accessory`. */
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
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !badge && !accessory,
  hasDivider = true,
  isDestructive = false,
  isDisabled = false,
  role = 'button',
  isChecked,
  accessibilityLabel,
  accessibilityHint,
  testID,
}: RowProps): ReactElement {
  const isStacked = useHasLargeText();
  const inlineLayout = badge ? LAYOUTS.wrapping : LAYOUTS.inline;
  const layout = isStacked ? LAYOUTS.stacked : inlineLayout;
  const rowStyle = [styles.row, hasDivider && styles.divider];

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} /> : leading}
      <View style={[styles.body, layout.body]}>
        <View style={layout.texts}>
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
      {accessory}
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
  body: { flex: 1, columnGap: spacing.sm, rowGap: spacing.xs },
  value: { maxWidth: '40%' },
});

const LAYOUTS = {
  inline: StyleSheet.create({
    body: { flexDirection: 'row', alignItems: 'center' },
    texts: { flex: 1 },
  }),
  wrapping: StyleSheet.create({
    body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    // Yoga gives a sole child that both grows and shrinks a basis of 0, so nothing would wrap.
    texts: { flexGrow: 1, maxWidth: '100%' },
  }),
  stacked: StyleSheet.create({ body: { alignItems: 'flex-start' }, texts: { maxWidth: '100%' } }),
};
