import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useOwnCheckIn } from '@/hooks/useOwnCheckIn';

interface WatchTripButtonProps {
  cityId: string;
  stopId: string;
  hasBuses: boolean;
}

/** She has one trip at a time, so during one this leads to it on Home. */
export function WatchTripButton({ cityId, stopId, hasBuses }: WatchTripButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useOwnCheckIn() ? (
    <Button
      label={t('trips.seeTrip')}
      variant="tinted"
      onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
    />
  ) : (
    <Button
      label={t('trips.watchTrip')}
      isDisabled={!hasBuses}
      onPress={() => navigation.navigate('StartTrip', { cityId, stopId })}
    />
  );
}
