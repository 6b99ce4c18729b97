import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatCityTime } from '@/lib/cityTime';
import { formatAge } from '@/lib/format';
import type { City } from '@/services/api/types';
import { spacing } from '@/theme/metrics';

import { isLive, type StopForecast } from './arrivals';
import { EtaLabel } from './EtaLabel';
import { RouteBadge } from './RouteBadge';
import { joinDetails, useBusText } from './useBusText';

const ARRIVAL_COUNT = 3;

interface ArrivalListProps {
  forecast: StopForecast;
  city: City;
  nowMs: number;
  /** Shown beside the next bus's time. */
  badge: ReactNode;
}

/** The next bus in large type with the age of its data, above the next three arrivals. */
export function ArrivalList({ forecast, city, nowMs, badge }: ArrivalListProps): ReactElement {
  const { t } = useTranslation();
  const { formatEta, getDestination } = useBusText();
  const [nextBus] = forecast.buses;

  if (!nextBus) {
    const reason = forecast.hasServiceToday ? 'noMoreBuses' : 'noService';
    return (
      <>
        <EmptyState
          isCompact
          icon={forecast.hasServiceToday ? 'moon-outline' : 'calendar-clear-outline'}
          title={t(`buses.${reason}.title`)}
          message={t(`buses.${reason}.message`)}
        />
        <View style={styles.headline}>{badge}</View>
      </>
    );
  }

  const routeText = t('buses.routeToDestination', {
    route: nextBus.routeShortName,
    destination: getDestination(nextBus),
  });
  const sourceText =
    nextBus.observedAtMs === null
      ? t('buses.stop.noLiveData')
      : t('buses.stop.updated', { age: formatAge(t, nextBus.observedAtMs, nowMs) });

  return (
    <>
      <View testID="next-bus">
        <View style={styles.headline}>
          <Text variant="display" color={isLive(nextBus) ? 'success' : 'primary'}>
            {formatEta(nextBus, nowMs, city)}
          </Text>
          {badge}
        </View>
        <Text variant="label" color="secondary">
          {joinDetails(routeText, sourceText)}
        </Text>
      </View>
      <RowGroup>
        {forecast.buses.slice(0, ARRIVAL_COUNT).map((bus) => {
          const etaText = formatEta(bus, nowMs, city);
          const clockTime = formatCityTime(bus.etaMs, city);
          return (
            <View key={bus.key} accessible testID="arrival">
              <Row
                leading={<RouteBadge name={bus.routeShortName} />}
                title={getDestination(bus)}
                subtitle={clockTime === etaText ? undefined : clockTime}
                trailing={<EtaLabel text={etaText} isLive={isLive(bus)} />}
              />
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
