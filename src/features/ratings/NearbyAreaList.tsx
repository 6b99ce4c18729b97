import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAreas } from '@/hooks/useAreas';
import { getDistanceM, type Coordinates } from '@/lib/geo';
import type { AreaSummary } from '@/services/api/ratings';

import { createPointSearch } from './areaSearch';
import { describeAverage, formatAreaName, formatRelativePosition } from './areaText';
import { AverageTile } from './AverageTile';
import { getCenter } from './bounds';

const MAX_AREA_COUNT = 15;

interface NearbyAreaListProps {
  origin: Coordinates;
  /** False when `origin` is only the center of the map, which makes distances meaningless. */
  isRiderAtOrigin: boolean;
  onAreaPress: (area: AreaSummary) => void;
}

function listNearestAreas(areas: AreaSummary[], origin: Coordinates): AreaSummary[] {
  const getAreaDistanceM = (area: AreaSummary) => getDistanceM(origin, getCenter(area.bounds));
  return [...areas]
    .sort((first, second) => getAreaDistanceM(first) - getAreaDistanceM(second))
    .slice(0, MAX_AREA_COUNT);
}

export function NearbyAreaList({
  origin,
  isRiderAtOrigin,
  onAreaPress,
}: NearbyAreaListProps): ReactElement {
  const { t, i18n } = useTranslation();
  const query = useAreas(createPointSearch(origin));

  function renderRow(area: AreaSummary): ReactElement {
    const name = formatAreaName(t, i18n.language, area);
    const countText =
      area.average === null
        ? t('ratings.area.notEnough')
        : t('ratings.area.count', { count: area.count });
    const details = isRiderAtOrigin
      ? [formatRelativePosition(t, origin, area), countText]
      : [countText];
    const spokenAverage = area.average === null ? [] : [describeAverage(t, area.average)];
    return (
      <Row
        key={area.id}
        leading={<AverageTile average={area.average} />}
        title={name}
        subtitle={details.join(' · ')}
        accessibilityLabel={[...spokenAverage, name, ...details].join('. ')}
        onPress={() => onAreaPress(area)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="shield-outline"
      title={t('ratings.hints.empty.title')}
      message={t('ratings.hints.empty.message')}
    />
  );
  return (
    <QueryView query={query} empty={emptyState}>
      {(areas) => <RowGroup>{listNearestAreas(areas, origin).map(renderRow)}</RowGroup>}
    </QueryView>
  );
}
