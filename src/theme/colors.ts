export const colors = {
  brand: { 50: '#FDEDF5', 300: '#F3A0CB', 500: '#C81E78', 600: '#A81563' },
  dark: { base: '#26142B', raised: '#3A2340', border: '#4C3353' },
  surface: { page: '#F8F6F9', card: '#FFFFFF', field: '#F0ECF2', border: '#E3DCE7' },
  /** Outline of an unselected checkbox, radio button or switch; 3:1 against every light surface. */
  outline: '#8A8090',
  success: { main: '#0B7F50', text: '#075236', background: '#E6F6EE' },
  warning: { text: '#7A4A05', background: '#FCF0D8' },
  danger: { main: '#D42A1C', text: '#8C1A10', background: '#FDEAE7', ring: '#FF6B5C' },
  rating: {
    1: '#A3231A',
    2: '#B84E14',
    3: '#F2B84B',
    4: '#8CC7B5',
    5: '#0B6E75',
    unrated: '#C9C2CE',
  },
  map: {
    land: '#ECE8EF',
    road: '#FFFFFF',
    park: '#DCEBDC',
    water: '#D3E2F2',
    rider: '#2B6DE8',
    stale: '#7B7181',
  },
  scrim: '#26142B99',
  transparent: 'transparent',
} as const;

/** Colors of text and icons. */
export const foregroundColors = {
  primary: colors.dark.base,
  secondary: '#655A6B',
  /** Reaches 4.5:1 on a card only. */
  past: '#7B7181',
  inverse: colors.surface.card,
  inverseSecondary: colors.brand[300],
  brand: colors.brand[500],
  brandStrong: colors.brand[600],
  success: colors.success.main,
  successStrong: colors.success.text,
  warning: colors.warning.text,
  danger: colors.danger.main,
  dangerStrong: colors.danger.text,
} as const;

export type ForegroundColor = keyof typeof foregroundColors;

/** Tinted backgrounds, each with a foreground that reaches 4.5:1 on it. */
export const tones = {
  neutral: { background: colors.surface.field, foreground: 'secondary' },
  brand: { background: colors.brand[50], foreground: 'brandStrong' },
  success: { background: colors.success.background, foreground: 'successStrong' },
  warning: { background: colors.warning.background, foreground: 'warning' },
  danger: { background: colors.danger.background, foreground: 'dangerStrong' },
} as const satisfies Record<string, { background: string; foreground: ForegroundColor }>;

export type Tone = keyof typeof tones;

/** Appends an alpha channel (0 to 1) to a six-digit hex color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
