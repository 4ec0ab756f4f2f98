import { endOfMonth, endOfWeek, startOfMonth, startOfWeek, subMonths, subWeeks } from 'date-fns';

import type { DateRange } from '../../components/pickers/DateRangeSheet';

export const PRESET_NAMES = ['thisMonth', 'lastMonth', 'thisWeek', 'lastWeek'] as const;

/** Returns each preset's whole local days. */
export function getPresetRanges(
  nowMs: number,
  weekStartsOn: 0 | 1,
): Record<(typeof PRESET_NAMES)[number], DateRange> {
  const getMonth = (day: Date | number) => ({
    startMs: startOfMonth(day).getTime(),
    endMs: endOfMonth(day).getTime(),
  });
  const getWeek = (day: Date | number) => ({
    startMs: startOfWeek(day, { weekStartsOn }).getTime(),
    endMs: endOfWeek(day, { weekStartsOn }).getTime(),
  });
  return {
    thisMonth: getMonth(nowMs),
    lastMonth: getMonth(subMonths(nowMs, 1)),
    thisWeek: getWeek(nowMs),
    lastWeek: getWeek(subWeeks(nowMs, 1)),
  };
}
