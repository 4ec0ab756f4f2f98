import { useTheme } from '../../styles/ThemeProvider';

/** The colours of the illustrations in the current theme. */
export function usePalette() {
  const { colors, tones } = useTheme();
  return {
    tones,
    backdrop: tones.accent.background,
    surface: colors.surface,
    outline: tones.accent.foreground,
    muted: colors.tabPill,
    fill: colors.primary,
    onFill: colors.onPrimary,
  };
}
