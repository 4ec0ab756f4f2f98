import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DashedButtonProps extends ButtonAction {
  icon: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Adds an optional part to a form, such as a photo. */
export function DashedButton({ label, icon, onPress, style }: DashedButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      feedback="highlight"
      style={[styles.button, style]}
    >
      <Icon name={icon} tone="accent" />
      <Text variant="labelStrong" tone="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 84,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.tabPill,
    borderRadius: radii.md,
  },
}));
