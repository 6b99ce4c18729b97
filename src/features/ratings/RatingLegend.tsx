import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, shadow, spacing } from '@/theme/metrics';

import { SCORES } from './ratingScale';

/** A card over the map, or with `isFloating` false a strip above it. */
export function RatingLegend({ isFloating }: { isFloating: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratings.legend.label')}
      style={[styles.legend, isFloating ? styles.card : styles.strip]}
    >
      <Text variant="caption">{t('ratings.legend.unsafe')}</Text>
      <View style={styles.swatches}>
        {SCORES.map((score) => (
          <View key={score} style={[styles.swatch, { backgroundColor: colors.rating[score] }]} />
        ))}
      </View>
      <Text variant="caption">{t('ratings.legend.safe')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  strip: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  card: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface.card,
    boxShadow: shadow.floating,
  },
  swatches: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  swatch: { flexShrink: 1, width: spacing.xl, height: spacing.sm, borderRadius: radius.pill },
});
