import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/layout/BackButton';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

const TONES = {
  dark: { background: colors.dark.base, secondary: 'inverseSecondary' },
  danger: { background: colors.danger.main, secondary: 'inverse' },
} as const;

interface StatusHeaderProps extends PropsWithChildren {
  title: string;
  overline?: string;
  subtitle?: string;
  titleVariant?: 'title' | 'display';
  tone?: keyof typeof TONES;
  hasBackButton?: boolean;
  /** Content above the title, such as the logo. */
  top?: ReactNode;
  /** A pill button beside the title. */
  action?: ReactNode;
}

/** The dark header that states what is happening now. Children, such as a StatStrip, go below. */
export function StatusHeader({
  title,
  overline,
  subtitle,
  titleVariant = 'title',
  tone = 'dark',
  hasBackButton = false,
  top,
  action,
  children,
}: StatusHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background, secondary } = TONES[tone];

  return (
    <View
      style={[styles.header, { paddingTop: insets.top + spacing.md, backgroundColor: background }]}
    >
      <FocusedStatusBar style="light" />
      {top}
      <View style={styles.bar}>
        {hasBackButton && <BackButton color="inverse" />}
        <View style={styles.titles}>
          {overline !== undefined && (
            <Text variant="label" color={secondary}>
              {overline}
            </Text>
          )}
          <Text role="heading" variant={titleVariant} color="inverse" numberOfLines={3}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="label" color={secondary}>
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    borderBottomStartRadius: radius.header,
    borderBottomEndRadius: radius.header,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
