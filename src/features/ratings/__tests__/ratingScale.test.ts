import { colors } from '@/theme/colors';

import { formatAverage, getRatingColors } from '../ratingScale';

it.each([
  [1.4, 1],
  [1.5, 2],
  [3.4, 3],
  [3.7, 4],
  [4.5, 5],
  [null, 'unrated'],
])('gives the average %p the color of %p', (average, colorName) => {
  expect(getRatingColors(average).fill).toBe(colors.rating[colorName]);
});

it('writes a whole average with one decimal', () => {
  expect(formatAverage(3)).toBe('3.0');
});
