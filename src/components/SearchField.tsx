import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useFieldStyles } from './useFieldStyles';

interface SearchFieldProps {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="magnify" tone="secondary" />
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={t('field.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  box: {
    minHeight: sizes.touchTarget + 2,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  },
}));
