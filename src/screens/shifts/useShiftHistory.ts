import { startOfMonth, subMonths } from 'date-fns';
import { useEffect, useMemo, useState } from 'react';

import { groupShiftsByPeriod, type TotalsPeriod } from '../../domain/shiftHours';
import { useFormat } from '../../i18n/FormatProvider';
import type { AppThunk } from '../../store/store';
import { downloadShifts, readOwnShifts, type OwnShifts } from '../../store/thunks/shiftHistory';
import { useHistoryQuery } from './useHistoryQuery';

/** The first load covers the current month and this many before it. Each further load doubles it. */
const INITIAL_MONTH_COUNT = 2;

function readShiftsFrom(fromMs: number): AppThunk<Promise<OwnShifts & { fromMs: number }>> {
  return async (dispatch) => ({
    ...(await dispatch(readOwnShifts({ fromMs, toMs: Infinity }))),
    fromMs,
  });
}

/** Returns the user's shifts in `groups` by week or month, newest first, and loads older ones. */
export function useShiftHistory(period: TotalsPeriod, nowMs: number) {
  const { weekStartsOn } = useFormat();
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
  const fromMs = Math.max(startOfMonth(subMonths(nowMs, monthCount)).getTime(), 0);
  const historyQuery = useMemo(
    () => ({ download: downloadShifts(fromMs), read: readShiftsFrom(fromMs) }),
    [fromMs],
  );
  const { data, ...query } = useHistoryQuery(historyQuery);
  const hasOlder = data?.hasOlder ?? false;

  const groups = useMemo(() => {
    const allGroups = groupShiftsByPeriod(data?.shifts ?? [], period, weekStartsOn);
    // A week that began before the loaded range would show too small a total.
    return data?.hasOlder ? allGroups.filter(({ key }) => key >= data.fromMs) : allGroups;
  }, [data, period, weekStartsOn]);

  const canLoadOlder = hasOlder && !query.isLoading;
  const isSearchingOlder = canLoadOlder && groups.length === 0;
  useEffect(() => {
    if (isSearchingOlder) {
      setMonthCount(monthCount * 2);
    }
  }, [isSearchingOlder, monthCount]);

  function loadOlderShifts(): void {
    if (canLoadOlder) {
      setMonthCount(monthCount * 2);
    }
  }

  return { shifts: data?.shifts ?? [], groups, hasOlder, loadOlderShifts, query };
}
