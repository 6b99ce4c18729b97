import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionChip } from '@/components/layout/ConnectionChip';
import { MapPanel } from '@/components/layout/MapPanel';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { QueryView } from '@/components/ui/QueryView';
import { ArrivalList } from '@/features/buses/ArrivalList';
import { isLive } from '@/features/buses/arrivals';
import { NetworkScreen } from '@/features/buses/NetworkScreen';
import { StopMap } from '@/features/buses/StopMap';
import { useBusText } from '@/features/buses/useBusText';
import { useRecordRecentStop } from '@/features/buses/useRecentStops';
import { useStopForecast } from '@/features/buses/useStopForecast';
import { AreaRatingBadge } from '@/features/ratings/AreaRatingBadge';
import { WatchTripButton } from '@/features/trips/WatchTripButton';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServerNow } from '@/hooks/useServerNow';
import { useTripDetail } from '@/hooks/useTripDetail';
import type { ScreenProps } from '@/navigation/routes';
import type { Stop } from '@/services/api/transit';

export function StopDetailScreen({ route }: ScreenProps<'StopDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <NetworkScreen cityId={route.params.cityId} title={t('buses.stop.title')}>
      {(network) => {
        const stop = network.stops.find(({ id }) => id === route.params.stopId);
        return stop && <StopDetail network={network} stop={stop} />;
      }}
    </NetworkScreen>
  );
}

function StopDetail({ network, stop }: { network: CityNetwork; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, formatDirection, formatEta } = useBusText();
  const { city } = network;
  const hasLargeText = useHasLargeText();
  const nowMs = useServerNow();
  const forecastQuery = useStopForecast(network, stop, nowMs);
  useRecordRecentStop(city.id, stop.id);

  const buses = forecastQuery.data?.buses ?? [];
  const nearestBus = buses.find(isLive) ?? buses[0];
  const { data: trip } = useTripDetail(city.id, nearestBus?.run);

  const direction = formatDirection(stop, network) ?? undefined;
  const scheduleButton = (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={t('buses.stop.schedule')}
      onPress={() =>
        navigation.navigate('Schedule', {
          cityId: city.id,
          stopId: stop.id,
          routeId: buses[0]?.routeId,
          destination: buses[0]?.destination,
        })
      }
    />
  );
  // With large text the buttons stack, and two pinned ones would leave room for one arrival.
  const footer = (
    <ButtonRow>
      {!hasLargeText && scheduleButton}
      <WatchTripButton cityId={city.id} stopId={stop.id} hasBuses={buses.length > 0} />
    </ButtonRow>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={getName(stop)} subtitle={direction} />}
    >
      <StopMap
        stop={stop}
        trip={trip}
        busPosition={nearestBus?.position ?? null}
        routeName={nearestBus?.routeShortName ?? ''}
        etaText={nearestBus ? formatEta(nearestBus, nowMs, city) : ''}
      />
      <MapPanel footer={footer}>
        {/* Not on the map, where a small phone's chip would cover the bus. */}
        {forecastQuery.data && <ConnectionChip />}
        <QueryView isCompact query={forecastQuery}>
          {(forecast) => (
            <ArrivalList
              forecast={forecast}
              city={city}
              nowMs={nowMs}
              badge={<AreaRatingBadge lat={stop.lat} lng={stop.lng} />}
            />
          )}
        </QueryView>
        {hasLargeText && scheduleButton}
      </MapPanel>
    </Screen>
  );
}
