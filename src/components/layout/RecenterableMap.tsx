import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectionChip } from '@/components/layout/ConnectionChip';
import { MapArea } from '@/components/layout/MapArea';
import { MapCanvas } from '@/components/MapCanvas';
import { IconButton } from '@/components/ui/IconButton';
import type { MapViewProps } from '@/services/device/map/types';
import { radius, spacing } from '@/theme/metrics';

interface RecenterableMapProps extends Omit<MapViewProps, 'fitKey' | 'padding'> {
  recenterLabel: string;
  isUnderStatusHeader?: boolean;
  /** Set to false when the screen shows the ConnectionChip elsewhere. */
  hasConnectionChip?: boolean;
}

/** A MapArea with the connection chip and a button that undoes her panning and zooming. */
export function RecenterableMap({
  recenterLabel,
  isUnderStatusHeader,
  hasConnectionChip = true,
  ...mapProps
}: RecenterableMapProps): ReactElement {
  const [recenterCount, setRecenterCount] = useState(0);
  const [chipHeight, setChipHeight] = useState(0);
  const headerOverlap = isUnderStatusHeader ? radius.header : 0;
  const chipOverlap = chipHeight > 0 ? spacing.md + chipHeight : 0;

  return (
    <MapArea
      isUnderStatusHeader={isUnderStatusHeader}
      top={
        hasConnectionChip && (
          <View onLayout={({ nativeEvent }) => setChipHeight(nativeEvent.layout.height)}>
            <ConnectionChip />
          </View>
        )
      }
      controls={
        <IconButton
          isFloating
          icon="locate"
          label={recenterLabel}
          onPress={() => setRecenterCount(recenterCount + 1)}
        />
      }
    >
      <MapCanvas
        {...mapProps}
        fitKey={recenterCount}
        padding={{ top: headerOverlap + chipOverlap, bottom: radius.sheet }}
      />
    </MapArea>
  );
}
