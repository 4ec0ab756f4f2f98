import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../styles/createThemedStyles';
import { ThemedStatusBar } from '../styles/ThemeProvider';
import { QueuedModal } from './QueuedModal';

interface FullScreenModalProps {
  /** Names the modal for screen readers. */
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app while mounted. `children` start with a `Header`, which takes the top inset. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    // The screen underneath may have just opened the keyboard for an autofocused field.
    <QueuedModal aria-label={label} onShow={() => Keyboard.dismiss()} onRequestClose={onClose}>
      {/* The scanner underneath may have set a light status bar. */}
      <ThemedStatusBar />
      <View
        // The children of a flattened view are mounted beside it, so their gesture would miss it.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.page, { paddingBottom }]}
      >
        {children}
      </View>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.surface },
}));
