import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';

import { NearbyStopList } from './NearbyStopList';
import { NextBusList } from './NextBusList';
import { OfflineTimesNotice } from './OfflineTimesNotice';
import { SearchResults } from './SearchResults';
import { SectionHeading } from './SectionHeading';
import { useRecentStops } from './useRecentStops';

/** The search field, above either its results or her recent and nearby stops. */
export function StopDirectory({ network }: { network: CityNetwork }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = useCurrentPosition();
  const recentStops = useRecentStops(network);
  const [typedText, setTypedText] = useState('');
  const queryText = useDeferredValue(typedText.trim());

  return (
    <>
      <SearchField label={t('buses.search.label')} value={typedText} onChange={setTypedText} />
      {queryText ? (
        <SearchResults queryText={queryText} network={network} position={position} />
      ) : (
        <>
          <OfflineTimesNotice />
          <RowGroup>
            <Row
              icon="calendar-outline"
              title={t('buses.schedules')}
              onPress={() => navigation.navigate('Schedule', { cityId: network.city.id })}
            />
          </RowGroup>
          {recentStops.length > 0 && (
            <>
              <SectionHeading title={t('buses.recentStops')} />
              <NextBusList
                testID="recent-stops"
                stops={recentStops}
                network={network}
                position={position}
              />
            </>
          )}
          <SectionHeading title={t('buses.nearbyStops')} />
          <NearbyStopList network={network} position={position} />
        </>
      )}
    </>
  );
}
