import { createThemedStyles } from '../../styles/createThemedStyles';

/** Spaces a `SectionList` as `Screen` spaces its children. */
export const useListStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md },
  sectionHeader: { marginTop: spacing.lg, marginBottom: spacing.sm },
  footer: { gap: spacing.md, marginTop: spacing.md },
}));
