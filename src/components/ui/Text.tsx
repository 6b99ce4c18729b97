import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { getScript, isolateText } from '@/i18n/bidi';
import { foregroundColors, type ForegroundColor } from '@/theme/colors';
import { getFontStyle, textVariants, type FontWeight, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ForegroundColor;
  isCentered?: boolean;
}

/** Aligns to the start. In Urdu, a number, time or Latin name stays left-to-right and in Inter. */
export function Text({
  variant = 'body',
  weight,
  color = 'primary',
  isCentered = false,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { direction } = useLanguage();
  const isRtl = direction === 'rtl';
  const text = typeof children === 'string' || typeof children === 'number' ? `${children}` : null;
  const script = getScript(text, direction);

  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      {...props}
      style={[
        getFontStyle(variant, script, weight),
        { color: foregroundColors[color], writingDirection: direction },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {isRtl && script === 'latin' && text !== null ? isolateText(text) : children}
    </NativeText>
  );
}
