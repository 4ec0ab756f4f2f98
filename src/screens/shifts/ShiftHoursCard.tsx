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
  const { formatDayHeading } = useFormat();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const { times, status } = useShiftLabels(shift);
  const facilityName = useFacilityName(shift.facilityId);
  const isOwn = useAppSelector(selectUserId) === shift.userId;
  const day = formatDayHeading(shift.startAt, nowMs);
  return (
    <HoursCard
      label={status ? `${day} · ${t(`status.${status}`)}` : day}
      icon={shift.endAt === null ? 'clock-in' : 'clock-out'}
      durationMs={getShiftDurationMs(shift, shift.isVoided ? 0 : nowMs)}
      isStruckThrough={shift.isVoided}
      details={[times, isOwn ? facilityName : `${shift.authorName} · ${facilityName}`]}
    />
  );
}
