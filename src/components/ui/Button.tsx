import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors, foregroundColors, tones } from '@/theme/colors';
import { radius, size as sizes, spacing } from '@/theme/metrics';

const VARIANTS = {
  primary: { background: colors.brand[500], foreground: 'inverse' },
  secondary: { background: colors.surface.field, foreground: 'primary' },
  tinted: tones.brand,
  danger: { background: colors.danger.main, foreground: 'inverse' },
  dangerTinted: tones.danger,
  dark: { background: colors.dark.raised, foreground: 'inverse' },
  light: { background: colors.surface.card, foreground: 'primary' },
  text: { background: colors.transparent, foreground: 'brandStrong' },
} as const;

const SIZES = {
  large: { text: 'title', icon: 'xl' },
  regular: { text: 'body', icon: 'md' },
  compact: { text: 'body', icon: 'md' },
  pill: { text: 'label', icon: 'sm' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  // With large text the icon would wrap the label, except on the full-width Alert button.
  const isIconVisible = !useHasLargeText() || size === 'large';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foregroundColors[foreground]} />}
      {!isLoading && icon && isIconVisible && (
        <Icon name={icon} size={SIZES[size].icon} color={foreground} />
      )}
      <Text
        variant={SIZES[size].text}
        weight="medium"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  large: { minHeight: sizes.alertButton, borderRadius: radius.sheet },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.touchTarget },
  pill: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radius.pill },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
