import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecenterableMap } from '@/components/layout/RecenterableMap';
import type { Coordinates } from '@/lib/geo';
import type { Stop, TripDetail } from '@/services/api/transit';

import {
  createBusMarker,
  createRouteLines,
  createStopMarker,
  MIN_MAP_SPAN_M,
  shortenRouteName,
} from './mapOverlays';
import { useBusText } from './useBusText';

interface StopMapProps {
  stop: Stop;
  /** The run of the nearest bus. */
  trip: TripDetail | undefined;
  busPosition: Coordinates | null;
  routeName: string;
  etaText: string;
}

/** Memoized: its parent renders every second, and a route has thousands of points. */
export const StopMap = memo(function StopMap({
  stop,
  trip,
  busPosition,
  routeName,
  etaText,
}: StopMapProps): ReactElement {
  const { t } = useTranslation();
  const name = useBusText().getName(stop);

  // A loop visits a stop twice, and marker ids must be unique.
  const otherStops = new Map(trip?.stops.map((visit) => [visit.stopId, visit]));
  otherStops.delete(stop.id);
  const markers = [
    ...[...otherStops].map(([id, visit]) =>
      createStopMarker({ ...visit, id }, { isSelected: false }),
    ),
    createStopMarker(stop, { name, isSelected: true }),
  ];
  if (busPosition) {
    const label = t('buses.map.busWithEta', { route: routeName, eta: etaText });
    const text = t('buses.map.pill', { route: shortenRouteName(routeName), eta: etaText });
    markers.push(createBusMarker(busPosition, text, label));
  }

  return (
    <RecenterableMap
      recenterLabel={t('buses.map.recenter')}
      hasConnectionChip={false}
      minSpanM={MIN_MAP_SPAN_M}
      accessibilityLabel={t('buses.map.stopLabel', { stop: name })}
      fitCoordinates={[stop, busPosition ?? stop].map(({ lat, lng }) => ({ lat, lng }))}
      markers={markers}
      polylines={createRouteLines(trip)}
    />
  );
});
