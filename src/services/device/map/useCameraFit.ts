import { useEffect, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';

import { FIT_MARGIN, getVerticalFitMargin } from './fit';
import type { MapBounds } from './types';

/** Moves the camera when the values of `bounds` or `visibleHeight` change. Null leaves it alone. */
export function useCameraFit(
  mapRef: RefObject<MapView | null>,
  bounds: MapBounds | null,
  visibleHeight: number,
  isMotionReduced: boolean,
): void {
  const appliedFitRef = useRef<string | null>(null);

  useEffect(() => {
    const previousFit = appliedFitRef.current;
    appliedFitRef.current = bounds && JSON.stringify({ bounds, visibleHeight });
    if (bounds === null || appliedFitRef.current === previousFit) return;

    const corners = [
      { latitude: bounds.south, longitude: bounds.west },
      { latitude: bounds.north, longitude: bounds.east },
    ];
    const vertical = getVerticalFitMargin(visibleHeight);
    const { horizontal } = FIT_MARGIN;
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: { top: vertical, bottom: vertical, left: horizontal, right: horizontal },
      animated: previousFit !== null && !isMotionReduced,
    });
  }, [mapRef, bounds, visibleHeight, isMotionReduced]);
}
