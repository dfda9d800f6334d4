import type { ColorName } from './colors';
import { themes } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'] as const;

type ColorPair = [foreground: ColorName, background: ColorName];

const COLOR_PAIRS: ColorPair[] = [
  ...[...TONES, 'text' as const, 'textSecondary' as const].flatMap((color): ColorPair[] => [
    [color, 'background'],
    [color, 'surface'],
    [color, 'neutralTint'],
  ]),
  ...TONES.map((tone): ColorPair => [tone, `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onCounter', 'counterBackground'],
  ['onSummary', 'summaryBackground'],
  ['onSummarySecondary', 'summaryBackground'],
  ['signatureInk', 'signatureBackground'],
];

/** Relative luminance of a #RRGGBB `color`, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors }) => {
  it.each(COLOR_PAIRS)('meets WCAG AA contrast for %s on %s', (foreground, background) => {
    const ratio =
      (getLuminance(colors[foreground]) + 0.05) / (getLuminance(colors[background]) + 0.05);

    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
