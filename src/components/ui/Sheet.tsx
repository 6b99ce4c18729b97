import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DirectionView } from '@/components/ui/DirectionView';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/**
 * A modal bottom sheet. It fades, which also suits reduced motion, and hides while another
 * screen, such as an incoming alert, is on top.
 * iOS cannot present one modal while another is closing: swap the content of one Sheet instead.
 */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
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
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="secondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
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
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
