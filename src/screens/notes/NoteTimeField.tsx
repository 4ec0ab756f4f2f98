import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/pickers/DateTimeField';
import { TimeField } from '../../components/pickers/TimeField';
import { getNoteTimeBounds, getValidNoteTimeMs } from '../../domain/noteTime';
import { DAY_MS, SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenShift } from '../../store/selectors/records';

interface NoteTimeFieldProps {
  /** Null follows the clock. */
  chosenMs: number | null;
  onChange: (chosenMs: number | null) => void;
}

export function NoteTimeField({ chosenMs, onChange }: NoteTimeFieldProps) {
  const { t } = useTranslation('notes');
  const nowMs = useNow(5 * SECOND_MS);
  const openShift = useAppSelector(selectOpenShift);
  if (!openShift) {
    return <Banner isInline icon="clock-outline" message={t('timeWithoutShift')} />;
  }

  const bounds = getNoteTimeBounds(openShift, nowMs);
  const validMs = getValidNoteTimeMs(chosenMs, openShift, nowMs);
  // A time of day alone is ambiguous in a shift of over 24 hours.
  const Field = bounds.maxMs - bounds.minMs > DAY_MS ? DateTimeField : TimeField;
  return (
    <View>
      <Field label={t('time')} valueMs={validMs ?? nowMs} {...bounds} onChange={onChange} />
      {validMs !== null && (
        <Button
          variant="text"
          isCompact
          icon="restore"
          label={t('useCurrentTime')}
          onPress={() => onChange(null)}
          style={styles.reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reset: { alignSelf: 'flex-start' } });
