import { useState, type ReactElement } from 'react';

import { ConnectionChip } from '@/components/layout/ConnectionChip';
import { MapArea } from '@/components/layout/MapArea';
import { MapCanvas } from '@/components/MapCanvas';
import { IconButton } from '@/components/ui/IconButton';
import type { MapViewProps } from '@/services/device/map/types';
import { radius } from '@/theme/metrics';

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

  return (
    <MapArea
      isUnderStatusHeader={isUnderStatusHeader}
      top={hasConnectionChip && <ConnectionChip />}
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
        padding={{ top: isUnderStatusHeader ? radius.header : 0, bottom: radius.sheet }}
      />
    </MapArea>
  );
}
