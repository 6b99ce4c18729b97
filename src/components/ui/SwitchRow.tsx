import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from '@/components/ui/Row';
import { colors } from '@/theme/colors';
import { borderWidth, radius, size } from '@/theme/metrics';

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'accessory' | 'role' | 'isChecked'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it one label and a full-width touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: size.switchTrack,
    padding: borderWidth.strong,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand[500] },
  thumb: {
    width: size.switchThumb,
    height: size.switchThumb,
    borderRadius: radius.pill,
    backgroundColor: colors.surface.card,
  },
});
