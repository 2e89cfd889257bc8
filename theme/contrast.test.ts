import {DARK_COLORS, LIGHT_COLORS} from 'theme/colors';
import {SKY_GRADIENTS} from 'theme/skyColors';
import {ALERT_COLORS} from 'theme/weatherColors';

const WCAG_AA_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textSecondary', 'primary', 'danger', 'success'],
  surface: ['text', 'textSecondary', 'primary', 'danger', 'success'],
  track: ['textSecondary'],
  thumb: ['text'],
  primary: ['onPrimary'],
  primaryBackground: ['text', 'textSecondary', 'onPrimaryBackground'],
  danger: ['onDanger'],
  dangerBackground: ['text', 'danger'],
  inverse: ['onInverse'],
};
const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, names]) =>
  names.map(name => [name, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(COLOR_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

test.each(Object.entries(ALERT_COLORS))('the text of a %s meets WCAG AA', (_, {foreground, background}) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});

describe.each(Object.entries(SKY_GRADIENTS))('the %s sky', (_, gradients) => {
  test.each(Object.entries(gradients))('text meets WCAG AA by %s', (_daylight, [top, middle]) => {
    const ratios = [top, middle].map(color => getContrastRatio(LIGHT_COLORS.onSky, color));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
