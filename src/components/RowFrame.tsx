import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';

export type RowPosition = 'first' | 'middle' | 'last' | 'only';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface RowFrameProps {
  /** Omit inside a `ListGroup`, which draws the card itself. */
  position?: RowPosition;
  children: ReactNode;
}

/** Draws one row's part of a grouped card. */
export function RowFrame({ position, children }: RowFrameProps) {
  const styles = useStyles();
  if (!position) return children;
  const isTop = position === 'first' || position === 'only';
  const isBottom = position === 'last' || position === 'only';
  return (
    <View style={[styles.frame, isTop && styles.top, isBottom && styles.bottom]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  bottom: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
}));
