import {
  endOfDay,
  endOfMonth,
  endOfWeek,
  startOfDay,
  startOfMonth,
  startOfWeek,
  subDays,
  subMonths,
  subWeeks,
} from 'date-fns';

import type { TimeRange } from './types';

export const EXPORT_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'allTime',
] as const;

export const STATEMENT_PRESETS = ['thisMonth', 'lastMonth', 'thisWeek', 'lastWeek'] as const;

export type PeriodPreset = (typeof EXPORT_PRESETS | typeof STATEMENT_PRESETS)[number];

export const ALL_TIME: TimeRange = { fromMs: 0, toMs: Infinity };

/** Returns the whole local days from that of `firstDay` to that of `lastDay`, both included. */
export function getDaysRange(firstDay: Date | number, lastDay: Date | number): TimeRange {
  return { fromMs: startOfDay(firstDay).getTime(), toMs: endOfDay(lastDay).getTime() + 1 };
}

/** Returns the whole local days of `preset`. A current period ends with the day of `nowMs`. */
export function getPresetRange(
  preset: PeriodPreset,
  nowMs: number,
  weekStartsOn: 0 | 1 = 1,
): TimeRange {
  switch (preset) {
    case 'today':
      return getDaysRange(nowMs, nowMs);
    case 'yesterday':
      return getDaysRange(subDays(nowMs, 1), subDays(nowMs, 1));
    case 'last7Days':
      return getDaysRange(subDays(nowMs, 6), nowMs);
    case 'thisWeek':
      return getDaysRange(startOfWeek(nowMs, { weekStartsOn }), nowMs);
    case 'lastWeek': {
      const day = subWeeks(nowMs, 1);
      return getDaysRange(startOfWeek(day, { weekStartsOn }), endOfWeek(day, { weekStartsOn }));
    }
    case 'thisMonth':
      return getDaysRange(startOfMonth(nowMs), nowMs);
    case 'lastMonth':
      return getDaysRange(startOfMonth(subMonths(nowMs, 1)), endOfMonth(subMonths(nowMs, 1)));
    case 'allTime':
      return ALL_TIME;
  }
}
