import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { TimeInput } from './TimeInput';
import { useTimeDraft, type TimeSheetProps } from './useTimeDraft';

const STEPS_IN_MINUTES = [-30, -5, 5];

/** Picks a time; the day follows from `minMs` and `maxMs`. Mount it to open it. */
export function TimeSheet(props: TimeSheetProps) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormat();
  const { draft, draftMs, error, updateDraft, stepMinutes, confirmDraft } = useTimeDraft(
    props,
    true,
  );
  return (
    <BottomSheet
      title={props.title}
      onClose={props.onClose}
      footer={<Button label={t('actions.done')} onPress={confirmDraft} />}
    >
      <Text variant="label" tone="secondary" align="center">
        {formatDayAndMonth(draftMs)}
      </Text>
      <TimeInput draft={draft} onChange={updateDraft} />
      <ErrorText message={error} />
      <View style={styles.steps}>
        {STEPS_IN_MINUTES.map((step) => (
          <Button
            key={step}
            variant="tinted"
            isCompact
            label={`${step < 0 ? '−' : '+'}${t('duration.minutes', { minutes: Math.abs(step) })}`}
            onPress={() => stepMinutes(step)}
            style={styles.step}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 8 },
  step: { flex: 1, paddingHorizontal: 0 },
});
