import { useTheme } from '../../styles/ThemeProvider';

/** The colours of the illustrations in the current theme. */
export function usePalette() {
  const { colors, tones } = useTheme();
  return {
    tones,
    backdrop: tones.accent.background,
    paper: colors.surface,
    ink: tones.accent.foreground,
    soft: colors.tabPill,
    fill: colors.primary,
    onFill: colors.onPrimary,
  };
}
