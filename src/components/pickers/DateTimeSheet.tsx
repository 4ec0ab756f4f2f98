import { useTranslation } from 'react-i18next';
import DateTimePicker from 'react-native-ui-datepicker';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { TimeInput } from './TimeInput';
import { useCalendarProps } from './useCalendarProps';
import { useTimeDraft, type TimeSheetProps } from './useTimeDraft';

/** Picks a day and a time between `minMs` and `maxMs`. Mount it to open it. */
export function DateTimeSheet(props: TimeSheetProps) {
  const { t } = useTranslation();
  const calendarProps = useCalendarProps(props);
  const { draft, error, updateDraft, confirmDraft } = useTimeDraft(props, false);
  return (
    <BottomSheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <>
          <TimeInput draft={draft} onChange={updateDraft} />
          <ErrorText message={error} />
          <Button label={t('actions.done')} onPress={confirmDraft} />
        </>
      }
    >
      <DateTimePicker
        {...calendarProps}
        mode="single"
        date={draft.anchorMs}
        onChange={({ date }) => updateDraft({ anchorMs: Number(date) })}
      />
    </BottomSheet>
  );
}
