import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAreaAt } from '@/hooks/useAreas';
import type { Coordinates } from '@/lib/geo';
import { size, spacing } from '@/theme/metrics';

import { describeAverage } from './areaText';
import { formatAverage, getNearestScore } from './ratingScale';

const APPEARANCE_BY_SCORE = {
  1: { tone: 'warning', icon: 'warning' },
  2: { tone: 'warning', icon: 'warning' },
  3: { tone: 'neutral', icon: 'shield-half' },
  4: { tone: 'success', icon: 'shield-checkmark' },
  5: { tone: 'success', icon: 'shield-checkmark' },
} as const;

/** The rating of the cell at a stop. A failed load shows nothing and is retried by the poll. */
export function AreaRatingBadge({ lat, lng }: Coordinates): ReactElement | null {
  const { t } = useTranslation();
  const { data: area, isFetched } = useAreaAt({ lat, lng });

  if (!area) return isFetched ? null : <Skeleton width={size.illustration} height={spacing.xl} />;

  const { average } = area;
  return (
    <View accessible aria-label={t('ratings.badge.label', { rating: describeAverage(t, average) })}>
      {average === null ? (
        <Badge icon="shield-outline" label={t('ratings.area.notEnough')} />
      ) : (
        <Badge
          {...APPEARANCE_BY_SCORE[getNearestScore(average)]}
          label={t('ratings.badge.average', { average: formatAverage(average) })}
        />
      )}
    </View>
  );
}
