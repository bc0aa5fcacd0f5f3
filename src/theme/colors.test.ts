import { darkColors, lightColors, tones, type ThemeColors } from './colors';

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function computeLuminance(hexColor: string) {
  const computeChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * computeChannel(1) + 0.7152 * computeChannel(3) + 0.0722 * computeChannel(5);
}

function computeContrastRatio(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors: ThemeColors) {
  const surfaces = [
    colors.page,
    colors.card,
    colors.track,
    ...tones.map((tone) => colors[tone].tint),
  ];
  return [
    ...surfaces.map((background) => ({ text: colors.foreground, background })),
    ...surfaces.map((background) => ({ text: colors.muted, background })),
    ...tones.flatMap((tone) => [
      { text: colors[tone].onFill, background: colors[tone].fill },
      { text: colors[tone].text, background: colors[tone].tint },
      { text: colors[tone].text, background: colors.card },
      { text: colors[tone].text, background: colors.page },
    ]),
  ];
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps every %s text and background pair at 4.5:1 or more', (_scheme, colors) => {
  const failingPairs = listTextPairs(colors).filter(
    ({ text, background }) => computeContrastRatio(text, background) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
