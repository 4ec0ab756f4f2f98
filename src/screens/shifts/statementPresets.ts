import { endOfWeek, startOfWeek, subWeeks } from 'date-fns';

import { getDaysRange, getPresetRange } from '../../domain/exportPeriod';
import type { TimeRange } from '../../domain/types';

export const STATEMENT_PRESETS = ['thisMonth', 'lastMonth', 'thisWeek', 'lastWeek'] as const;

export type StatementPreset = (typeof STATEMENT_PRESETS)[number];

/** Returns the preset's whole local days. A current period ends with the day of `nowMs`. */
export function getStatementRange(
  preset: StatementPreset,
  nowMs: number,
  weekStartsOn: 0 | 1,
): TimeRange {
  switch (preset) {
    case 'thisWeek':
      return getDaysRange(startOfWeek(nowMs, { weekStartsOn }), nowMs);
    case 'lastWeek': {
      const day = subWeeks(nowMs, 1);
      return getDaysRange(startOfWeek(day, { weekStartsOn }), endOfWeek(day, { weekStartsOn }));
    }
    default:
      return getPresetRange(preset, nowMs);
  }
}
