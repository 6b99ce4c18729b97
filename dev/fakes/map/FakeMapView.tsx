import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getFitBounds } from '@/services/device/map/fit';
import type { MapBounds, MapViewProps } from '@/services/device/map/types';
import { colors } from '@/theme/colors';

import { fitCamera, getVisibleBounds, projectCoordinates, type Camera, type Size } from './camera';
import { FakeMarker } from './FakeMarker';
import { PolygonTarget } from './PolygonTarget';
import { Shapes } from './Shapes';
import { Streets } from './Streets';
import { useCameraGestures } from './useCameraGestures';

/** Jest reports no layout, so the map needs a size before its first measurement. */
const INITIAL_SIZE: Size = { width: 390, height: 600 };
const DEFAULT_BOUNDS: MapBounds = { south: 0, west: 0, north: 0.01, east: 0.01 };
const CAMERA_IDLE_MS = 100;

/** Draws what `GoogleMapView` draws, in true scale, over made-up streets. */
export function FakeMapView(props: MapViewProps) {
  const { fitKey, padding = {}, isInteractive = true, markers = [], polygons = [] } = props;
  const [size, setSize] = useState(INITIAL_SIZE);
  const [userView, setUserView] = useState<{ camera: Camera; fitKey: typeof fitKey } | null>(null);

  const bounds = getFitBounds(props.fitCoordinates, props.minSpanM) ?? DEFAULT_BOUNDS;
  const camera =
    userView && userView.fitKey === fitKey ? userView.camera : fitCamera(bounds, size, padding);
  const gestureProps = useCameraGestures(camera, (moved) => setUserView({ camera: moved, fitKey }));

  const reportRegion = useEffectEvent(() => props.onRegionChange?.(getVisibleBounds(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), CAMERA_IDLE_MS);
    return () => clearTimeout(timer);
  }, [camera.origin.x, camera.origin.y, camera.scale, size]);

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      style={[styles.map, !isInteractive && styles.static]}
      // A screen that another one covers measures zero.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      {...gestureProps}
    >
      <Svg width="100%" height="100%" aria-hidden>
        <Streets camera={camera} size={size} />
        <Shapes {...props} camera={camera} />
      </Svg>
      {polygons.map((polygon) => (
        <PolygonTarget key={polygon.id} camera={camera} polygon={polygon} onPress={props.onPress} />
      ))}
      {markers.map((marker) => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          point={projectCoordinates(camera, marker.coordinates)}
          onPress={props.onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    userSelect: 'none',
    backgroundColor: colors.map.land,
  },
  static: { pointerEvents: 'none' },
});
