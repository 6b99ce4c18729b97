import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatInitial } from '@/lib/format';
import { tones, type Tone } from '@/theme/colors';
import { radius, size } from '@/theme/metrics';

interface AvatarProps {
  /** Without a name, the avatar shows a person icon. */
  name?: string | null;
  tone?: Tone;
}

export function Avatar({ name, tone = 'brand' }: AvatarProps): ReactElement {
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
