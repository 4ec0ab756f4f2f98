import { useTranslation } from 'react-i18next';

import type { Shift } from '../../domain/types';
import { isCorrected } from '../../domain/versions';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { formatEndTime } from '../../services/reports/formatShiftTimes';
import { selectIsShiftEndUnknown } from '../../store/selectors/account';

function getShiftStatus(shift: Shift, isEndUnknown: boolean) {
  if (shift.isVoided) {
    return 'voided';
  }
  if (shift.endAt === null) {
    return isEndUnknown ? 'unfinished' : 'open';
  }
  return isCorrected(shift) ? 'corrected' : null;
}

/** Returns the `times` of `shift` as text, and its `status`, which is null for an ordinary one. */
export function useShiftLabels(shift: Shift) {
  const { t } = useTranslation('shifts');
  const formatters = useFormat();
  const isEndUnknown = useAppSelector((state) => selectIsShiftEndUnknown(state, shift));
  const start = formatters.formatTime(shift.startAt);
  const times =
    shift.endAt === null
      ? t('since', { time: start })
      : `${start} – ${formatEndTime(formatters, shift.startAt, shift.endAt)}`;
  return { times, status: getShiftStatus(shift, isEndUnknown) } as const;
}
