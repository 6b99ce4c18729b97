import type { ComponentType } from 'react';

import type { Coordinates } from '@/lib/geo';

interface MarkerBase {
  id: string;
  coordinates: Coordinates;
  /** A marker without a label is decorative and hidden from screen readers. */
  accessibilityLabel?: string;
}

/** A marker with a fixed look: the rider's dot, a stop's ring or the selected stop's ring. */
export interface ImageMarker extends MarkerBase {
  kind: 'rider' | 'stop' | 'selectedStop';
}

/** A bus pill ("P1 · 6 min"), a contact's disc with her initial, or bare text ("3.7"). */
export interface TextMarker extends MarkerBase {
  kind: 'bus' | 'contact' | 'label';
  text: string;
  textColor: string;
  /** Fill of the pill or the disc. A label has none. */
  backgroundColor?: string;
}

export type MapMarker = ImageMarker | TextMarker;

export interface MapPolyline {
  id: string;
  coordinates: Coordinates[];
  color: string;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  /** An opaque `#RRGGBB` color. The map draws it translucent. */
  color: string;
}

export interface MapPolygon {
  id: string;
  coordinates: Coordinates[];
  /** `#RRGGBB` or `#RRGGBBAA`. */
  fillColor: string;
  strokeColor?: string;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Heights, in points, of what covers the map's edges, such as a header or a sheet. */
export interface MapPadding {
  top?: number;
  bottom?: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /**
   * The camera keeps these in view, clear of `padding`, until the user pans or zooms.
   * Compared by value, so the array needs no memoization.
   */
  fitCoordinates: Coordinates[];
  /** A change returns the camera to `fitCoordinates` after the user has moved it. */
  fitKey?: string | number;
  /** The smallest width and height of the fitted area. Defaults to 400. */
  minSpanM?: number;
  padding?: MapPadding;
  /** False makes the map a static picture that passes touches on. Defaults to true. */
  isInteractive?: boolean;
  /** Makes the camera jump instead of glide. `MapCanvas` sets it from the phone's setting. */
  isMotionReduced?: boolean;
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  circles?: MapCircle[];
  polygons?: MapPolygon[];
  /** Receives the visible bounds whenever the camera comes to rest, also after the first fit. */
  onRegionChange?: (bounds: MapBounds) => void;
  /** Receives the id of the pressed marker or polygon. */
  onPress?: (id: string) => void;
}

/** A map implementation. It fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
