import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionChip } from '@/components/layout/ConnectionChip';
import { MapArea } from '@/components/layout/MapArea';
import { MapCanvas } from '@/components/MapCanvas';
import { IconButton } from '@/components/ui/IconButton';
import type { MapViewProps } from '@/services/device/map/types';
import { radius } from '@/theme/metrics';

const MIN_SPAN_M = 900;

interface BusMapAreaProps extends Omit<MapViewProps, 'fitKey' | 'padding' | 'minSpanM'> {
  isUnderStatusHeader?: boolean;
}

/** A map with the connection chip and a button that undoes her panning and zooming. */
export function BusMapArea({ isUnderStatusHeader, ...mapProps }: BusMapAreaProps): ReactElement {
  const { t } = useTranslation();
  const [recenterCount, setRecenterCount] = useState(0);

  return (
    <MapArea
      isUnderStatusHeader={isUnderStatusHeader}
      top={<ConnectionChip />}
      controls={
        <IconButton
          isFloating
          icon="locate"
          label={t('buses.map.recenter')}
          onPress={() => setRecenterCount(recenterCount + 1)}
        />
      }
    >
      <MapCanvas
        {...mapProps}
        fitKey={recenterCount}
        minSpanM={MIN_SPAN_M}
        padding={{ top: isUnderStatusHeader ? radius.header : 0, bottom: radius.sheet }}
      />
    </MapArea>
  );
}
