import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, type ForegroundColor } from '@/theme/colors';
import { radius, shadow, size } from '@/theme/metrics';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  /** Draws a white disc, for use over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colors.surface.card, boxShadow: shadow.floating },
});
