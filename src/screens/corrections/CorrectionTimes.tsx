import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DashedButton } from '../../components/DashedButton';
import { DateTimeField } from '../../components/pickers/DateTimeField';
import { findTimeErrors, type CorrectableRecord } from '../../domain/corrections';
import { suggestShiftEndMs } from '../../domain/shiftHours';
import { SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { CorrectionValues } from './useCorrectionForm';

interface CorrectionTimesProps {
  record: CorrectableRecord;
  control: Control<CorrectionValues>;
}

/** The time of a record, or the start and end of a shift. A closed shift cannot be reopened. */
export function CorrectionTimes({ record, control }: CorrectionTimesProps) {
  const { t } = useTranslation(['corrections', 'records']);
  const { formatDuration } = useFormat();
  const styles = useStyles();
  const nowMs = useNow(5 * SECOND_MS);
  const { value: eventAtMs, onChange: setEventAtMs } = useController({
    control,
    name: 'eventAtMs',
  }).field;
  const { value: endAtMs, onChange: setEndAtMs } = useController({
    control,
    name: 'endAtMs',
  }).field;
  const timeErrors = findTimeErrors(record, { eventAtMs, endAtMs }, nowMs);
  const wasOpen = record.kind === 'shift' && record.endAt === null;

  return (
    <>
      <DateTimeField
        label={t(record.kind === 'shift' ? 'records:field.startAt' : 'records:field.occurredAt')}
        valueMs={eventAtMs}
        maxMs={nowMs}
        onChange={setEventAtMs}
        error={timeErrors.eventAtMs && t(`error.${timeErrors.eventAtMs}`)}
      />
      {wasOpen && endAtMs === null && (
        <DashedButton
          icon="clock-out"
          label={t('addEnd')}
          onPress={() => setEndAtMs(suggestShiftEndMs(record, nowMs))}
        />
      )}
      {endAtMs !== null && (
        <>
          <DateTimeField
            label={t('records:field.endAt')}
            valueMs={endAtMs}
            maxMs={nowMs}
            onChange={setEndAtMs}
            error={timeErrors.endAtMs && t(`error.${timeErrors.endAtMs}`)}
          />
          <View style={styles.durationRow}>
            {!timeErrors.endAtMs && (
              <Badge
                icon="timer-outline"
                label={t('duration', { duration: formatDuration(endAtMs - eventAtMs) })}
              />
            )}
            {wasOpen && (
              <Button
                variant="text"
                isCompact
                label={t('removeEnd')}
                onPress={() => setEndAtMs(null)}
              />
            )}
          </View>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  durationRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
