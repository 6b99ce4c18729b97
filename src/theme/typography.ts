import type { TextStyle } from 'react-native';

export const fontFamilies = {
  latin: { regular: 'Inter_400Regular', medium: 'Inter_500Medium' },
  arabic: { regular: 'NotoNaskhArabic_400Regular', medium: 'NotoNaskhArabic_600SemiBold' },
} as const;

export type Script = keyof typeof fontFamilies;
export type FontWeight = keyof (typeof fontFamilies)[Script];

/** `maxScale` caps the system font scale: large type grows less, as on both platforms. */
export const textVariants = {
  countdown: { fontSize: 96, lineHeight: 112, weight: 'medium', maxScale: 1 },
  display: { fontSize: 34, lineHeight: 41, weight: 'medium', maxScale: 1.3 },
  title: { fontSize: 22, lineHeight: 28, weight: 'medium', maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 23, weight: 'medium', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;

// Naskh letters look smaller than Inter's at one size, and their marks need taller lines.
const ARABIC_SIZE_INCREMENT = 1;
const ARABIC_LINE_HEIGHT_RATIO = 1.6;

export function getFontStyle(
  variant: TextVariant,
  script: Script,
  weight: FontWeight = textVariants[variant].weight,
): Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'> {
  const { fontSize, lineHeight } = textVariants[variant];
  const fontFamily = fontFamilies[script][weight];
  if (script === 'latin') {
    return { fontFamily, fontSize, lineHeight };
  }
  const arabicSize = fontSize + ARABIC_SIZE_INCREMENT;
  return {
    fontFamily,
    fontSize: arabicSize,
    lineHeight: Math.round(arabicSize * ARABIC_LINE_HEIGHT_RATIO),
  };
}
