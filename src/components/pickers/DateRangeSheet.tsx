import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { getDaysRange } from '../../domain/periods';
import type { TimeRange } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Text } from '../Text';
import type { TimeBounds } from './timeDraft';
import { useCalendarProps } from './useCalendarProps';

export interface DateRangeSheetProps extends TimeBounds {
  title: string;
  /** Whole local days. */
  range: TimeRange;
  /** Called with the chosen range, before `onClose`. */
  onChange: (range: TimeRange) => void;
  onClose: () => void;
}

interface Selection {
  startDate: DateType;
  endDate: DateType;
}

/** Picks one day or a span of days. Mount it to open it. */
export function DateRangeSheet({
  title,
  range,
  onChange,
  onClose,
  ...bounds
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const calendarProps = useCalendarProps(bounds);
  const [selection, setSelection] = useState<Selection>({
    startDate: range.fromMs,
    endDate: range.toMs - 1,
  });
  const firstDayMs = Number(selection.startDate);
  const lastDayMs = Number(selection.endDate ?? selection.startDate);

  // The calendar reports a second tap on the start day as an empty selection: take it as one day.
  function changeSelection(next: Selection) {
    setSelection((previous) =>
      next.startDate ? next : { ...previous, endDate: previous.startDate },
    );
  }

  function confirmRange() {
    onChange(getDaysRange(firstDayMs, lastDayMs));
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Text variant="label" tone="secondary" align="center" aria-live="polite">
            {selection.endDate ? formatDateRange(firstDayMs, lastDayMs) : t('picker.chooseLastDay')}
          </Text>
          <Button label={t('actions.done')} onPress={confirmRange} />
        </>
      }
    >
      <DateTimePicker
        {...calendarProps}
        {...selection}
        mode="range"
        allowRangeReset
        onChange={changeSelection}
      />
    </BottomSheet>
  );
}
