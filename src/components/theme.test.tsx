import { darkColors, lightColors } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const ACCENTS = ['moveIn', 'preMoveOut', 'postBilling', 'danger'];
const COLOR_PAIRS = [
  ...['text', 'textSecondary', ...ACCENTS].flatMap((text) =>
    ['background', 'surface', 'muted'].map((background) => [text, background]),
  ),
  ...ACCENTS.flatMap((accent) => [accent, 'text', 'textSecondary'].map((text) => [text, `${accent}Tint`])),
  ['onPrimary', 'primary'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour has a contrast of 4.5', (_scheme, colors) => {
  expect(
    COLOR_PAIRS.filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});
