import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAreas } from '@/hooks/useAreas';
import { useCurrentCity } from '@/hooks/useCurrentCity';
import type { Coordinates } from '@/lib/geo';
import type { AreaSummary } from '@/services/api/ratings';
import type { City } from '@/services/api/types';
import type { MapBounds } from '@/services/device/map/types';

import { createViewportSearch } from './areaSearch';
import { areOverlapping, findAreaAt, getCorners } from './bounds';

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
  const defaultCoordinates = position ? [position] : getCityCorners(city);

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
    fitCoordinates: camera.target ? getCorners(camera.target) : defaultCoordinates,
    fitKey: camera.key,
    setViewport,
    openArea: (area) => (area.level === 0 ? setChosenCell(area) : focusArea(area)),
    focusArea,
  };
}
