import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { colors } from '@/theme/colors';
import { radius, shadow, spacing } from '@/theme/metrics';

interface MapPanelProps extends PropsWithChildren {
  /** The main actions, which stay visible while the children scroll. */
  footer?: ReactNode;
}

export function MapPanel({ footer, children }: MapPanelProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.lg }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    maxHeight: '75%',
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface.card,
    boxShadow: shadow.panel,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
