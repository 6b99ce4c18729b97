import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import riderImage from '../../../../assets/markers/rider.png';
import selectedStopImage from '../../../../assets/markers/selected-stop.png';
import stopImage from '../../../../assets/markers/stop.png';
import { toLatLng } from './googleGeometry';
import { Z_INDEX_BY_MARKER_KIND } from './overlayStyle';
import { TextMarkerView } from './TextMarkerView';
import type { MapMarker, TextMarker } from './types';

const IMAGE_BY_KIND = { rider: riderImage, stop: stopImage, selectedStop: selectedStopImage };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_MS = 500;

/**
 * Google Maps draws a marker's view into a bitmap, on every frame while `tracksViewChanges` is
 * true. Tracking therefore runs only briefly after each change of the content.
 */
function GoogleTextMarker({ marker, ...markerProps }: MapMarkerProps & { marker: TextMarker }) {
  const contentKey = [marker.kind, marker.text, marker.textColor, marker.backgroundColor].join();
  const [drawnContentKey, setDrawnContentKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContentKey(contentKey), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker {...markerProps} tracksViewChanges={drawnContentKey !== contentKey}>
      <TextMarkerView marker={marker} />
    </Marker>
  );
}

interface GoogleMarkerProps {
  marker: MapMarker;
  onPress?: (id: string) => void;
}

export function GoogleMarker({ marker, onPress }: GoogleMarkerProps) {
  const markerProps: MapMarkerProps = {
    identifier: marker.id,
    coordinate: toLatLng(marker.coordinates),
    anchor: CENTER_ANCHOR,
    zIndex: Z_INDEX_BY_MARKER_KIND[marker.kind],
    accessibilityLabel: marker.accessibilityLabel,
    onPress: () => onPress?.(marker.id),
  };

  if ('text' in marker) return <GoogleTextMarker {...markerProps} marker={marker} />;

  const source = IMAGE_BY_KIND[marker.kind];
  // Android's marker has no `icon` prop. On iOS, `image` is a view that shows only while tracked.
  const imageProps = Platform.OS === 'ios' ? { icon: source } : { image: source };
  return <Marker {...markerProps} {...imageProps} tracksViewChanges={false} />;
}
