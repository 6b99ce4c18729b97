import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing } from '@/theme/metrics';

interface SheetBodyProps extends PropsWithChildren {
  /** The main actions. Pinned below the content, except with large text. */
  footer?: ReactNode;
}

/** The scrolling content of a Sheet. */
export function SheetBody({ footer, children }: SheetBodyProps): ReactElement {
  const isFooterPinned = !useHasLargeText() && Boolean(footer);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.section, !isFooterPinned && styles.lastSection]}
      >
        {children}
        {!isFooterPinned && footer}
      </ScrollView>
      {isFooterPinned && <View style={[styles.section, styles.footer]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  lastSection: { paddingBottom: spacing.gutter },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.gutter },
});
