import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';

import { getScript } from '@/i18n/bidi';
import { colors } from '@/theme/colors';
import { borderWidth, iconSize, radius, size, spacing } from '@/theme/metrics';
import { getFontStyle } from '@/theme/typography';

import type { TextMarker } from './types';

/** The text ignores the font scale, because a marker must not cover the streets around it. */
export function TextMarkerView({ marker }: { marker: TextMarker }) {
  const { kind, text, textColor, backgroundColor } = marker;
  // Mixed text occurs only in Urdu, such as a route name with its minutes.
  const script = getScript(text, 'rtl');
  const fontStyle = getFontStyle(kind === 'contact' ? 'body' : 'label', script, 'medium');

  return (
    // Android sizes the marker's bitmap from its first native child, which must not be flattened.
    <View collapsable={false} style={[styles.marker, styles[kind], { backgroundColor }]}>
      {kind === 'bus' && <Ionicons name="bus" size={iconSize.xs} color={textColor} aria-hidden />}
      <Text allowFontScaling={false} numberOfLines={1} style={[fontStyle, { color: textColor }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    borderColor: colors.surface.card,
  },
  bus: { height: size.tile, paddingHorizontal: spacing.md, borderWidth: borderWidth.strong },
  contact: { width: size.touchTarget, height: size.touchTarget, borderWidth: borderWidth.strong },
  label: { padding: spacing.xs },
});
