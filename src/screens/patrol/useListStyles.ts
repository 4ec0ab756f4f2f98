import { createThemedStyles } from '../../styles/createThemedStyles';

/** The styles of a `FlatList` of checkpoints. */
export const useListStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.xl },
}));
