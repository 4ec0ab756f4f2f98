import { endOfDay, endOfMonth, startOfDay, startOfMonth, subDays, subMonths } from 'date-fns';

import type { TimeRange } from './types';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'allTime',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export const ALL_TIME: TimeRange = { fromMs: 0, toMs: Infinity };

/** Returns the whole local days from that of `firstDay` to that of `lastDay`, both included. */
export function getDaysRange(firstDay: Date | number, lastDay: Date | number): TimeRange {
  return { fromMs: startOfDay(firstDay).getTime(), toMs: endOfDay(lastDay).getTime() + 1 };
}

export function getPresetRange(preset: PeriodPreset, nowMs: number): TimeRange {
  switch (preset) {
    case 'today':
      return getDaysRange(nowMs, nowMs);
    case 'yesterday':
      return getDaysRange(subDays(nowMs, 1), subDays(nowMs, 1));
    case 'last7Days':
      return getDaysRange(subDays(nowMs, 6), nowMs);
    case 'thisMonth':
      return getDaysRange(startOfMonth(nowMs), nowMs);
    case 'lastMonth':
      return getDaysRange(startOfMonth(subMonths(nowMs, 1)), endOfMonth(subMonths(nowMs, 1)));
    case 'allTime':
      return ALL_TIME;
  }
}
