import { createThemedStyles } from '../styles/createThemedStyles';

/** Spaces a virtualized list in a `plain` body as `Screen` spaces its children. */
export const useListStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  /** Above the first section header of a `SectionList`. */
  header: { gap: spacing.md },
  /** Directly above the rows of a `FlatList`. */
  rowsHeader: { gap: spacing.lg, marginBottom: spacing.md },
  sectionHeader: { marginTop: spacing.lg, marginBottom: spacing.md },
  subtleSectionHeader: { marginTop: spacing.lg, marginBottom: spacing.sm },
  footer: { gap: spacing.md, marginTop: spacing.xl },
}));
