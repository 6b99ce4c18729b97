import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, size, spacing } from '@/theme/metrics';

import { formatAverage, getRatingColors } from './ratingScale';

interface AverageTileProps {
  average: number | null;
  isLarge?: boolean;
}

/** An average on the color that its area has on the map. */
export function AverageTile({ average, isLarge = false }: AverageTileProps): ReactElement {
  const { fill, text } = getRatingColors(average);
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: fill }]}>
      <Text variant={isLarge ? 'title' : 'label'} weight="medium" color={text}>
        {formatAverage(average)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.avatar,
    minHeight: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  large: { minWidth: size.button, minHeight: size.button, borderRadius: radius.card },
});
