import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from '@/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role by default, dimmed while pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        pressed && { opacity: opacity.pressed },
        props.disabled && { opacity: opacity.disabled },
        style,
      ]}
    />
  );
}
