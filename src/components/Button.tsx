import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { Theme } from '../styles/theme';
import { useTheme } from '../styles/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'danger' | 'destructive' | 'inverse' | 'text';

/** A labelled action that another component draws as its button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  /** 'danger' is tinted red, 'destructive' is solid red, 'inverse' is white on a primary card. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getLabelColor({ colors, tones }: Theme, variant: ButtonVariant): string {
  switch (variant) {
    case 'primary':
    case 'destructive':
      return colors.onPrimary;
    case 'inverse':
      return colors.primaryDark;
    case 'danger':
      return tones.danger.foreground;
    default:
      return tones.accent.foreground;
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = getLabelColor(useTheme(), variant);
  return (
    <Touchable
      role="button"
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 20 : 22} color={color} />}
      <Text
        variant={isCompact ? 'action' : 'button'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  regular: { minHeight: sizes.control },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.tabPill },
  tinted: { backgroundColor: tones.accent.background },
  danger: { backgroundColor: tones.danger.background },
  destructive: { backgroundColor: colors.destructive },
  inverse: { backgroundColor: colors.onPrimary },
  text: { paddingHorizontal: spacing.sm },
}));
