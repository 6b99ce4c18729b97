import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatInitial } from '@/lib/format';
import { tones, type Tone } from '@/theme/colors';
import { radius, size } from '@/theme/metrics';

interface AvatarProps {
  /** Without a name, the avatar shows a person icon. */
  name?: string | null;
  tone?: Tone;
}

/** Decorative, so with large text it leaves its width to the name beside it. */
export function Avatar({ name, tone = 'brand' }: AvatarProps): ReactElement | null {
  if (useHasLargeText()) return null;

  const { background, foreground } = tones[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      {name ? (
        <Text weight="medium" color={foreground} allowFontScaling={false}>
          {formatInitial(name)}
        </Text>
      ) : (
        <Icon name="person-outline" color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
