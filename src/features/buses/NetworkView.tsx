import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { CityNetwork, CityNetworkQuery } from '@/hooks/useCityNetwork';
import { useLanguage } from '@/hooks/useLanguage';
import { getTranslatedName } from '@/lib/translatedNames';

interface NetworkViewProps {
  query: CityNetworkQuery;
  children: (network: CityNetwork) => ReactNode;
  isCompact?: boolean;
}

/** The states of the stop list, including a city whose timetable has not been imported. */
export function NetworkView({ query, children, isCompact }: NetworkViewProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const skeleton = <SkeletonRows rowCount={isCompact ? 1 : 5} />;
  return (
    <QueryView query={query} skeleton={skeleton} isCompact={isCompact}>
      {(network) =>
        network.stops.length > 0 ? (
          children(network)
        ) : (
          <EmptyState
            icon="bus-outline"
            title={t('buses.noTimetable.title', {
              city: getTranslatedName(network.city, language),
            })}
            message={t('buses.noTimetable.message')}
            isCompact={isCompact}
          />
        )
      }
    </QueryView>
  );
}
