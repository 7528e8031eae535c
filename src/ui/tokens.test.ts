import { darkColors, lightColors, toneColorNames } from './tokens';

/** Relative luminance, as WCAG 2.2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColorPairs = [
  ['onPrimary', 'primary'],
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'surfaceRaised'],
  ...Object.values(toneColorNames).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'background'],
    [foreground, 'surface'],
    ['text', background],
  ]),
];

test('getContrastRatio returns 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  test.each(textColorPairs)('%s on %s has a contrast ratio of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
