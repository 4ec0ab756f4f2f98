import { useMemo, useState } from 'react';

import { listRecordDays } from '../../domain/recordDays';
import type { LogRecord } from '../../domain/types';

const ROWS_PER_PAGE = 40;

/**
 * Groups the top of `lists` into the days from `fromMs` on. `showMoreDays` extends them.
 * `isAtEnd` is true when the lists ran out before the page was full.
 */
export function useRecordDays(lists: readonly (readonly LogRecord[])[], fromMs: number) {
  const [minRowCount, setMinRowCount] = useState(ROWS_PER_PAGE);
  const { days, rowCount } = useMemo(
    () => listRecordDays(lists, { minRowCount, fromMs }),
    [fromMs, lists, minRowCount],
  );
  return {
    days,
    isAtEnd: rowCount < minRowCount,
    showMoreDays: () => setMinRowCount(rowCount + ROWS_PER_PAGE),
  };
}
