import { useMemo, useState } from 'react';

import { compareNewestFirst } from '../../domain/records';
import { createRecordMatcher } from '../../domain/recordSearch';
import { useAction } from '../../hooks/useAction';
import { useFacility } from '../../hooks/useFacility';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCheckpoints } from '../../store/selectors/account';
import { searchOlderRecords, type OlderMatches } from '../../store/thunks/recordSearch';
import { listFilterKinds, type RecordFilter } from './recordFilters';
import { useLoadedRecords } from './useLoadedRecords';

/**
 * Searches the records in memory, and older periods on request. Of those it keeps only the matches,
 * so they count only for the `query` that found them.
 */
export function useRecordSearch(filter: RecordFilter, query: string) {
  const dispatch = useAppDispatch();
  const facilityId = useFacility().id;
  const { lists, loadedFromMs } = useLoadedRecords(filter);
  const checkpoints = useAppSelector((state) => selectCheckpoints(state, facilityId));
  const olderRevisions = useAppSelector((state) => state.history.olderRevisions);
  const isOnline = useIsOnline();
  const { runAction, isBusy, errorMessage } = useAction();
  const [olderSearch, setOlderSearch] = useState<(OlderMatches & { query: string }) | null>(null);

  const older = olderSearch?.query === query ? olderSearch : null;
  const isMatch = useMemo(() => createRecordMatcher(query, checkpoints), [checkpoints, query]);
  const matchLists = useMemo(() => {
    const loadedLists = lists.map((records) => records.filter(isMatch));
    if (!older) {
      return loadedLists;
    }
    // A match may have been corrected since the search, and its latest version decides.
    const loadedIds = new Set(lists.flat().map(({ id }) => id));
    const olderMatches = older.matches
      .filter(({ id }) => !loadedIds.has(id))
      .map((match) => (olderRevisions[match.id] ?? match) as typeof match)
      .filter(isMatch);
    return [...loadedLists, olderMatches.sort(compareNewestFirst)];
  }, [isMatch, lists, older, olderRevisions]);

  const fromMs = Math.min(loadedFromMs, older?.fromMs ?? Infinity);
  // A period that could not be downloaded is searched again once the phone is online.
  const isRepeat = isOnline && older?.isComplete === false;

  function searchFurtherBack(): void {
    const previous = isRepeat ? null : older;
    const beforeMs = isRepeat ? loadedFromMs : fromMs;
    const kinds = listFilterKinds(filter);
    void runAction(async () => {
      const result = await dispatch(searchOlderRecords({ facilityId, kinds, beforeMs, isMatch }));
      setOlderSearch({
        ...result,
        query,
        matches: [...(previous?.matches ?? []), ...result.matches],
      });
    });
  }

  return {
    matchLists,
    period: {
      fromMs,
      isComplete: isOnline && (older?.isComplete ?? true),
      isBusy,
      errorMessage,
      searchFurtherBack,
    },
  };
}

export type SearchPeriodState = ReturnType<typeof useRecordSearch>['period'];
