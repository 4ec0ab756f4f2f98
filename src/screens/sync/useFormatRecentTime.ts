import { isSameDay } from 'date-fns';

import { useDevice } from '../../hooks/useEnvironment';
import { useFormat } from '../../i18n/FormatProvider';

/** Returns a formatter that gives only the time for today, and the date too for other days. */
export function useFormatRecentTime() {
  const { clock } = useDevice();
  const { formatDateTime, formatTime } = useFormat();
  return (instant: string | number) =>
    isSameDay(instant, clock.getTimeMs()) ? formatTime(instant) : formatDateTime(instant);
}
