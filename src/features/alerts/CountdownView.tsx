import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { CountdownRing } from '@/features/alerts/CountdownRing';
import { HeaderAlertButton } from '@/features/alerts/HeaderAlertButton';
import { formatAudience } from '@/features/alerts/recipients';
import { useAcceptedContacts } from '@/features/sharing/useAcceptedContacts';
import { useCityName } from '@/hooks/useCityName';
import { useCurrentCity } from '@/hooks/useCurrentCity';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

/** Both buttons appear under the Alert button, where the second tap of a double tap lands. */
const TAP_GUARD_MS = 500;

interface CountdownViewProps {
  deadlineMs: number;
  isPractice?: boolean;
  onSendNow: () => void;
  onCancel: () => void;
}

export function CountdownView({
  deadlineMs,
  isPractice = false,
  onSendNow,
  onCancel,
}: CountdownViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: contacts } = useAcceptedContacts();
  const recipients = formatAudience(t, contacts, useCityName(useCurrentCity()?.id));
  const [shownAtMs] = useState(Date.now);
  const lastCancelTapMsRef = useRef(shownAtMs);

  function sendUnlessGuarded(): void {
    if (Date.now() - shownAtMs >= TAP_GUARD_MS) onSendNow();
  }

  // She may keep tapping where Alert was, so each ignored tap restarts the guard.
  function cancelUnlessGuarded(): void {
    const guardStartMs = lastCancelTapMsRef.current;
    lastCancelTapMsRef.current = Date.now();
    if (Date.now() - guardStartMs >= TAP_GUARD_MS) onCancel();
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <FocusedStatusBar style="light" />
      {isPractice && (
        <View style={styles.practiceBar}>
          <Badge
            size="large"
            tone="brand"
            icon="school-outline"
            label={t('alerts.practice.label')}
          />
          <HeaderAlertButton label={t('alerts.practice.realAlert')} />
        </View>
      )}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          {/* A screen reader starts here, and 5 s is too short to swipe on to Cancel. */}
          <Text
            role="heading"
            variant="display"
            color="inverse"
            isCentered
            accessibilityHint={t('alerts.confirm.cancelHint')}
            accessibilityActions={[{ name: 'activate', label: t('common.cancel') }]}
            onAccessibilityAction={cancelUnlessGuarded}
          >
            {isPractice ? t('alerts.practice.confirmTitle') : t('alerts.confirm.title')}
          </Text>
          <Text color="inverseSecondary" isCentered>
            {isPractice
              ? t('alerts.practice.recipients', { recipients })
              : t('alerts.confirm.recipients', { recipients })}
          </Text>
        </View>
        <CountdownRing deadlineMs={deadlineMs} isPractice={isPractice} />
      </ScrollView>
      <Button label={t('alerts.confirm.sendNow')} variant="dark" onPress={sendUnlessGuarded} />
      <Button
        label={t('common.cancel')}
        variant="light"
        size="large"
        onPress={cancelUnlessGuarded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.dark.base,
  },
  practiceBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md },
  titles: { gap: spacing.sm },
});
