export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, sheet: 16, header: 24, pill: 999 } as const;

export const borderWidth = { hairline: 1, strong: 2 } as const;

export const size = {
  touchTarget: 48,
  button: 52,
  alertButton: 72,
  row: 62,
  tile: 36,
  avatar: 40,
  logo: 64,
  illustration: 96,
  mapPreview: 132,
  countdownRing: 248,
  countdownRingMin: 160,
  switchTrack: 50,
  switchThumb: 26,
} as const;

export const iconSize = { xs: 14, sm: 18, md: 20, lg: 24, xl: 28, illustration: 44 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadow = {
  floating: '0 2px 8px rgba(38, 20, 43, 0.16)',
  panel: '0 -2px 12px rgba(38, 20, 43, 0.1)',
} as const;
