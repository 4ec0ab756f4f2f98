import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';

/** The narrowest window, at the normal text size, in which two cards fit side by side. */
const MIN_WINDOW_WIDTH = 290;

/** Two cards of equal width. With large text they stack. */
export function CardRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_WINDOW_WIDTH;
  return (
    <View style={[styles.cards, isSideBySide && styles.row]}>
      {Children.map(children, (child) => (
        <View style={isSideBySide && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
}));
