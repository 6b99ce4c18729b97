import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { useArrivals } from '@/hooks/useArrivals';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useServerNow } from '@/hooks/useServerNow';
import type { Coordinates } from '@/lib/geo';
import type { Stop } from '@/services/api/transit';

import { NextBusLabel } from './NextBusLabel';
import { StopRow } from './StopRow';
import { useForecastReader } from './useForecastReader';

const TICK_INTERVAL_MS = 5_000;

interface NextBusListProps {
  /** At most 10. */
  stops: Stop[];
  network: CityNetwork;
  position: Coordinates | null;
  testID: string;
}

/** Stops, each with its next bus. */
export function NextBusList({ stops, network, position, testID }: NextBusListProps): ReactElement {
  const { city } = network;
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const stopIds = stops.map(({ id }) => id);
  const query = useArrivals(city.id, stopIds);
  const getForecast = useForecastReader(city.id, network.routes, query);

  return (
    <RowGroup testID={testID}>
      {stops.map((stop) => {
        const forecast = getForecast(stop, nowMs);
        return (
          <StopRow
            key={stop.id}
            stop={stop}
            network={network}
            position={position}
            nextBus={forecast?.buses[0]}
            trailing={
              <NextBusLabel
                forecast={forecast}
                isLoading={query.isLoading}
                city={city}
                nowMs={nowMs}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
