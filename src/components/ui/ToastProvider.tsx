import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ToastContext, type ToastControls, type ToastKind } from '@/hooks/useToast';
import { colors } from '@/theme/colors';
import { borderWidth, radius, shadow, size, spacing } from '@/theme/metrics';

const KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 8000 },
} as const;

// Clears the tab bar and the main action above it.
const BOTTOM_OFFSET = size.row + size.alertButton + spacing.xl;

/** Shows one toast at a time. It lets touches through, so it never blocks the Alert button. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, kind = 'success') => setToast({ message, kind }),
      dismissToast: () => setToast(null),
    }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Icon name={KINDS[toast.kind].icon} color="inverseSecondary" />
          <Text variant="label" weight="medium" color="inverse" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: borderWidth.hairline,
    borderColor: colors.dark.border,
    backgroundColor: colors.dark.base,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
