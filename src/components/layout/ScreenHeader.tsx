import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/layout/BackButton';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { useTitleVariant } from '@/components/layout/useTitleVariant';
import { Text } from '@/components/ui/Text';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import { OpenAlertBanner } from '@/features/alerts/OpenAlertBanner';
import { useIsTabScreen } from '@/hooks/useBottomInset';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
}

/** The light header of signed-in screens: back control, title, Alert pill, open-alert banner. */
export function ScreenHeader({ title, subtitle }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const hasLargeText = useHasLargeText();
  const titleVariant = useTitleVariant();
  const subtitleText = subtitle !== undefined && (
    <Text variant="label" color="secondary" numberOfLines={2}>
      {subtitle}
    </Text>
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <FocusedStatusBar style="dark" />
      <View style={styles.bar}>
        {!isTabScreen && <BackButton />}
        <View style={styles.titles}>
          <Text role="heading" variant={isTabScreen ? 'title' : titleVariant} numberOfLines={2}>
            {title}
          </Text>
          {!hasLargeText && subtitleText}
        </View>
        <HeaderAlertButton />
      </View>
      {hasLargeText && subtitleText}
      <OpenAlertBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface.page,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
