import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { size, spacing } from '@/theme/metrics';

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="rows" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={size.tile} height={size.tile} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '55%' : '70%'} />
            <Skeleton width="35%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: size.row },
  lines: { flex: 1, gap: spacing.sm },
});
