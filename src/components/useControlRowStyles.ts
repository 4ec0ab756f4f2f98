import { createThemedStyles } from '../styles/createThemedStyles';

/** Lays out two buttons or controls side by side. They stack when their labels need the width. */
export const useControlRowStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  control: { flexGrow: 1, minWidth: '45%' },
}));
