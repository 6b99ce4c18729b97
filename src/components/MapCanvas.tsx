import { createContext, createElement, useContext } from 'react';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { MapViewComponent, MapViewProps } from '@/services/device/map/types';

const MapViewContext = createContext<MapViewComponent | null>(null);

export const MapViewProvider = MapViewContext.Provider;

/** Renders the map implementation that App received. It fills its parent. */
export function MapCanvas(props: MapViewProps) {
  const MapView = useContext(MapViewContext);
  const isMotionReduced = useReducedMotion();
  if (MapView === null) {
    throw new Error('MapCanvas must be rendered inside MapViewProvider');
  }
  return createElement(MapView, { ...props, isMotionReduced });
}
