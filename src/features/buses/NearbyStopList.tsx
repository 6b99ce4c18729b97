import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LocationAccessState } from '@/features/location/LocationAccessState';
import { useLocationAccess } from '@/features/location/useLocationAccess';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import type { Coordinates } from '@/lib/geo';

import { listNearbyStops } from './nearbyStops';
import { NextBusList } from './NextBusList';

interface NearbyStopListProps {
  network: CityNetwork;
  position: Coordinates | null;
}

export function NearbyStopList({ network, position }: NearbyStopListProps): ReactElement {
  const { t } = useTranslation();
  const locationProblem = useLocationAccess()?.problem;
  const stops = useMemo(
    () => (position ? listNearbyStops(network.stops, position) : []),
    [network.stops, position],
  );

  if (!position) {
    return (
      <Card>
        {locationProblem && locationProblem !== 'approximate' ? (
          <LocationAccessState reason={t('buses.locationReason')} />
        ) : (
          <EmptyState
            isCompact
            icon="locate-outline"
            title={t('buses.locating.title')}
            message={t('buses.locating.message')}
          />
        )}
      </Card>
    );
  }
  return (
    <>
      <LocationAccessState layout="notice" reason={t('buses.approximateReason')} />
      {stops.length > 0 ? (
        <NextBusList testID="nearby-stops" stops={stops} network={network} position={position} />
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="bus-outline"
            title={t('buses.noStopsNearby.title')}
            message={t('buses.noStopsNearby.message')}
          />
        </Card>
      )}
    </>
  );
}
