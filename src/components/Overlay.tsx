import type { ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AutoFocusDelayContext } from './Input';
import { KeyboardSpacer } from './KeyboardSpacer';
import { QueuedModal } from './QueuedModal';
import { useEntranceAnimation } from './useEntranceAnimation';

/** Android opens no keyboard for an input that gains the focus before the modal's window does. */
const AUTO_FOCUS_DELAY_MS = 250;

interface OverlayProps {
  /** Names the modal for screen readers. */
  label: string;
  placement: 'center' | 'bottom';
  /** Called by Android's back button, VoiceOver's escape gesture and a tap on the scrim. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim, shown while mounted. */
export function Overlay({ label, ...panelProps }: OverlayProps) {
  return (
    <QueuedModal aria-label={label} onRequestClose={panelProps.onDismiss}>
      <AutoFocusDelayContext value={AUTO_FOCUS_DELAY_MS}>
        <OverlayPanel {...panelProps} />
      </AutoFocusDelayContext>
    </QueuedModal>
  );
}

function OverlayPanel({ placement, onDismiss, style, children }: Omit<OverlayProps, 'label'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(placement === 'bottom' ? 96 : 12);
  return (
    <>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: entranceStyle.opacity }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <View style={[styles.container, styles[placement], { paddingTop: insets.top }]}>
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, style, entranceStyle]}
        >
          {children}
        </Animated.View>
        {/* The keyboard may cover a sheet's own padding for the bottom inset. */}
        <KeyboardSpacer bottomOffset={insets.bottom} />
      </View>
    </>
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
