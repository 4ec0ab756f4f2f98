import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Touchable } from './Touchable';

type CardProps = {
  /** 'accent' has a blue border; 'primary' is filled blue and needs `onPrimary` content. */
  variant?: 'default' | 'accent' | 'primary';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: never; label?: never });

export function Card({ variant = 'default', style, children, onPress, label }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      feedback={variant === 'primary' ? 'opacity' : 'highlight'}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.md },
  default: { backgroundColor: colors.surface, borderColor: colors.border },
  accent: { backgroundColor: colors.surface, borderColor: colors.tabPill },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary, padding: spacing.xl },
}));
