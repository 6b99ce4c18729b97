import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { isLive } from '@/features/buses/arrivals';
import { RouteBadge } from '@/features/buses/RouteBadge';
import { joinDetails, useBusText } from '@/features/buses/useBusText';
import type { City } from '@/services/api/types';

import type { BoardableBus, BusOption } from './tripOptions';

interface BusChoicesProps {
  options: BusOption[];
  pickedBus: BoardableBus;
  city: City;
  nowMs: number;
  onChange: (bus: BoardableBus) => void;
}

export function BusChoices({
  options,
  pickedBus,
  city,
  nowMs,
  onChange,
}: BusChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatEta, getDestination } = useBusText();

  function formatArrival(bus: BoardableBus): string {
    const source = isLive(bus) ? t('buses.eta.live') : t('buses.eta.scheduled');
    return joinDetails(formatEta(bus, nowMs, city), source);
  }

  return (
    <RowGroup role="radiogroup" aria-label={t('trips.start.bus')}>
      {options.map(({ bus, hasLeft }) => (
        <ChoiceRow
          key={bus.key}
          leading={<RouteBadge name={bus.routeShortName} />}
          title={getDestination(bus)}
          subtitle={hasLeft ? t('trips.start.busLeft') : formatArrival(bus)}
          isSelected={bus.key === pickedBus.key}
          onPress={() => onChange(bus)}
        />
      ))}
    </RowGroup>
  );
}
