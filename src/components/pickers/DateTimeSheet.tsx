import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Calendar } from './Calendar';
import { TimeInput } from './TimeInput';
import { useTimeDraft, type TimeSheetProps } from './useTimeDraft';

/** Picks a day and a time between `minMs` and `maxMs`. Mount it to open it. */
export function DateTimeSheet(props: TimeSheetProps) {
  const { t } = useTranslation();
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
      <Calendar
        minMs={props.minMs}
        maxMs={props.maxMs}
        selection={{ firstDayMs: draft.anchorMs, lastDayMs: draft.anchorMs }}
        onSelectDay={(dayMs) => updateDraft({ anchorMs: dayMs })}
      />
    </BottomSheet>
  );
}
