import { applyOpacity, colors, foregroundColors, tones } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2.1 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['secondary', colors.surface.page],
  ['past', colors.surface.card],
  ['brand', colors.surface.page],
  ['success', colors.surface.page],
  ['danger', colors.surface.card],
  ['inverse', colors.brand[500]],
  ['inverse', colors.danger.main],
  ['inverseSecondary', colors.dark.raised],
])('%s text is readable on %s', (foreground, background) => {
  expect(computeContrast(foregroundColors[foreground], background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

it('applyOpacity appends a two-digit alpha channel', () => {
  expect(applyOpacity('#C81E78', 0.02)).toBe('#C81E7805');
});
