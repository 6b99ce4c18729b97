import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { hasArabicScript, isolateText } from '@/i18n/bidi';
import { foregroundColors, type ForegroundColor } from '@/theme/colors';
import {
  getFontStyle,
  textVariants,
  type FontWeight,
  type Script,
  type TextVariant,
} from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ForegroundColor;
  isCentered?: boolean;
  /** Overrides the typeface, which otherwise follows the language and the content. */
  script?: Script;
}

/** Aligns to the start. In Urdu, a number, time or Latin name stays left-to-right and in Inter. */
export function Text({
  variant = 'body',
  weight,
  color = 'primary',
  isCentered = false,
  script,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { direction } = useLanguage();
  const isPlainText = typeof children === 'string' || typeof children === 'number';
  const isLatinText = isPlainText && !hasArabicScript(String(children));
  const isRtl = direction === 'rtl';

  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      {...props}
      style={[
        getFontStyle(variant, script ?? (isRtl && !isLatinText ? 'arabic' : 'latin'), weight),
        { color: foregroundColors[color], writingDirection: direction },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {isRtl && isLatinText ? isolateText(String(children)) : children}
    </NativeText>
  );
}
