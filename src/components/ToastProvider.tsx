import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardSpacer } from './KeyboardSpacer';
import { Toast, type ToastOptions } from './Toast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

interface ToastController {
  /** Replaces the current toast. An error stays longer. */
  showToast: (options: ToastOptions) => void;
  /** Hides the current toast, unless it is an error. */
  hideNonErrorToast: () => void;
  setBarHeight: (height: number) => void;
  setFooterHeight: (height: number) => void;
}

const ToastContext = createContext<ToastController | null>(null);

/** The context value never changes, so showing a toast re-renders none of `children`. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [barHeight, setBarHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (options) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options })),
      hideNonErrorToast: () =>
        setToast((current) => (current?.options.tone === 'danger' ? current : null)),
      setBarHeight,
      setFooterHeight,
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.options.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Toast key={toast.id} {...toast.options} />
          <KeyboardSpacer minHeight={barHeight} style={{ marginTop: footerHeight }} />
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): Pick<ToastController, 'showToast' | 'hideNonErrorToast'> {
  const controller = useContext(ToastContext);
  if (!controller) throw new Error('useToast requires a ToastProvider ancestor');
  return controller;
}

/**
 * Keeps toasts above this screen's footer while it has the focus. `barHeight` is what lies under
 * the footer until the keyboard covers it: the tab bar or the bottom inset.
 */
export function useToastOffset(barHeight: number, footerHeight: number): void {
  const controller = useContext(ToastContext);
  // Undefined on the start-up screens, which render outside any navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    function applyOffset() {
      controller?.setBarHeight(barHeight);
      controller?.setFooterHeight(footerHeight);
    }
    if (navigation?.isFocused() ?? true) applyOffset();
    return navigation?.addListener('focus', applyOffset);
  }, [barHeight, controller, footerHeight, navigation]);
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
