import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { foregroundColors, type ForegroundColor } from '@/theme/colors';
import { iconSize } from '@/theme/metrics';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward)|^log-(in|out)/;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 'md', color = 'primary' }: IconProps): ReactElement {
  const { direction } = useLanguage();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={foregroundColors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
