import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkScreen } from '@/features/buses/NetworkScreen';
import { RouteScheduleView } from '@/features/schedule/RouteScheduleView';
import type { ScreenProps } from '@/navigation/routes';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  return (
    <NetworkScreen cityId={route.params.cityId} title={t('buses.schedule.title')}>
      {(network) =>
        network.routes.length > 0 ? (
          <RouteScheduleView network={network} {...route.params} />
        ) : undefined
      }
    </NetworkScreen>
  );
}
