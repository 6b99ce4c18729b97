import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecenterableMap } from '@/components/layout/RecenterableMap';
import {
  createBusMarker,
  createRouteLines,
  createStopMarker,
  getStopMarkerId,
  MIN_MAP_SPAN_M,
  shortenRouteName,
} from '@/features/buses/mapOverlays';
import { listNearbyStops } from '@/features/buses/nearbyStops';
import { useBusText } from '@/features/buses/useBusText';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useTripDetail } from '@/hooks/useTripDetail';
import type { Coordinates } from '@/lib/geo';
import type { Stop } from '@/services/api/transit';

import type { HomeStops } from './useHomeStops';

interface HomeMapProps {
  network: CityNetwork | undefined;
  position: Coordinates | null;
  homeStops: HomeStops;
}

/** What the map shows without her position. */
function listCentralStops({ city: { bounds }, stops }: CityNetwork): Stop[] {
  if (!bounds) return [];
  const center = {
    lat: (bounds.minLat + bounds.maxLat) / 2,
    lng: (bounds.minLng + bounds.maxLng) / 2,
  };
  return listNearbyStops(stops, center, Infinity);
}

/** Her position, the stops around her, and the route and bus that reach the nearest one next. */
export function HomeMap({ network, position, homeStops }: HomeMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useBusText();
  const cityId = network?.city.id ?? '';
  const [nearestRow] = homeStops.rows;
  const nextBus = nearestRow?.forecast?.buses[0];
  const { data: trip } = useTripDetail(cityId, nextBus?.run);
  const centralStops = useMemo(() => (network ? listCentralStops(network) : []), [network]);

  const stops = position ? homeStops.nearbyStops : centralStops;
  // Reversed, so that the nearest stop is drawn over the one across the road.
  const markers = [...stops]
    .reverse()
    .map((stop) =>
      createStopMarker(stop, { name: getName(stop), isSelected: stop === nearestRow?.stop }),
    );
  if (nextBus?.position) {
    const route = nextBus.routeShortName;
    const label = t('buses.map.bus', { route });
    markers.push(createBusMarker(nextBus.position, shortenRouteName(route), label));
  }
  if (position) {
    const accessibilityLabel = t('home.yourPosition');
    markers.push({ id: 'rider', kind: 'rider', coordinates: position, accessibilityLabel });
  }

  function openStop(markerId: string): void {
    const stop = stops.find(({ id }) => getStopMarkerId(id) === markerId);
    if (stop) navigation.navigate('StopDetail', { cityId, stopId: stop.id });
  }

  const fitTargets = position ? [position, ...homeStops.rows.map(({ stop }) => stop)] : stops;
  return (
    <RecenterableMap
      recenterLabel={t('buses.map.recenter')}
      minSpanM={MIN_MAP_SPAN_M}
      isUnderStatusHeader
      // Without the stops, the panel reports the connection and needs the chip's room.
      hasConnectionChip={network !== undefined}
      accessibilityLabel={t('home.mapLabel')}
      fitCoordinates={fitTargets.map(({ lat, lng }) => ({ lat, lng }))}
      markers={markers}
      polylines={createRouteLines(trip)}
      onPress={openStop}
    />
  );
}
