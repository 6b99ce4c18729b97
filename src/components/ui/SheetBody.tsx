import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFooterPlacement } from '@/components/layout/useFooterPlacement';
import { spacing } from '@/theme/metrics';

interface SheetBodyProps extends PropsWithChildren {
  /** The main actions. Pinned below the content, unless large text leaves no room. */
  footer?: ReactNode;
}

/** The scrolling content of a Sheet. */
export function SheetBody({ footer, children }: SheetBodyProps): ReactElement {
  const { isPinned, measureFooter, scrollViewRef } = useFooterPlacement();
  const footerView = footer ? (
    <View onLayout={measureFooter} style={[styles.section, styles.footer]}>
      {footer}
    </View>
  ) : null;

  return (
    <>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View style={[styles.section, !footer && styles.lastSection]}>{children}</View>
        {!isPinned && footerView}
      </ScrollView>
      {isPinned && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  lastSection: { paddingBottom: spacing.gutter },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.gutter },
});
