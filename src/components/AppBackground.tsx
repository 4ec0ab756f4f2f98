import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';

/** Hides the window's own background, which a transition uncovers and which may be light at night. */
export function AppBackground({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.background}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
