import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useBusText } from '@/features/buses/useBusText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ScheduleDirection } from '@/services/api/transit';

import { OptionPicker } from './OptionPicker';

const MAX_SEGMENT_COUNT = 2;

interface DirectionPickerProps {
  directions: ScheduleDirection[];
  directionId: string;
  onChange: (directionId: string) => void;
}

export function DirectionPicker({
  directions,
  directionId,
  onChange,
}: DirectionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { getDestination } = useBusText();
  const hasLargeText = useHasLargeText();
  const props = {
    label: t('buses.schedule.direction'),
    options: directions.map((direction) => ({
      value: direction.id,
      label: t('buses.schedule.toDestination', { destination: getDestination(direction) }),
    })),
    value: directionId,
    onChange,
  };

  return directions.length > MAX_SEGMENT_COUNT || hasLargeText ? (
    <OptionPicker {...props} icon="swap-horizontal-outline" />
  ) : (
    <SegmentedControl {...props} />
  );
}
