import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { borderWidth, radius, spacing } from '@/theme/metrics';

// Three columns stop fitting a regular phone above this font scale.
const MAX_FONT_SCALE = 1.3;

interface StatStripProps {
  stats: readonly { label: string; value: string }[];
}

export function StatStrip({ stats }: StatStripProps): ReactElement {
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divider]}>
          <Text variant="caption" color="inverseSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
          <Text weight="medium" color="inverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.dark.raised,
  },
  stat: { flexGrow: 1, flexShrink: 1, paddingStart: spacing.md, paddingEnd: spacing.xs },
  divider: { borderStartWidth: borderWidth.hairline, borderStartColor: colors.dark.border },
});
