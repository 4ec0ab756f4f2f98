import { differenceInCalendarDays } from 'date-fns';

import { HOUR_MS } from '../../domain/time';
import type { Formatters } from '../../i18n/createFormatters';

/** Returns the time of `endAt`, as "07:00 (+1)" when it falls a day after `startAt`. */
export function formatEndTime({ formatTime }: Formatters, startAt: string, endAt: string): string {
  const dayCount = differenceInCalendarDays(endAt, startAt);
  return dayCount > 0 ? `${formatTime(endAt)}\u00A0(+${dayCount})` : formatTime(endAt);
}

/** Returns "7.75" for 7 h 45 min. */
export function formatDecimalHours({ formatDecimal }: Formatters, durationMs: number): string {
  return formatDecimal(durationMs / HOUR_MS);
}
