import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { RouteSchedule, ScheduleStop } from '@/services/api/transit';
import { spacing } from '@/theme/metrics';

import { DepartureGrid } from './DepartureGrid';
import { findFocusIndex, listDepartures } from './departures';
import { useGridMetrics } from './useGridMetrics';

const EARLIER_ROW_COUNT = 3;
/** Fills a tall phone. */
const INITIAL_ROW_COUNT = 24;

interface AllDayListProps {
  schedule: RouteSchedule;
  stop: ScheduleStop;
  nowMs: number;
}

/** Every departure from one stop, opened at the next one. */
export function AllDayList({ schedule, stop, nowMs }: AllDayListProps): ReactElement {
  const { columnCount, rowHeight } = useGridMetrics();
  const [focusIndex] = useState(() => findFocusIndex(schedule, stop, nowMs));
  const rowStartIndexes = Array.from(
    { length: Math.ceil(stop.departureOffsetsS.length / columnCount) },
    (_, rowIndex) => rowIndex * columnCount,
  );

  return (
    <Card padding="none" testID="all-day-departures" style={styles.card}>
      <FlatList
        key={columnCount}
        data={rowStartIndexes}
        keyExtractor={String}
        renderItem={({ item: startIndex }) => (
          <DepartureGrid
            departures={listDepartures(schedule, stop, nowMs, { startIndex, count: columnCount })}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialScrollIndex={Math.max(0, Math.floor(focusIndex / columnCount) - EARLIER_ROW_COUNT)}
        initialNumToRender={INITIAL_ROW_COUNT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1, paddingVertical: spacing.sm } });
