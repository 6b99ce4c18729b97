import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { WrapRow } from '@/components/ui/WrapRow';
import type { Route } from '@/services/api/transit';

import { OptionPicker } from './OptionPicker';

const MAX_CHIP_COUNT = 8;
const MAX_CHIP_LABEL_LENGTH = 8;

interface RoutePickerProps {
  routes: Route[];
  routeId: string;
  onChange: (routeId: string) => void;
}

export function RoutePicker({ routes, routeId, onChange }: RoutePickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('buses.schedule.route');
  const distinctShortNames = new Set(
    routes.map(({ shortName }) => shortName).filter((name) => name.length <= MAX_CHIP_LABEL_LENGTH),
  );

  if (routes.length > MAX_CHIP_COUNT || distinctShortNames.size < routes.length) {
    const options = routes.map(({ id, shortName, longName }) => ({
      value: id,
      label: shortName,
      description: longName && longName !== shortName ? longName : undefined,
    }));
    return (
      <OptionPicker
        label={label}
        icon="bus-outline"
        options={options}
        value={routeId}
        onChange={onChange}
      />
    );
  }
  return (
    <WrapRow role="radiogroup" aria-label={label}>
      {routes.map(({ id, shortName }) => (
        <Chip key={id} label={shortName} isSelected={id === routeId} onPress={() => onChange(id)} />
      ))}
    </WrapRow>
  );
}
