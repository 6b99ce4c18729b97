import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import type { AreaSummary } from '@/services/api/ratings';
import { spacing } from '@/theme/metrics';

import { describeAverage, formatAreaName, formatRatingCount } from './areaText';
import { AverageTile } from './AverageTile';

export function AreaDetails({ area }: { area: AreaSummary }): ReactElement {
  const { t, i18n } = useTranslation();
  const name = formatAreaName(t, i18n.language, area);
  const countText = formatRatingCount(t, area);
  const hasAverage = area.average !== null;

  return (
    <View testID="area-details" style={styles.details}>
      <View
        accessible
        aria-label={[describeAverage(t, area.average), name, countText].join('. ')}
        style={styles.summary}
      >
        <AverageTile average={area.average} isLarge />
        <View style={styles.texts}>
          <Text weight="medium">{hasAverage ? name : t('ratings.area.notEnough')}</Text>
          <Text variant="label" color="secondary">
            {hasAverage ? countText : `${name} · ${countText}`}
          </Text>
        </View>
      </View>
      {!hasAverage && (
        <Text variant="label" color="secondary">
          {t('ratings.area.threshold')}
        </Text>
      )}
      {area.tags.length > 0 && (
        <WrapRow>
          {area.tags.map(({ tag, count }) => (
            <Badge
              key={tag}
              label={t('ratings.area.tagCount', { tag: t(`ratings.tags.${tag}`), total: count })}
            />
          ))}
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
