import { Animated } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { darkTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useEntranceAnimation } from './useEntranceAnimation';

// The toast is dark in both themes, so its icon takes the dark theme's colours.
const { tones } = darkTheme;
const ICONS = {
  success: { name: 'check-circle', color: tones.success.foreground },
  info: { name: 'information', color: tones.accent.foreground },
  warning: { name: 'alert', color: tones.warning.foreground },
  danger: { name: 'alert-circle', color: tones.danger.foreground },
} as const;

export interface ToastOptions {
  message: string;
  /** Defaults to 'success'. */
  tone?: keyof typeof ICONS;
}

export function Toast({ message, tone = 'success' }: ToastOptions) {
  const styles = useStyles();
  const entranceStyle = useEntranceAnimation(16);
  useAnnouncement(message);
  return (
    <Animated.View style={[styles.toast, entranceStyle]}>
      <Icon {...ICONS[tone]} />
      <Text role="alert" variant="label" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.toast,
    borderRadius: radii.md,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flex: 1, paddingVertical: spacing.md, color: colors.onToast },
}));
