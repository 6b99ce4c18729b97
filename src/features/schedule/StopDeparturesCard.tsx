import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBusText } from '@/features/buses/useBusText';
import type { RouteSchedule, ScheduleStop } from '@/services/api/transit';
import { size, spacing } from '@/theme/metrics';

import { DepartureGrid } from './DepartureGrid';
import { findFocusIndex, getPreviewStartIndex, listDepartures } from './departures';
import { useGridMetrics } from './useGridMetrics';

const PREVIEW_ROW_COUNT = 2;
const MIN_PREVIEW_COUNT = 4;

interface StopDeparturesCardProps {
  schedule: RouteSchedule;
  stop: ScheduleStop;
  nowMs: number;
  isSelectedStop: boolean;
  onOpenAllDay: () => void;
}

/** A stop's departures around now. Its header opens those of the whole day. */
export function StopDeparturesCard({
  schedule,
  stop,
  nowMs,
  isSelectedStop,
  onOpenAllDay,
}: StopDeparturesCardProps): ReactElement {
  const { t } = useTranslation();
  const name = useBusText().getName(stop);
  const count = Math.max(useGridMetrics().columnCount * PREVIEW_ROW_COUNT, MIN_PREVIEW_COUNT);
  const focusIndex = findFocusIndex(schedule, stop, nowMs);
  const startIndex = getPreviewStartIndex(focusIndex, stop.departureOffsetsS.length, count);

  return (
    <Card padding="none" testID="stop-departures" style={styles.card}>
      <Touchable
        aria-label={t('buses.schedule.allDayAt', { stop: name })}
        onPress={onOpenAllDay}
        style={styles.header}
      >
        <View style={styles.titles}>
          {isSelectedStop && (
            <Text variant="caption" weight="medium" color="brandStrong">
              {t('buses.schedule.yourStop')}
            </Text>
          )}
          <Text weight="medium">{name}</Text>
        </View>
        <Text variant="label" color="secondary">
          {t('buses.schedule.allDay')}
        </Text>
        <Icon name="chevron-forward" size="xs" color="secondary" />
      </Touchable>
      <DepartureGrid departures={listDepartures(schedule, stop, nowMs, { startIndex, count })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, marginEnd: spacing.sm },
});
