import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

import type { Departure } from './departures';
import { useGridMetrics } from './useGridMetrics';

const TEXT_COLORS = { past: 'past', next: 'brandStrong', later: 'primary' } as const;

export function DepartureGrid({ departures }: { departures: Departure[] }): ReactElement {
  const { t } = useTranslation();
  const { columnCount, rowHeight } = useGridMetrics();
  const cellSize = { width: `${100 / columnCount}%`, height: rowHeight } as const;

  return (
    <View style={styles.grid}>
      {departures.map(({ offsetS, text, state }) => (
        <View
          key={offsetS}
          accessible
          role="group"
          aria-label={t(`buses.departure.${state}`, { time: text })}
          style={[styles.cell, cellSize, state === 'next' && styles.next]}
        >
          <Text
            variant="label"
            weight={state === 'next' ? 'medium' : 'regular'}
            color={TEXT_COLORS[state]}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  next: { backgroundColor: colors.brand[50] },
});
