import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDaysRange } from '../../domain/periods';
import type { TimeRange } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { Calendar } from './Calendar';
import type { TimeBounds } from './timeDraft';

export interface DateRangeSheetProps extends TimeBounds {
  title: string;
  /** Whole local days. */
  range: TimeRange;
  /** Called with the chosen range, before `onClose`. */
  onChange: (range: TimeRange) => void;
  onClose: () => void;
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
  const [selection, setSelection] = useState({
    firstDayMs: range.fromMs,
    lastDayMs: range.toMs - 1,
  });
  const [isAwaitingSecondDay, setIsAwaitingSecondDay] = useState(false);
  const { firstDayMs, lastDayMs } = selection;
  const statusText = isAwaitingSecondDay
    ? t('picker.chooseLastDay')
    : formatDateRange(firstDayMs, lastDayMs);
  useAnnouncement(statusText);

  function selectDay(dayMs: number) {
    const otherDayMs = isAwaitingSecondDay ? firstDayMs : dayMs;
    setSelection({
      firstDayMs: Math.min(dayMs, otherDayMs),
      lastDayMs: Math.max(dayMs, otherDayMs),
    });
    setIsAwaitingSecondDay(!isAwaitingSecondDay);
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
          <Text variant="label" tone="secondary" align="center">
            {statusText}
          </Text>
          <Button label={t('actions.done')} onPress={confirmRange} />
        </>
      }
    >
      <Calendar {...bounds} selection={selection} onSelectDay={selectDay} />
    </BottomSheet>
  );
}
