import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFacility } from '../../hooks/useFacility';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch, useAppStore } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { selectLoadedFromMs } from '../../store/selectors/records';
import { loadOlderRecords } from '../../store/thunks/history';
import { listFilterKinds, type RecordFilter } from './recordFilters';
import { useLoadedRecords } from './useLoadedRecords';
import { useRecordDays } from './useRecordDays';

const DAYS_PER_LOAD = 7;

/**
 * What lies below the last day. `more`: days in memory, which scrolling adds at once.
 * `incomplete`: the phone holds no more, but the server may.
 */
export type TimelineEnd = 'more' | 'loading' | 'complete' | 'incomplete' | 'failed';

/** A load that got no further. It is tried again once any of its conditions changes. */
interface StoppedLoad {
  conditions: string;
  end: TimelineEnd;
}

/** Lists the days of `filter`, and loads older ones whenever the list reaches the end of memory. */
export function useTimeline(filter: RecordFilter) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const facilityId = useFacility().id;
  const isFocused = useIsFocused();
  const { lists, loadedFromMs } = useLoadedRecords(filter);
  const isOnline = useIsOnline();
  const [stoppedLoad, setStoppedLoad] = useState<StoppedLoad | null>(null);

  const conditions = `${loadedFromMs}/${isOnline}`;
  const isStopped = stoppedLoad?.conditions === conditions;
  // With nothing more to load, a partly loaded day is all that there is to show.
  const { days, isAtEnd, showMoreDays } = useRecordDays(lists, isStopped ? 0 : loadedFromMs);
  const shouldLoad = isFocused && isAtEnd && loadedFromMs > 0 && !isStopped;

  useEffect(() => {
    if (!shouldLoad) {
      return;
    }
    const kinds = listFilterKinds(filter);
    dispatch(loadOlderRecords(facilityId, kinds, DAYS_PER_LOAD)).then(
      () => {
        if (selectLoadedFromMs(store.getState(), facilityId, kinds) === loadedFromMs) {
          setStoppedLoad({ conditions, end: 'incomplete' });
        }
      },
      (error: unknown) => {
        reportError(error);
        setStoppedLoad({ conditions, end: 'failed' });
      },
    );
  }, [conditions, dispatch, facilityId, filter, loadedFromMs, shouldLoad, store]);

  function getEnd(): TimelineEnd {
    if (!isAtEnd) {
      return 'more';
    }
    if (isStopped) {
      return stoppedLoad.end;
    }
    return loadedFromMs === 0 ? 'complete' : 'loading';
  }

  return { days, end: getEnd(), showMoreDays, retryLoading: () => setStoppedLoad(null) };
}
