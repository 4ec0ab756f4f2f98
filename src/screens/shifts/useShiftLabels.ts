import { useTranslation } from 'react-i18next';

import type { Shift } from '../../domain/types';
import { isCorrected } from '../../domain/versions';
import { useFormat } from '../../i18n/FormatProvider';
import { formatEndTime } from '../../services/reports/formatShiftTimes';

function getShiftStatus(shift: Shift) {
  if (shift.isVoided) {
    return 'voided';
  }
  if (shift.endAt === null) {
    return 'open';
  }
  return isCorrected(shift) ? 'corrected' : null;
}

/** Returns the `times` of `shift` as text, and its `status`, which is null for an ordinary one. */
export function useShiftLabels(shift: Shift) {
  const { t } = useTranslation('shifts');
  const formatters = useFormat();
  const start = formatters.formatTime(shift.startAt);
  const times =
    shift.endAt === null
      ? t('since', { time: start })
      : `${start} – ${formatEndTime(formatters, shift.startAt, shift.endAt)}`;
  return { times, status: getShiftStatus(shift) } as const;
}
