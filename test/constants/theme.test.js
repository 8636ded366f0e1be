import { ALL_STATUSES } from '../../src/constants/statuses';
import { PALETTES } from '../../src/constants/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger', 'warning'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [foreground, background]),
  ),
  ...[...ALL_STATUSES, 'primary', 'warning', 'danger'].map((tone) => [tone, `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onSummary', 'summary'],
  ['onSummarySecondary', 'summary'],
];

describe.each(Object.entries(PALETTES))('%s palette', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(5);
  });
});
