import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { NetworkScreen } from '@/features/buses/NetworkScreen';
import { useBusText } from '@/features/buses/useBusText';
import { AllDayList } from '@/features/schedule/AllDayList';
import { ScheduleAgeNotice } from '@/features/schedule/ScheduleAgeNotice';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRouteSchedule } from '@/hooks/useSchedules';
import { useServerNow } from '@/hooks/useServerNow';
import type { ScreenProps } from '@/navigation/routes';
import type { Route } from '@/services/api/transit';
import { spacing } from '@/theme/metrics';

const TICK_INTERVAL_MS = 10_000;

interface StopScheduleProps {
  cityId: string;
  route: Route;
  directionId: string;
  stopId: string;
}

/** The whole day's departures of one route and direction from one stop. */
export function StopScheduleScreen({
  route: { params },
}: ScreenProps<'StopSchedule'>): ReactElement {
  const { t } = useTranslation();
  return (
    <NetworkScreen cityId={params.cityId} title={t('buses.schedule.title')}>
      {({ routes }) => {
        const route = routes.find(({ id }) => id === params.routeId);
        return route && <StopSchedule {...params} route={route} />;
      }}
    </NetworkScreen>
  );
}

function StopSchedule({ cityId, route, directionId, stopId }: StopScheduleProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getDestination } = useBusText();
  const bottomInset = useBottomInset();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const { data: saved, isError } = useRouteSchedule(cityId, route.id);
  const direction = saved?.data.directions.find(({ id }) => id === directionId);
  const stop = direction?.stops.find((candidate) => candidate.stopId === stopId);

  // She opens this from a loaded schedule, so only a new day's schedule can lack the stop.
  if (!saved || !direction || !stop) {
    return (
      <Screen header={<ScreenHeader title={t('buses.schedule.title')} />}>
        <EmptyState icon="calendar-clear-outline" title={t('buses.noService.title')} />
      </Screen>
    );
  }

  const subtitle = t('buses.routeToDestination', {
    route: route.shortName,
    destination: getDestination(direction),
  });
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={getName(stop)} subtitle={subtitle} />}
    >
      <View style={[styles.content, { paddingBottom: bottomInset + spacing.gutter }]}>
        <ScheduleAgeNotice saved={saved} hasRefreshFailed={isError} nowMs={nowMs} />
        <AllDayList key={saved.data.serviceDate} schedule={saved.data} stop={stop} nowMs={nowMs} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
