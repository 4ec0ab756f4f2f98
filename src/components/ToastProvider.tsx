import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Toast, type ToastOptions } from './Toast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

interface ToastController {
  /** Replaces the current toast. An error stays longer. */
  showToast: (options: ToastOptions) => void;
  setBottomOffset: (offset: number) => void;
}

const ToastContext = createContext<ToastController | null>(null);

/** The context value never changes, so showing a toast re-renders none of `children`. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (options) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options })),
      setBottomOffset,
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.options.tone === 'danger';
    const timeout = setTimeout(() => setToast(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && (
          <View style={[styles.overlay, { marginBottom: bottomOffset }]}>
            <Toast key={toast.id} {...toast.options} />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

export function useToast(): Pick<ToastController, 'showToast'> {
  const controller = useContext(ToastContext);
  if (!controller) throw new Error('useToast requires a ToastProvider ancestor');
  return controller;
}

/** Keeps toasts `offset` points above the window's bottom edge while this screen has the focus. */
export function useToastOffset(offset: number): void {
  const controller = useContext(ToastContext);
  // Undefined on the start-up screens, which render outside any navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const applyOffset = () => controller?.setBottomOffset(offset);
    if (navigation?.isFocused() ?? true) applyOffset();
    return navigation?.addListener('focus', applyOffset);
  }, [controller, navigation, offset]);
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
