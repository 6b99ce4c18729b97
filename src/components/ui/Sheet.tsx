import { useIsFocused, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTitleVariant } from '@/components/layout/useTitleVariant';
import { DirectionView } from '@/components/ui/DirectionView';
import { IconButton } from '@/components/ui/IconButton';
import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useSession } from '@/hooks/useSession';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** With false, the children render their own SheetBody, which can pin a footer. */
  isScrollable?: boolean;
}

/**
 * A modal bottom sheet. It hides while another screen, such as an incoming alert, is on top.
 * iOS cannot present one modal while another is closing: swap the content of one Sheet instead.
 */
export function Sheet({
  isVisible,
  title,
  onClose,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const titleVariant = useTitleVariant();
  const hasLargeText = useHasLargeText();
  const { status } = useSession();
  const route = useRoute();
  // The sheet covers the screen's own Alert control, which must stay one tap away.
  const hasAlertButton = status === 'signedIn' && route.name !== 'AlertActive';

  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-modal
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={[styles.dismissArea, { minHeight: insets.top + spacing.xxl }]}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <View style={[styles.header, hasLargeText && styles.wrappingHeader]}>
              <Text
                role="heading"
                variant={titleVariant}
                style={[styles.title, hasLargeText ? styles.wrappingTitle : styles.inlineTitle]}
              >
                {title}
              </Text>
              <View style={styles.controls}>
                {hasAlertButton && <HeaderAlertButton />}
                <IconButton
                  icon="close"
                  color="secondary"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
            {isScrollable ? <SheetBody>{children}</SheetBody> : children}
          </View>
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
  },
  // A title that does not fit beside the controls goes below them.
  wrappingHeader: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  title: { paddingEnd: spacing.sm },
  inlineTitle: { flex: 1 },
  // With flexShrink as well, Yoga would give it a basis of 0 and never wrap.
  wrappingTitle: { flexGrow: 1, maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
