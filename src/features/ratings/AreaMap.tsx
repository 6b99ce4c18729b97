import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCanvas } from '@/components/MapCanvas';
import type { Coordinates } from '@/lib/geo';
import type { AreaSummary } from '@/services/api/ratings';
import type { MapMarker, MapPolygon, MapViewProps } from '@/services/device/map/types';
import { applyOpacity, colors, foregroundColors } from '@/theme/colors';
import { radius } from '@/theme/metrics';

import { findAreaAt, getCorners } from './bounds';
import { getLabelPosition } from './labelPosition';
import { formatAverage, getRatingColors } from './ratingScale';

const FILL_OPACITY = 0.92;
/** Leaves a gap between neighboring areas. */
const INSET_RATIO = 0.02;

interface AreaMapProps extends Pick<MapViewProps, 'fitCoordinates' | 'fitKey' | 'onRegionChange'> {
  areas: AreaSummary[];
  selectedAreaId: string | undefined;
  position: Coordinates | null;
  onAreaPress: (area: AreaSummary) => void;
}

function createPolygon({ id, bounds, average }: AreaSummary, isSelected: boolean): MapPolygon {
  return {
    id,
    coordinates: getCorners(bounds, INSET_RATIO),
    fillColor: applyOpacity(getRatingColors(average).fill, FILL_OPACITY),
    strokeColor: isSelected ? colors.dark.base : undefined,
  };
}

function createLabel(
  { id, bounds, average }: AreaSummary,
  riderPosition: Coordinates | null,
): MapMarker {
  return {
    id,
    kind: 'label',
    coordinates: getLabelPosition(bounds, riderPosition),
    text: formatAverage(average),
    textColor: foregroundColors[getRatingColors(average).text],
  };
}

/** The areas are hidden from screen readers, which use NearbyAreaList. */
export function AreaMap({
  areas,
  selectedAreaId,
  position,
  onAreaPress,
  ...cameraProps
}: AreaMapProps): ReactElement {
  const { t } = useTranslation();
  const riderMarkers: MapMarker[] = position
    ? [{ id: 'rider', kind: 'rider', coordinates: position }]
    : [];

  function handlePress(id: string): void {
    // Her dot covers part of the cell that she is in.
    const area =
      id === 'rider' ? findAreaAt(areas, position) : areas.find((candidate) => candidate.id === id);
    if (area) onAreaPress(area);
  }

  return (
    <MapCanvas
      {...cameraProps}
      accessibilityLabel={t('ratings.map.label')}
      minSpanM={0}
      padding={{ bottom: radius.sheet }}
      polygons={areas.map((area) => createPolygon(area, area.id === selectedAreaId))}
      markers={[...areas.map((area) => createLabel(area, position)), ...riderMarkers]}
      onPress={handlePress}
    />
  );
}
