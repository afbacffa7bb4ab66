import { sumBy } from '@/lib/collections';

import { COLORS, type ColorToken, IDENTITY_COLORS, TONES } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

const SURFACE_TOKENS: ColorToken[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_TOKENS: ColorToken[] = ['text', 'textSecondary', 'link', 'warning', 'success', 'error'];
const TOKEN_PAIRS: { foreground: ColorToken; container: ColorToken }[] = [
  ...TEXT_TOKENS.flatMap((foreground) =>
    SURFACE_TOKENS.map((container) => ({ foreground, container })),
  ),
  ...Object.values(TONES),
  { foreground: 'text', container: 'surfaceRaised' },
  { foreground: 'onPrimary', container: 'primary' },
  { foreground: 'onPrimary', container: 'blueprint' },
  { foreground: 'onPrimary', container: 'danger' },
  { foreground: 'onPrimaryMuted', container: 'primary' },
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return sumBy(CHANNEL_WEIGHTS.entries(), ([index, weight]) => {
    const value = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  });
}

function hasLowContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO;
}

describe.each(['light', 'dark'] as const)('in the %s scheme', (scheme) => {
  const colors = COLORS[scheme];

  test('text has a contrast of 4.5 on each of its containers', () => {
    const failingPairs = TOKEN_PAIRS.filter(({ foreground, container }) =>
      hasLowContrast(colors[foreground], colors[container]),
    );

    expect(failingPairs).toEqual([]);
  });

  test('sender names and initials have a contrast of 4.5', () => {
    const failingColors = IDENTITY_COLORS.filter(
      (color) =>
        hasLowContrast(color[scheme], colors.surface) ||
        hasLowContrast(colors.onPrimary, color.light),
    );

    expect(failingColors).toEqual([]);
  });
});
