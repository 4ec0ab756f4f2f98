import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';

interface ListGroupProps {
  /** Names the group for screen readers and makes it a radio group. */
  radioGroupLabel?: string;
  children: ReactNode;
}

/** A card of rows with dividers. In a virtualized list, give each row a `position` instead. */
export function ListGroup({ radioGroupLabel, children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.group}
    >
      {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  group: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  // Each divider overlaps the row above, and the group clips the first one.
  row: { marginTop: -1, borderTopWidth: 1, borderColor: colors.border },
}));
