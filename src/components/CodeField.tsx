import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from './ErrorText';
import { useVisibleFieldRef } from './FormScrollView';
import { Input } from './Input';
import { Text } from './Text';
import { useFieldStyles } from './useFieldStyles';

export const CODE_LENGTH = 6;
const COMPLETE_CODE = /\b\d{3}[\s-]?\d{3}\b/;

interface CodeFieldProps {
  /** Read by screen readers. */
  label: string;
  /** At most six digits. */
  value: string;
  onChangeText: (digits: string) => void;
  /** Called when an edit produces a new six-digit value. */
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** Extracts the code from `text`. A whole code pasted after `previousDigits` replaces them. */
function parseCode(text: string, previousDigits: string): string {
  const insertedText = text.startsWith(previousDigits) ? text.slice(previousDigits.length) : text;
  const pastedCode = COMPLETE_CODE.exec(insertedText)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Six cells under one invisible input, so that paste and one-time-code autofill work. */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useVisibleFieldRef(isFocused, error);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function changeCode(text: string) {
    const digits = parseCode(text, value);
    if (digits === value) return;
    onChangeText(digits);
    if (digits.length === CODE_LENGTH) onComplete?.(digits);
  }

  return (
    <View ref={fieldRef} style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                error ? fieldStyles.invalid : null,
                index === activeIndex && !error && fieldStyles.focused,
              ]}
            >
              <Text variant="title" isTabular maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  cells: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The text is tiny, so that a tap
  // on any cell puts the caret after the last digit.
  // eslint-disable-next-line react-native/no-color-literals -- The cells draw the digits.
  input: { opacity: 0.011, fontSize: 1, color: 'transparent' },
});
