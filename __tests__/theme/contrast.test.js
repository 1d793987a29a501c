import { avatarTones, colors, gradients, tones } from '@theme';

const computeLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG 2 contrast ratio of two colours, each a key of `colors` or a hex value. */
const computeContrast = (...pair) => {
  const luminances = pair.map(
    color => computeLuminance(colors[color] ?? color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
};

test('black on white has the maximum ratio', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ['text', 'surfaceMuted'],
  ['textMuted', 'background'],
  ['placeholder', 'surface'],
  ['primary', 'background'],
  ['danger', 'background'],
  ['onDark', 'dangerBright'],
  ['onDark', 'held'],
  ['darkBackground', 'accent'],
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['textMuted', background],
  ]),
])('staff text in %s on %s reaches 4.5:1', (foreground, background) => {
  expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['onDark', 'primary'],
  ['onDark', 'success'],
  ['onDark', 'disabled'],
  ['onDarkDimmed', 'darkSurface'],
  ['onDarkMuted', 'darkSurface'],
  ['accent', 'darkBackground'],
  ['text', 'warningBright'],
  ...Object.values(tones).map(({ background }) => ['text', background]),
  ...gradients.day.map(background => ['primaryDark', background]),
  ...[...gradients.call, ...gradients.emergency].map(background => [
    'onDark',
    background,
  ]),
  ...avatarTones.map(({ foreground, background }) => [foreground, background]),
])('patient text in %s on %s reaches 7:1', (foreground, background) => {
  expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(7);
});

test('the border of an input reaches 3:1', () => {
  expect(computeContrast('inputBorder', 'background')).toBeGreaterThanOrEqual(
    3,
  );
});
