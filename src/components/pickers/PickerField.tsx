import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ErrorText } from '../ErrorText';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFieldStyles } from '../useFieldStyles';

export interface PickerLabelProps {
  label: string;
  /** Translated text. */
  error?: string;
}

interface PickerFieldProps extends PickerLabelProps {
  icon: IconName;
  valueText: string;
  /** Called only while the sheet is open. */
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** Looks like a text field, and opens a sheet in place of the keyboard. */
export function PickerField({ label, error, icon, valueText, renderSheet }: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={fieldStyles.field}>
      <Text aria-hidden variant="label" tone="secondary">
        {label}
      </Text>
      <Touchable
        role="button"
        aria-label={`${label}, ${valueText}`}
        onPress={openSheet}
        feedback="highlight"
        style={[fieldStyles.box, error ? fieldStyles.invalid : null]}
      >
        <Icon name={icon} size={20} tone="secondary" />
        <Text style={styles.value}>{valueText}</Text>
        <Icon name="chevron-down" size={20} tone="secondary" />
      </Touchable>
      <ErrorText message={error} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 8 } });
