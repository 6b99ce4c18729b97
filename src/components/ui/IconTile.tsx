import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { tones, type Tone } from '@/theme/colors';
import { radius, size } from '@/theme/metrics';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** Decorative, so with large text it leaves its width to the text beside it. */
export function IconTile({ icon, tone = 'brand' }: IconTileProps): ReactElement | null {
  if (useHasLargeText()) return null;

  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
