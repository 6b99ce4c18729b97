import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import type { Coordinates } from '@/lib/geo';

import { StopRow } from './StopRow';
import { buildSearchIndex, searchStops } from './stopSearch';

const MAX_RESULT_COUNT = 20;

interface SearchResultsProps {
  queryText: string;
  network: CityNetwork;
  position: Coordinates | null;
}

export function SearchResults({ queryText, network, position }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const index = useMemo(() => buildSearchIndex(network), [network]);
  const stops = useMemo(
    () => searchStops(index, queryText, position),
    [index, queryText, position],
  );
  useAnnouncement(t('buses.search.resultCount', { count: stops.length }));

  if (stops.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('buses.search.noResults')}
        message={t('buses.search.noResultsHint')}
      />
    );
  }
  return (
    <>
      <RowGroup testID="search-results">
        {stops.slice(0, MAX_RESULT_COUNT).map((stop) => (
          <StopRow key={stop.id} stop={stop} network={network} position={position} />
        ))}
      </RowGroup>
      {stops.length > MAX_RESULT_COUNT && (
        <Text variant="label" color="secondary" isCentered>
          {t('buses.search.truncated', { shown: MAX_RESULT_COUNT, total: stops.length })}
        </Text>
      )}
    </>
  );
}
