import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { createThemedStyles } from '../styles/createThemedStyles';
import { ErrorText } from './ErrorText';
import { useVisibleFieldRef } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useFieldStyles } from './useFieldStyles';

const PLATE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

export interface TextFieldProps extends Omit<InputProps, 'aria-label' | 'style'> {
  label: string;
  /** Appends "(optional)" to the label. */
  isOptional?: boolean;
  icon?: IconName;
  /** Translated text. Replaces `hint`. */
  error?: string;
  hint?: string;
  /** Shows a counter of code points. Longer text is kept, for validation to refuse. */
  characterLimit?: number;
  /** Large, spaced capitals with no autocorrection. */
  isPlate?: boolean;
}

export function TextField({
  label,
  isOptional,
  icon,
  error,
  hint,
  characterLimit,
  isPlate,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useVisibleFieldRef(isFocused, error);
  const labelId = useId();
  const fullLabel = isOptional ? t('field.optionalLabel', { label }) : label;

  return (
    <View ref={fieldRef} style={fieldStyles.field}>
      <View style={styles.labelRow}>
        <Text id={labelId} variant="label" tone="secondary" style={styles.label}>
          {fullLabel}
        </Text>
        {characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
        )}
      </View>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error ? fieldStyles.invalid : null,
        ]}
      >
        {icon && (
          <View style={inputProps.multiline && styles.multilineIcon}>
            <Icon name={icon} size={20} tone="secondary" />
          </View>
        )}
        <Input
          {...(isPlate && PLATE_INPUT_PROPS)}
          {...inputProps}
          aria-label={fullLabel}
          // Android only. TalkBack reads a filled input's text in place of its aria-label.
          aria-labelledby={labelId}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, isPlate && styles.plate]}
        />
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="footnote" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { formatNumber } = useFormat();
  const count = Array.from(text).length;
  return (
    <Text variant="footnote" tone={count > limit ? 'danger' : 'secondary'} isTabular>
      {`${formatNumber(count)} / ${formatNumber(limit)}`}
    </Text>
  );
}

const useStyles = createThemedStyles(({ fonts, spacing }) => ({
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
  multiline: {
    minHeight: 128,
    maxHeight: 240,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacing.lg },
  plate: { fontFamily: fonts.semiBold, fontSize: 20, letterSpacing: 2 },
}));
