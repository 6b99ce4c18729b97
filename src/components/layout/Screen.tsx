import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFooterPlacement } from '@/components/layout/useFooterPlacement';
import { useBottomInset } from '@/hooks/useBottomInset';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const SCROLL_THROTTLE_MS = 100;

interface ScreenProps extends PropsWithChildren {
  /** Pinned above the content: a ScreenHeader or a StatusHeader. */
  header?: ReactNode;
  /** A tall StatusHeader that scrolls with the content, so that small phones keep room for it. */
  hero?: ReactNode;
  /** The main actions. Pinned below the content, unless large text leaves no room. */
  footer?: ReactNode;
  /** With false, the children fill the screen unpadded: a MapArea and a MapPanel, or a FlatList. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  hero,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);
  const bottomInset = useBottomInset();
  const { isPinned, measureFooter, scrollViewRef } = useFooterPlacement();
  const isFooterScrolled = isScrollable && !isPinned;
  const footerView = footer ? (
    <View
      onLayout={measureFooter}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}
    >
      {footer}
    </View>
  ) : null;

  // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={({ nativeEvent }) =>
            setIsHeroScrolled(Boolean(hero) && nativeEvent.contentOffset.y > 0)
          }
          contentContainerStyle={styles.scrolled}
        >
          {hero}
          <View
            style={[
              styles.content,
              Boolean(hero) && styles.contentBelowHero,
              !footer && { paddingBottom: bottomInset + spacing.gutter },
            ]}
          >
            {children}
          </View>
          {isFooterScrolled && footerView}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {!isFooterScrolled && footerView}
      {isHeroScrolled && <View style={[styles.statusBarBackdrop, { height: topInset }]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface.page },
  scrolled: { flexGrow: 1 },
  // Keeps the light status bar readable once the dark hero has scrolled away.
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    backgroundColor: colors.dark.base,
  },
  fixed: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  contentBelowHero: { paddingTop: spacing.gutter },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
