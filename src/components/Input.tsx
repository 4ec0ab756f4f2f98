import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../styles/ThemeProvider';
import { useFieldStyles } from './useFieldStyles';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` with no box or visible label. Forms use `TextField`. */
export function Input({ style, ...inputProps }: InputProps) {
  const { colors, tones, isDark } = useTheme();
  const styles = useFieldStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={tones.accent.foreground}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}
