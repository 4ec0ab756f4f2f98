import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  role: Role;
  /** `undefined` makes the text content the label. */
  'aria-label': string | undefined;
  /** 'highlight' tints the background, for rows and cards. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, the minimum target size and a pressed state. */
export function Touchable({ feedback = 'opacity', style, ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  opacity: { opacity: 0.7 },
  highlight: { backgroundColor: colors.pressed },
}));
