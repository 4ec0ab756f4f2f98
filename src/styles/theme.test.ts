import { darkTheme, lightTheme, type Theme } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance of `hexColor`, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }: Theme) {
  const toneColors = Object.values(tones);
  const textColors = [colors.text, colors.textSecondary];
  const foregrounds = [...textColors, ...toneColors.map((tone) => tone.foreground)];
  return [
    ...[colors.background, colors.surface, colors.pressed].flatMap((background) =>
      foregrounds.map((foreground) => [foreground, background]),
    ),
    ...toneColors.flatMap((tone) =>
      [tone.foreground, ...textColors].map((foreground) => [foreground, tone.background]),
    ),
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.destructive],
    [colors.primaryDark, colors.onPrimary],
    [colors.onTabPill, colors.tabPill],
    [colors.onToast, colors.toast],
    ...Object.values(darkTheme.tones).map((tone) => [tone.foreground, colors.toast]),
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text and background pair of the %s theme has a contrast of 4.5:1', (_name, theme) => {
  const failingPairs = listColorPairs(theme).filter(
    ([foreground, background]) => getContrastRatio(foreground, background) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
