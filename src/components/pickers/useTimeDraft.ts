import { addMinutes } from 'date-fns';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/FormatProvider';
import {
  clampToBounds,
  createTimeDraft,
  resolveTimeDraft,
  type TimeBounds,
  type TimeDraft,
} from './timeDraft';

export interface TimeSheetProps extends TimeBounds {
  title: string;
  /** The initial value, in epoch milliseconds. */
  valueMs: number;
  /** Called with the chosen instant, before `onClose`. */
  onChange: (valueMs: number) => void;
  onClose: () => void;
}

/** The editing state of a time sheet. An error shows after a refused confirmation. */
export function useTimeDraft(
  { valueMs, minMs, maxMs, onChange, onClose }: TimeSheetProps,
  canChangeDay: boolean,
) {
  const { t } = useTranslation();
  const { uses24HourClock, formatDateTime } = useFormat();
  const [draft, setDraft] = useState(() => createTimeDraft(valueMs, uses24HourClock));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const resolution = resolveTimeDraft(draft, { minMs, maxMs }, canChangeDay);
  const draftMs = resolution.status === 'valid' ? resolution.valueMs : draft.anchorMs;

  const updateDraft = useCallback((changes: Partial<TimeDraft>) => {
    setDraft((previous) => ({ ...previous, ...changes }));
    setIsSubmitted(false);
  }, []);

  function stepMinutes(minuteCount: number) {
    const targetMs = addMinutes(draftMs, minuteCount).getTime();
    updateDraft(createTimeDraft(clampToBounds(targetMs, { minMs, maxMs }), uses24HourClock));
  }

  function confirmDraft() {
    setIsSubmitted(true);
    if (resolution.status !== 'valid') return;
    onChange(resolution.valueMs);
    onClose();
  }

  function getErrorText() {
    if (!isSubmitted || resolution.status === 'valid') return undefined;
    if (resolution.status === 'invalidTime') return t('picker.invalidTime');
    return t(`picker.${resolution.status}`, { limit: formatDateTime(resolution.limitMs) });
  }

  return { draft, draftMs, error: getErrorText(), updateDraft, stepMinutes, confirmDraft };
}
