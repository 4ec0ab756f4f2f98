import { isSameDay } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { getShiftDurationMs } from '../../domain/shiftHours';
import { SECOND_MS } from '../../domain/time';
import type { Shift } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectUserId } from '../../store/selectors/account';
import { HoursCard } from './HoursCard';
import { useFacilityName } from './useFacilityName';
import { useShiftLabels } from './useShiftLabels';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** The day, duration, times and facility of `shift`. */
export function ShiftHoursCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation('shifts');
  const { formatDateTime, formatDayHeading } = useFormat();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const { times, status } = useShiftLabels(shift);
  const facilityName = useFacilityName(shift.facilityId);
  const isOwn = useAppSelector(selectUserId) === shift.userId;
  const day = formatDayHeading(shift.startAt, nowMs);
  const isOpen = status === 'open';
  const statusText = status && t(`status.${status}`);
  return (
    <HoursCard
      label={[!isOpen && day, statusText].filter(Boolean).join(' · ')}
      icon={shift.endAt === null ? 'clock-in' : 'clock-out'}
      durationMs={status === 'unfinished' ? null : getShiftDurationMs(shift, isOpen ? nowMs : 0)}
      isStruckThrough={shift.isVoided}
      details={[
        isOpen && !isSameDay(shift.startAt, nowMs)
          ? t('since', { time: formatDateTime(shift.startAt) })
          : times,
        isOwn ? facilityName : `${shift.authorName} · ${facilityName}`,
      ]}
    />
  );
}
