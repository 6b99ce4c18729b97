import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/layout/BackButton';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { useTitleVariant } from '@/components/layout/useTitleVariant';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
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
  titleVariant,
  tone = 'dark',
  hasBackButton = false,
  top,
  action,
  children,
}: StatusHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background, secondary } = TONES[tone];
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  // Beside the action, the subtitle would wrap into a narrow column.
  const isSubtitleBelowBar = Boolean(action) && (hasLargeText || isNarrowScreen);
  const defaultTitleVariant = useTitleVariant();
  const subtitleText = subtitle !== undefined && (
    <Text variant="label" color={secondary}>
      {subtitle}
    </Text>
  );

  return (
    <View
      style={[styles.header, { paddingTop: insets.top + spacing.md, backgroundColor: background }]}
    >
      <FocusedStatusBar style="light" />
      {top}
      <View style={styles.summary}>
        <View style={styles.bar}>
          {hasBackButton && <BackButton color="inverse" />}
          <View style={styles.titles}>
            {overline !== undefined && (
              <Text variant="label" color={secondary}>
                {overline}
              </Text>
            )}
            <Text
              role="heading"
              variant={titleVariant ?? defaultTitleVariant}
              color="inverse"
              numberOfLines={3}
            >
              {title}
            </Text>
            {!isSubtitleBelowBar && subtitleText}
          </View>
          {action}
        </View>
        {isSubtitleBelowBar && subtitleText}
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
  summary: { gap: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
