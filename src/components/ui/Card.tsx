import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/theme/colors';
import { borderWidth, radius, spacing } from '@/theme/metrics';

interface CardProps extends ViewProps {
  /** `rows` leaves vertical padding to the rows inside; `none` suits a map preview. */
  padding?: 'all' | 'rows' | 'none';
}

export function Card({ padding = 'all', style, ...props }: CardProps): ReactElement {
  return <View {...props} style={[styles.card, styles[padding], style]} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: borderWidth.hairline,
    borderColor: colors.surface.border,
    backgroundColor: colors.surface.card,
  },
  all: { gap: spacing.md, padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg },
  none: { overflow: 'hidden' },
});
