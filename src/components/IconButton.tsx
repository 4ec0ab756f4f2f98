import { createThemedStyles } from '../styles/createThemedStyles';
import type { ForegroundTone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_TONES = { plain: 'default', tinted: 'accent', primary: 'onPrimary' } as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_TONES;
  tone?: ForegroundTone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = ICON_TONES[variant],
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  tinted: { backgroundColor: tones.accent.background },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
