import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { getWalkingMinutes } from '@/features/buses/nearbyStops';
import { NextBusLabel } from '@/features/buses/NextBusLabel';
import { RouteBadge } from '@/features/buses/RouteBadge';
import { joinDetails, useBusText } from '@/features/buses/useBusText';
import { useLocationAccess } from '@/features/location/useLocationAccess';
import { getDistanceM, type Coordinates } from '@/lib/geo';
import type { City } from '@/services/api/types';

import type { HomeStops } from './useHomeStops';

interface HomeStopListProps {
  city: City;
  position: Coordinates | null;
  homeStops: HomeStops;
}

export function HomeStopList({ city, position, homeStops }: HomeStopListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, formatDestination } = useBusText();
  const locationProblem = useLocationAccess()?.problem;
  const isApproximate = locationProblem === 'approximate';
  const { rows, areArrivalsLoading, nowMs } = homeStops;

  if (!position || rows.length === 0) {
    const titleWithoutPosition =
      locationProblem && !isApproximate ? t('home.findStop') : t('buses.locating.title');
    return (
      <RowGroup>
        <Row
          icon="search-outline"
          title={position ? t('buses.noStopsNearby.title') : titleWithoutPosition}
          subtitle={t('home.searchByName')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Buses' })}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup testID="home-stops">
      {rows.map(({ stop, forecast }) => {
        const bus = forecast?.buses[0];
        const walk = t('home.walk', { count: getWalkingMinutes(getDistanceM(position, stop)) });
        return (
          <Row
            key={stop.id}
            icon={bus ? undefined : 'bus-outline'}
            leading={bus && <RouteBadge name={bus.routeShortName} />}
            title={getName(stop)}
            subtitle={joinDetails(formatDestination(bus ?? stop), !isApproximate && walk)}
            trailing={
              <NextBusLabel
                forecast={forecast}
                isLoading={areArrivalsLoading}
                city={city}
                nowMs={nowMs}
              />
            }
            onPress={() => navigation.navigate('StopDetail', { cityId: city.id, stopId: stop.id })}
          />
        );
      })}
    </RowGroup>
  );
}
