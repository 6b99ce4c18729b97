import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useBusText } from '@/features/buses/useBusText';
import { formatCityTime } from '@/lib/cityTime';
import type { TripStop } from '@/services/api/transit';
import type { City } from '@/services/api/types';

interface DestinationChoicesProps {
  stops: TripStop[];
  destination: TripStop | undefined;
  city: City;
  onChange: (stop: TripStop | null) => void;
}

/** The stops ahead. Once she picks one the list folds, which brings her contacts into view. */
export function DestinationChoices({
  stops,
  destination,
  city,
  onChange,
}: DestinationChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useBusText();
  const formatExpectedTime = ({ expectedEpoch }: TripStop): string =>
    formatCityTime(expectedEpoch * 1000, city);

  if (stops.length === 0) return <Notice message={t('errors.trip_unavailable')} />;
  if (destination) {
    return (
      <RowGroup>
        <Row
          icon="flag-outline"
          title={getName(destination)}
          subtitle={t('trips.expectedAt', { time: formatExpectedTime(destination) })}
          value={t('trips.start.change')}
          onPress={() => onChange(null)}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup role="radiogroup" aria-label={t('trips.start.destination')}>
      {stops.map((stop) => (
        <ChoiceRow
          key={stop.stopSequence}
          title={getName(stop)}
          value={formatExpectedTime(stop)}
          isSelected={false}
          onPress={() => onChange(stop)}
        />
      ))}
    </RowGroup>
  );
}
