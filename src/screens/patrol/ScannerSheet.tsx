import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';

interface ScannerSheetProps {
  /** Buttons, pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The panel under the viewfinder. It is no modal, because the location primer can open over it. */
export function ScannerSheet({ footer, children }: ScannerSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  sheet: {
    maxHeight: '75%',
    // The corners overlap the camera picture.
    marginTop: -radii.lg,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xl },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
