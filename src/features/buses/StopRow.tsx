import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { formatDistance } from '@/lib/format';
import { getDistanceM, type Coordinates } from '@/lib/geo';
import type { Stop } from '@/services/api/transit';

import type { UpcomingBus } from './arrivals';
import { joinDetails, useBusText } from './useBusText';

interface StopRowProps {
  stop: Stop;
  network: CityNetwork;
  position: Coordinates | null;
  nextBus?: UpcomingBus;
  trailing?: ReactNode;
}

export function StopRow({
  stop,
  network,
  position,
  nextBus,
  trailing,
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, formatDirection, formatRoutes } = useBusText();
  const direction = formatDirection(stop, network, nextBus);
  const distance = position && formatDistance(t, getDistanceM(position, stop));
  const details = joinDetails(distance, formatRoutes(stop, network));

  return (
    <Row
      icon="bus-outline"
      title={getName(stop)}
      subtitle={direction ? `${direction}\n${details}` : details}
      trailing={trailing}
      onPress={() =>
        navigation.navigate('StopDetail', { cityId: network.city.id, stopId: stop.id })
      }
    />
  );
}
