import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { tones, type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'regular' | 'large';
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  size = 'regular',
}: BadgeProps): ReactElement {
  const { background, foreground } = tones[tone];
  const isLarge = size === 'large';

  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={isLarge ? 'sm' : 'xs'} color={foreground} />}
      <Text
        variant={isLarge ? 'label' : 'caption'}
        weight="medium"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
});
