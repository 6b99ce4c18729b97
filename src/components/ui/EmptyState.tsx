import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { tones, type Tone } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/metrics';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** A short horizontal layout for map panels and cards. */
  isCompact?: boolean;
}

/** Stands in for content that is empty, unavailable or failed to load. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { background, foreground } = tones[tone];
  // With large text the illustration would push the action out of view.
  const hasIllustration = !useHasLargeText() && !isCompact;

  return (
    <View style={isCompact ? styles.compact : styles.full}>
      <View style={isCompact ? styles.compactSummary : styles.fullSummary}>
        {isCompact && <IconTile icon={icon} tone={tone} />}
        {hasIllustration && (
          <View style={[styles.illustration, { backgroundColor: background }]}>
            <Icon name={icon} size="illustration" color={foreground} />
          </View>
        )}
        <View style={isCompact ? styles.compactTexts : styles.fullTexts}>
          <Text
            role="heading"
            variant={isCompact ? 'body' : 'heading'}
            weight="medium"
            isCentered={!isCompact}
          >
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="label" color="secondary" isCentered={!isCompact}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button {...action} variant="tinted" size={isCompact ? 'compact' : 'pill'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  full: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  fullSummary: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.gutter },
  fullTexts: { alignSelf: 'stretch', gap: spacing.sm },
  compact: { gap: spacing.md },
  compactSummary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactTexts: { flex: 1 },
  illustration: {
    width: size.illustration,
    height: size.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
