import type { ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useEntranceAnimation } from './useEntranceAnimation';

interface OverlayProps {
  /** Names the modal for screen readers. */
  label: string;
  placement: 'center' | 'bottom';
  /** Called by Android's back button, VoiceOver's escape gesture and a tap on the scrim. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim, shown while mounted. iOS presents one sibling modal at a time. */
export function Overlay({ label, placement, onDismiss, style, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(placement === 'bottom' ? 96 : 12);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: entranceStyle.opacity }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, styles[placement], { paddingTop: insets.top }]}
      >
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, style, entranceStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, backgroundColor: colors.surface },
}));
