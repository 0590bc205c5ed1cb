import {darkTheme, lightTheme, toneColors, type ColorName} from './theme';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['onTopBar', 'topBar'],
  ['onTopBarSecondary', 'topBar'],
  ['accent', 'topBar'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['text', 'tint'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['danger', 'surface'],
  ...Object.values(toneColors).map(({foreground, background}): [ColorName, ColorName] => [
    foreground,
    background,
  ]),
];

function calculateLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, {colors}) => {
  it.each(TEXT_PAIRS)(
    'gives %s on %s a WCAG contrast ratio of at least 4.5',
    (foreground, background) => {
      const luminances = [colors[foreground], colors[background]].map(calculateLuminance);

      const contrastRatio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

      expect(contrastRatio).toBeGreaterThanOrEqual(4.5);
    },
  );
});
