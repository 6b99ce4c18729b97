import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = spacing.md }: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.control, backgroundColor: colors.surface.field },
});
