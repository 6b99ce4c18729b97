import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@/components/MapCanvas';
import type { Coordinates } from '@/lib/geo';
import { applyOpacity, colors } from '@/theme/colors';
import { borderWidth, radius, size } from '@/theme/metrics';

import { getCorners } from './bounds';
import { getCellBounds } from './cellBounds';

const FILL_OPACITY = 0.14;

/** Her position, and the outline of the cell that she is about to rate. */
export function CellPreview({ position }: { position: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const corners = getCorners(getCellBounds(position));

  return (
    <View style={styles.frame}>
      <MapCanvas
        accessibilityLabel={t('ratings.form.mapLabel')}
        isInteractive={false}
        fitCoordinates={corners}
        minSpanM={0}
        markers={[{ id: 'rider', kind: 'rider', coordinates: position }]}
        polygons={[
          {
            id: 'cell',
            coordinates: corners,
            fillColor: applyOpacity(colors.brand[500], FILL_OPACITY),
            strokeColor: colors.brand[500],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: size.mapPreview,
    overflow: 'hidden',
    borderWidth: borderWidth.hairline,
    borderColor: colors.surface.border,
    borderRadius: radius.card,
  },
});
