import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAreas } from '@/hooks/useAreas';
import { useCurrentCity } from '@/hooks/useCurrentCity';
import type { Coordinates } from '@/lib/geo';
import type { AreaSummary } from '@/services/api/ratings';
import type { City } from '@/services/api/types';
import type { MapBounds } from '@/services/device/map/types';

import { createViewportSearch } from './areaSearch';
import { areOverlapping, findAreaAt, getCenter, getCorners } from './bounds';

/** About 360 m in Pakistan, which puts seven cells across a phone. */
const HALF_VIEW_WIDTH_DEG = 0.0036;

interface AreaMapState {
  query: UseQueryResult<AreaSummary[]>;
  viewport: MapBounds | null;
  visibleAreas: AreaSummary[];
  /** The cell that she chose, or else the one that she is in. */
  selectedArea: AreaSummary | undefined;
  fitCoordinates: Coordinates[];
  fitKey: number;
  setViewport(viewport: MapBounds): void;
  /** Selects a cell, or zooms into an area of several cells. */
  openArea(area: AreaSummary): void;
  /** Selects a cell and moves the camera to it. With null, both return to her position. */
  focusArea(area: AreaSummary | null): void;
}

function getCityCorners(city: City | undefined): Coordinates[] {
  if (!city?.bounds) return [];
  const { minLat, minLng, maxLat, maxLng } = city.bounds;
  return getCorners({ south: minLat, west: minLng, north: maxLat, east: maxLng });
}

/** Fitting a width alone keeps the zoom the same however much height the panel leaves. */
function getViewEdges({ lat, lng }: Coordinates): Coordinates[] {
  return [
    { lat, lng: lng - HALF_VIEW_WIDTH_DEG },
    { lat, lng: lng + HALF_VIEW_WIDTH_DEG },
  ];
}

/** The camera, the areas in view and the selection of the Safety Ratings map. */
export function useAreaMap(position: Coordinates | null): AreaMapState {
  const city = useCurrentCity();
  const [viewport, setViewport] = useState<MapBounds | null>(null);
  const [camera, setCamera] = useState<{ target?: MapBounds; key: number }>({ key: 0 });
  const [chosenCell, setChosenCell] = useState<AreaSummary | null>(null);
  const query = useAreas(viewport && createViewportSearch(viewport));

  const areas = query.data ?? [];
  const visibleAreas = areas.filter((area) => viewport && areOverlapping(area.bounds, viewport));
  const visibleCells = visibleAreas.filter((area) => area.level === 0);
  const defaultCoordinates = position ? getViewEdges(position) : getCityCorners(city);

  function focusArea(area: AreaSummary | null): void {
    setChosenCell(area?.level === 0 ? area : null);
    setCamera(({ key }) => ({ target: area?.bounds, key: key + 1 }));
  }

  return {
    query,
    viewport,
    visibleAreas,
    selectedArea: chosenCell
      ? (areas.find((area) => area.id === chosenCell.id) ?? chosenCell)
      : findAreaAt(visibleCells, position),
    fitCoordinates: camera.target
      ? [...getCorners(camera.target), ...getViewEdges(getCenter(camera.target))]
      : defaultCoordinates,
    fitKey: camera.key,
    setViewport,
    openArea: (area) => (area.level === 0 ? setChosenCell(area) : focusArea(area)),
    focusArea,
  };
}
