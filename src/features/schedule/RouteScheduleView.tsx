import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useRouteSchedule, useSavedScheduleReader } from '@/hooks/useSchedules';
import { useServerNow } from '@/hooks/useServerNow';
import { isScheduleExpired } from '@/lib/isScheduleExpired';
import { spacing } from '@/theme/metrics';

import { DirectionPicker } from './DirectionPicker';
import { RoutePicker } from './RoutePicker';
import { ScheduleAgeNotice } from './ScheduleAgeNotice';
import { ScheduleHeader } from './ScheduleHeader';
import { findDirection, findInitialRouteId, listStopsFrom } from './selection';
import { StopDeparturesCard } from './StopDeparturesCard';

const TICK_INTERVAL_MS = 10_000;
const INITIAL_CARD_COUNT = 5;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

interface RouteScheduleViewProps {
  network: CityNetwork;
  routeId?: string;
  /** The stop that she came from, which picks the direction and is listed first. */
  stopId?: string;
  /** Picks the direction at a stop that both directions serve. */
  destination?: string;
}

export function RouteScheduleView({
  network,
  routeId: requestedRouteId,
  stopId,
  destination,
}: RouteScheduleViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const getSavedSchedule = useSavedScheduleReader(network.city.id);
  const [selection, setSelection] = useState<{ routeId: string; directionId?: string }>(() => ({
    routeId: requestedRouteId ?? findInitialRouteId(network, stopId, getSavedSchedule),
  }));

  const { routeId } = selection;
  const query = useRouteSchedule(network.city.id, routeId);
  const schedule = query.data?.data;
  const direction =
    schedule &&
    findDirection(schedule, { directionId: selection.directionId, stopId, destination });

  const controls = (
    <>
      <RoutePicker
        routes={network.routes}
        routeId={routeId}
        onChange={(newRouteId) => setSelection({ routeId: newRouteId })}
      />
      {schedule && direction && (
        <DirectionPicker
          directions={schedule.directions}
          directionId={direction.id}
          onChange={(directionId) => setSelection({ routeId, directionId })}
        />
      )}
      {query.data && (
        <ScheduleAgeNotice saved={query.data} hasRefreshFailed={query.isError} nowMs={nowMs} />
      )}
    </>
  );

  const emptyView = (
    <QueryView query={query}>
      {(saved) =>
        !isScheduleExpired(saved.data, nowMs) && (
          <EmptyState
            icon="calendar-clear-outline"
            title={t('buses.noService.title')}
            message={t('buses.schedule.tryAnotherRoute')}
          />
        )
      }
    </QueryView>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScheduleHeader schedule={schedule} city={network.city} nowMs={nowMs} />}
    >
      <FlatList
        data={direction ? listStopsFrom(direction, stopId) : []}
        keyExtractor={(stop) => stop.stopId}
        renderItem={({ item: stop }) =>
          schedule && direction ? (
            <StopDeparturesCard
              schedule={schedule}
              stop={stop}
              nowMs={nowMs}
              isSelectedStop={stop.stopId === stopId}
              onOpenAllDay={() =>
                navigation.navigate('StopSchedule', {
                  cityId: network.city.id,
                  routeId,
                  directionId: direction.id,
                  stopId: stop.stopId,
                })
              }
            />
          ) : null
        }
        ListHeaderComponent={controls}
        ListHeaderComponentStyle={styles.controls}
        ListEmptyComponent={emptyView}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.gutter }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  controls: { gap: spacing.lg },
});
