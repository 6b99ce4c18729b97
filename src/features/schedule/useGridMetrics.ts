import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

/** Holds "12:50 pm" at the default font scale. */
const MIN_CELL_WIDTH = 76;
const MAX_COLUMN_COUNT = 4;

/** The shape of a grid of departure times inside a card, at her screen width and font scale. */
export function useGridMetrics(): { columnCount: number; rowHeight: number } {
  const { width, fontScale } = useWindowDimensions();
  const { lineHeight, maxScale } = textVariants.label;
  const scale = Math.min(fontScale, maxScale);
  const gridWidth = width - 2 * (spacing.gutter + spacing.md);
  const fittingCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * scale));
  return {
    columnCount: Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT)),
    rowHeight: Math.ceil(lineHeight * scale) + spacing.lg,
  };
}
