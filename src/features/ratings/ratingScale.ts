import { colors, type ForegroundColor } from '@/theme/colors';

export const SCORES = [1, 2, 3, 4, 5] as const;

type Score = (typeof SCORES)[number];

export const SCORE_NAMES = {
  1: 'veryUnsafe',
  2: 'unsafe',
  3: 'okay',
  4: 'safe',
  5: 'verySafe',
} as const;

export function getNearestScore(average: number): Score {
  return SCORES.find((score) => average < score + 0.5) ?? 5;
}

/** The fill of an area, and a text color that reaches 4.5:1 on it. */
export function getRatingColors(average: number | null): { fill: string; text: ForegroundColor } {
  if (average === null) return { fill: colors.rating.unrated, text: 'primary' };
  const score = getNearestScore(average);
  return { fill: colors.rating[score], text: score === 3 || score === 4 ? 'primary' : 'inverse' };
}

export function formatAverage(average: number | null): string {
  return average === null ? '–' : average.toFixed(1);
}
