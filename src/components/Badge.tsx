import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { Tone } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** The size for a list row. */
  isCompact?: boolean;
  /** Makes the badge a button with a full-size target. */
  onPress?: () => void;
}

export function Badge({ label, tone = 'accent', icon, isCompact, onPress }: BadgeProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].background;
  const pill = (
    <View style={[styles.pill, isCompact && styles.compact, { backgroundColor }]}>
      {icon && <Icon name={icon} size={isCompact ? 14 : 16} tone={tone} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'footnoteStrong'}
        tone={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return <View style={styles.container}>{pill}</View>;
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.container}>
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  // A row keeps the pill at its content width inside a stretching column.
  container: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  compact: { gap: spacing.xs, minHeight: 24, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
