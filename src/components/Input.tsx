import { createContext, useContext, useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../styles/ThemeProvider';
import { useFieldStyles } from './useFieldStyles';

/** Delays the `autoFocus` of the inputs under it, in milliseconds. */
export const AutoFocusDelayContext = createContext(0);

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` with no box or visible label. Forms use `TextField`. */
export function Input({ ref, autoFocus, style, ...inputProps }: InputProps) {
  const { colors, tones, isDark } = useTheme();
  const styles = useFieldStyles();
  const autoFocusDelayMs = useContext(AutoFocusDelayContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  useEffect(() => {
    if (!autoFocus || autoFocusDelayMs === 0) return;
    const timeout = setTimeout(() => inputRef.current?.focus(), autoFocusDelayMs);
    return () => clearTimeout(timeout);
  }, [autoFocus, autoFocusDelayMs]);

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={tones.accent.foreground}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      ref={inputRef}
      autoFocus={autoFocus && autoFocusDelayMs === 0}
      style={[styles.input, style]}
    />
  );
}
