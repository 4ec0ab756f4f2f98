import { createThemedStyles } from '../styles/createThemedStyles';

/** The styles that every input and input-like control shares. */
export const useFieldStyles = createThemedStyles(
  ({ colors, tones, typography, spacing, radii, sizes }) => ({
    field: { gap: spacing.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.background,
      borderWidth: 1,
      borderColor: colors.tabPill,
      borderRadius: radii.md,
    },
    // An inset shadow thickens the border without moving the content.
    focused: {
      borderColor: tones.accent.foreground,
      boxShadow: `inset 0 0 0 1px ${tones.accent.foreground}`,
    },
    invalid: {
      borderColor: tones.danger.foreground,
      boxShadow: `inset 0 0 0 1px ${tones.danger.foreground}`,
    },
    // No line height: it shifts the text of a single-line input on iOS.
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  }),
);
