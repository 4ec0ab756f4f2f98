import { useCallback } from 'react';

import { RECENT_PERIOD_MS } from '../../domain/records';
import { useDevice } from '../../hooks/useEnvironment';
import { useFacility } from '../../hooks/useFacility';
import { useLoad } from '../../hooks/useLoad';
import { useOnSiteNow } from '../../hooks/useOnSiteNow';
import { useAppDispatch } from '../../hooks/useStore';
import { loadStoredRecords } from '../../store/thunks/history';
import { readPastOnSite, type PastOnSite } from '../../store/thunks/onSite';

/** Loads those on site at `pastMs`, or now when it is null. `entries` is null until they are read. */
export function useOnSiteEntries(pastMs: number | null) {
  const dispatch = useAppDispatch();
  const { clock } = useDevice();
  const facilityId = useFacility().id;
  const entriesNow = useOnSiteNow();

  /** Resolves with null for the present, whose entries come from the store. */
  const loadEntries = useCallback(async (): Promise<PastOnSite | null> => {
    if (pastMs !== null) {
      return dispatch(readPastOnSite(facilityId, pastMs));
    }
    await dispatch(loadStoredRecords(facilityId, ['access'], clock.getTimeMs() - RECENT_PERIOD_MS));
    return null;
  }, [clock, dispatch, facilityId, pastMs]);

  const { data: past, isLoading, errorMessage, reloadData } = useLoad(loadEntries);
  const isLoaded = !isLoading && errorMessage === null;
  return {
    entries: isLoaded ? (past?.entries ?? entriesNow) : null,
    isIncomplete: isLoaded && past?.isComplete === false,
    errorMessage,
    reloadEntries: reloadData,
  };
}
