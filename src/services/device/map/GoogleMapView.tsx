import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { FIT_MARGIN, getFitBounds } from './fit';
import { toBounds, toLatLng, toRegion } from './googleGeometry';
import { GoogleMarker } from './GoogleMarker';
import {
  CIRCLE_STROKE_WIDTH,
  getCircleColors,
  POLYGON_STROKE_WIDTH,
  POLYLINE_WIDTH,
} from './overlayStyle';
import { QUIET_MAP_STYLE } from './quietMapStyle';
import type { MapViewProps } from './types';
import { useCameraFit } from './useCameraFit';

export function GoogleMapView({
  accessibilityLabel,
  fitCoordinates,
  fitKey = 0,
  minSpanM,
  padding: { top = 0, bottom = 0 } = {},
  isInteractive = true,
  isMotionReduced = false,
  markers = [],
  polylines = [],
  circles = [],
  polygons = [],
  onRegionChange,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [fitKeyAtGesture, setFitKeyAtGesture] = useState<MapViewProps['fitKey']>();

  const bounds = getFitBounds(fitCoordinates, minSpanM);
  const visibleHeight = height - top - bottom;
  // Android throws when it fits bounds into a map that has no visible area.
  const canFit = isReady && visibleHeight > FIT_MARGIN.vertical;
  const followedBounds = canFit && fitKeyAtGesture !== fitKey ? bounds : null;
  useCameraFit(mapRef, followedBounds, visibleHeight, isMotionReduced);

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        customMapStyle={QUIET_MAP_STYLE}
        userInterfaceStyle="light"
        initialRegion={bounds ? toRegion(bounds) : undefined}
        // Android throws when it receives a padding before the map is ready.
        mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
        paddingAdjustmentBehavior="never"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsIndoors={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && setFitKeyAtGesture(fitKey)}
        onRegionChangeComplete={(region) => onRegionChange?.(toBounds(region))}
      >
        {polygons.map(({ id, coordinates, fillColor, strokeColor }) => (
          <Polygon
            key={id}
            coordinates={coordinates.map(toLatLng)}
            fillColor={fillColor}
            strokeColor={strokeColor ?? 'transparent'}
            strokeWidth={POLYGON_STROKE_WIDTH}
            tappable={onPress !== undefined}
            onPress={() => onPress?.(id)}
          />
        ))}
        {circles.map(({ id, center, radiusM, color }) => (
          <Circle
            key={id}
            center={toLatLng(center)}
            radius={radiusM}
            strokeWidth={CIRCLE_STROKE_WIDTH}
            {...getCircleColors(color)}
          />
        ))}
        {polylines.map(({ id, coordinates, color }) => (
          <Polyline
            key={id}
            coordinates={coordinates.map(toLatLng)}
            strokeColor={color}
            strokeWidth={POLYLINE_WIDTH}
          />
        ))}
        {markers.map((marker) => (
          // Android reads a marker's zIndex only when it is created, so a new kind is a new marker.
          <GoogleMarker key={`${marker.kind}:${marker.id}`} marker={marker} onPress={onPress} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
