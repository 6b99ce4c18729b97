import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NetworkView } from '@/features/buses/NetworkView';
import { StopDirectory } from '@/features/buses/StopDirectory';
import { useCityName } from '@/hooks/useCityName';
import { useCityNetwork } from '@/hooks/useCityNetwork';
import { useCurrentCity } from '@/hooks/useCurrentCity';

export function BusesScreen(): ReactElement {
  const { t } = useTranslation();
  const cityName = useCityName(useCurrentCity()?.id);
  const query = useCityNetwork();
  const subtitle = cityName && t('buses.subtitle', { city: cityName });

  return (
    <Screen header={<ScreenHeader title={t('buses.title')} subtitle={subtitle} />}>
      <NetworkView query={query}>{(network) => <StopDirectory network={network} />}</NetworkView>
    </Screen>
  );
}
