import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/metrics';

interface MapAreaProps extends PropsWithChildren {
  /** Centered over the top of the map: a ConnectionChip or a legend. */
  top?: ReactNode;
  /** In the bottom end corner: floating IconButtons. */
  controls?: ReactNode;
  /** Extends the map under the rounded corners of a StatusHeader. */
  isUnderStatusHeader?: boolean;
}

/** Fills the space above a MapPanel with a map, which reaches under the panel's rounded corners. */
export function MapArea({
  top,
  controls,
  isUnderStatusHeader = false,
  children,
}: MapAreaProps): ReactElement {
  return (
    <View style={styles.area}>
      <View style={[styles.map, isUnderStatusHeader && styles.mapUnderHeader]}>{children}</View>
      <View style={styles.top}>{top}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for one marker below whatever is on top.
  area: { flexGrow: 1, paddingBottom: size.touchTarget },
  map: {
    position: 'absolute',
    top: 0,
    bottom: -radius.sheet,
    start: 0,
    end: 0,
    backgroundColor: colors.map.land,
  },
  mapUnderHeader: { top: -radius.header },
  top: { alignItems: 'center', gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  controls: {
    position: 'absolute',
    bottom: spacing.lg,
    end: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
