import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionChip } from '@/components/layout/ConnectionChip';
import { MapArea } from '@/components/layout/MapArea';
import { MapPanel } from '@/components/layout/MapPanel';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useIsHeightLimited } from '@/components/layout/useIsHeightLimited';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { WrapRow } from '@/components/ui/WrapRow';
import { AreaMap } from '@/features/ratings/AreaMap';
import { AreaPanelContent } from '@/features/ratings/AreaPanelContent';
import { getCenter } from '@/features/ratings/bounds';
import { NearbyAreaList } from '@/features/ratings/NearbyAreaList';
import { RatingLegend } from '@/features/ratings/RatingLegend';
import { useAreaMap } from '@/features/ratings/useAreaMap';
import { useCurrentPosition } from '@/hooks/useCurrentPosition';
import { useQueuedWrites } from '@/hooks/useQueuedWrites';
import type { AreaSummary } from '@/services/api/ratings';

export function SafetyRatingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = useCurrentPosition();
  const map = useAreaMap(position);
  const queuedCount = useQueuedWrites('submitRating').length;
  const [isListOpen, setIsListOpen] = useState(false);
  // On a short map the legend would cover the areas, so it takes the subtitle's room.
  const isLegendFloating = !useIsHeightLimited();
  const listOrigin = position ?? (map.viewport && getCenter(map.viewport));

  function openRateLocation(): void {
    // She comes back to the area that she rated.
    map.focusArea(null);
    navigation.navigate('RateLocation');
  }

  function selectListedArea(area: AreaSummary): void {
    setIsListOpen(false);
    map.focusArea(area);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('ratings.title')}
          subtitle={isLegendFloating ? t('ratings.subtitle') : undefined}
        />
      }
    >
      {!isLegendFloating && <RatingLegend isFloating={false} />}
      <MapArea
        top={
          <>
            {isLegendFloating && <RatingLegend isFloating />}
            {map.query.data && queuedCount === 0 && <ConnectionChip />}
          </>
        }
        controls={
          <WrapRow>
            <IconButton
              isFloating
              icon="list"
              label={t('ratings.list.title')}
              onPress={() => setIsListOpen(true)}
            />
            {position && (
              <IconButton
                isFloating
                icon="locate"
                label={t('ratings.map.recenter')}
                onPress={() => map.focusArea(null)}
              />
            )}
          </WrapRow>
        }
      >
        <AreaMap
          areas={map.visibleAreas}
          selectedAreaId={map.selectedArea?.id}
          position={position}
          fitCoordinates={map.fitCoordinates}
          fitKey={map.fitKey}
          onRegionChange={map.setViewport}
          onAreaPress={map.openArea}
        />
      </MapArea>
      <MapPanel
        footer={
          <Button icon="star-outline" label={t('ratings.rateHere')} onPress={openRateLocation} />
        }
      >
        {queuedCount > 0 && (
          <Notice icon="time-outline" message={t('ratings.waiting', { count: queuedCount })} />
        )}
        <AreaPanelContent
          query={map.query}
          visibleAreas={map.visibleAreas}
          selectedArea={map.selectedArea}
        />
      </MapPanel>
      <Sheet
        isVisible={isListOpen}
        title={t('ratings.list.title')}
        onClose={() => setIsListOpen(false)}
      >
        {listOrigin && (
          <NearbyAreaList
            origin={listOrigin}
            isRiderAtOrigin={position !== null}
            onAreaPress={selectListedArea}
          />
        )}
      </Sheet>
    </Screen>
  );
}
