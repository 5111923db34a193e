import { type ColorRole, THEMES, TONES } from './theme';

// axe cannot measure text on a gradient, so every pair of text and background is checked here.
const TEXT_ROLES: ColorRole[] = [
  'text',
  'textMuted',
  'primary',
  'danger',
  'warning',
  'attribution',
];
const BACKGROUND_ROLES: ColorRole[] = [
  'background',
  'backgroundGradientStart',
  'surface',
  'primaryContainer',
];
const COLOR_PAIRS: { foreground: ColorRole; background: ColorRole }[] = [
  ...Object.values(TONES),
  ...TEXT_ROLES.flatMap((foreground) =>
    BACKGROUND_ROLES.map((background) => ({ foreground, background })),
  ),
];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors }) => {
  it.each(COLOR_PAIRS)(
    'gives $foreground on $background a contrast of at least 4.5',
    ({ foreground, background }) => {
      const luminances = [colors[foreground], colors[background]].map(calculateLuminance);

      const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    },
  );
});
