import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

/** A bus's time above its source, "Live" or "Scheduled". */
export function EtaLabel({ text, isLive }: { text: string; isLive: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ alignItems: useHasLargeText() ? 'flex-start' : 'flex-end' }}>
      <Text variant="heading" color={isLive ? 'success' : 'primary'}>
        {text}
      </Text>
      <View style={styles.source}>
        {isLive && <View style={styles.dot} />}
        <Text variant="caption" color={isLive ? 'success' : 'secondary'}>
          {isLive ? t('buses.eta.live') : t('buses.eta.scheduled')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.success.main,
  },
});
