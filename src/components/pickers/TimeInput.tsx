import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Input, type InputProps } from '../Input';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { useFieldStyles } from '../useFieldStyles';
import type { TimeDraft } from './timeDraft';

interface TimeInputProps {
  draft: TimeDraft;
  onChange: (changes: Partial<TimeDraft>) => void;
}

/** Hour and minute on the number pad. Two hour digits move the focus to the minute. */
export function TimeInput({ draft, onChange }: TimeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const minuteRef = useRef<TextInput>(null);

  function changeHour(hourText: string) {
    onChange({ hourText });
    if (hourText.length === 2) minuteRef.current?.focus();
  }

  return (
    <View style={styles.row}>
      <DigitsInput aria-label={t('picker.hour')} value={draft.hourText} onChangeText={changeHour} />
      <Text aria-hidden variant="figure" tone="secondary">
        :
      </Text>
      <DigitsInput
        ref={minuteRef}
        aria-label={t('picker.minute')}
        value={draft.minuteText}
        onChangeText={(minuteText) => onChange({ minuteText })}
      />
      {draft.dayPeriod && (
        <SegmentedControl
          label={t('picker.dayPeriod')}
          options={[
            { value: 'am', label: t('picker.am') },
            { value: 'pm', label: t('picker.pm') },
          ]}
          value={draft.dayPeriod}
          onChange={(dayPeriod) => onChange({ dayPeriod })}
        />
      )}
    </View>
  );
}

function DigitsInput(inputProps: InputProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Input
        {...inputProps}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.digits}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ typography, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  box: { flex: 1, maxWidth: 96, paddingHorizontal: 0 },
  digits: {
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}));
