import { useTranslation } from 'react-i18next';

import type { Shift } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { formatEndTime } from '../../services/reports/formatShiftTimes';

function getShiftStatus({ isVoided, endAt, correctionReason }: Shift) {
  if (isVoided) {
    return 'voided';
  }
  if (endAt === null) {
    return 'open';
  }
  return correctionReason === null ? null : 'corrected';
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
