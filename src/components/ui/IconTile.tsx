import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { tones, type Tone } from '@/theme/colors';
import { radius, size } from '@/theme/metrics';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'brand' }: IconTileProps): ReactElement {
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
