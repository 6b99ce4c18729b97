import { Pressable, StyleSheet, View } from 'react-native';

import { Z_INDEX_BY_MARKER_KIND } from '@/services/device/map/overlayStyle';
import { TextMarkerView } from '@/services/device/map/TextMarkerView';
import type { ImageMarker, MapMarker } from '@/services/device/map/types';
import { applyOpacity, colors } from '@/theme/colors';

import type { Point } from './camera';

const FRAME_SIZE = 280;

interface FakeMarkerProps {
  marker: MapMarker;
  point: Point;
  onPress?: (id: string) => void;
}

/** Redraws assets/markers with views, because the web build loads only their 1x files. */
function ImageMarkerView({ kind }: { kind: ImageMarker['kind'] }) {
  return (
    <View style={kind === 'rider' ? styles.riderHalo : styles.touchMargin}>
      <View style={[styles.ring, styles[kind]]} />
    </View>
  );
}

export function FakeMarker({ marker, point, onPress }: FakeMarkerProps) {
  const { id, kind, accessibilityLabel } = marker;
  const position = {
    left: point.x - FRAME_SIZE / 2,
    top: point.y - FRAME_SIZE / 2,
    zIndex: Z_INDEX_BY_MARKER_KIND[kind],
  };
  const role = onPress ? 'button' : 'img';

  return (
    <View style={[styles.frame, position]}>
      <Pressable
        testID={`map-marker-${id}`}
        role={accessibilityLabel ? role : undefined}
        aria-label={accessibilityLabel}
        tabIndex={accessibilityLabel && onPress ? 0 : -1}
        onPress={() => onPress?.(id)}
      >
        {'text' in marker ? (
          <TextMarkerView marker={marker} />
        ) : (
          <ImageMarkerView kind={marker.kind} />
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  touchMargin: { padding: 6 },
  riderHalo: {
    padding: 14.5,
    borderRadius: 24,
    backgroundColor: applyOpacity(colors.map.rider, 0.15),
  },
  ring: { aspectRatio: 1, borderRadius: 24, borderWidth: 3, backgroundColor: colors.map.road },
  rider: { width: 19, borderColor: colors.map.road, backgroundColor: colors.map.rider },
  stop: { width: 16, borderColor: colors.brand[500] },
  selectedStop: { width: 25, borderWidth: 5, borderColor: colors.dark.base },
});
