import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCityNetwork, type CityNetwork } from '@/hooks/useCityNetwork';

import { NetworkView } from './NetworkView';

interface NetworkScreenProps {
  /** From the route's params: ids are unique only within a city, and she may move to another. */
  cityId: string;
  /** The title of the loading, error and not-found states. */
  title: string;
  /** Returns the whole screen, or nothing when its stop or route has left the timetable. */
  children: (network: CityNetwork) => ReactElement | undefined;
}

/** A screen about one stop or route, which has nothing to show without the stop list. */
export function NetworkScreen({ cityId, title, children }: NetworkScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useCityNetwork(cityId);
  const content = query.data && children(query.data);
  if (content) return content;

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <NetworkView query={query}>
        {() => (
          <EmptyState
            icon="bus-outline"
            title={t('buses.notFound.title')}
            message={t('buses.notFound.message')}
          />
        )}
      </NetworkView>
    </Screen>
  );
}
