import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { Tone } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, max, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { foreground, background } = useTheme().tones[tone];
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: background }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: foreground }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  bar: { height: 6, borderRadius: radii.full },
}));
