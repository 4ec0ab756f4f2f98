import { useEffect, useState } from 'react';

import { RECENT_PERIOD_MS } from '../../domain/records';
import type { AccessRecord } from '../../domain/types';
import { useDevice } from '../../hooks/useEnvironment';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFacility } from '../../hooks/useFacility';
import { useAppDispatch } from '../../hooks/useStore';
import { loadStoredRecords } from '../../store/thunks/history';
import { readPastOnSite, type PastOnSite } from '../../store/thunks/onSite';
import { useOnSiteNow } from './useOnSiteNow';

/** `past` is null for the present, whose entries come from the store. */
type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; past: PastOnSite | null };

/** Loads those on site at `pastMs`, or now when it is null. `entries` is null until they are read. */
export function useOnSiteEntries(pastMs: number | null) {
  const dispatch = useAppDispatch();
  const { clock } = useDevice();
  const facilityId = useFacility().id;
  const getErrorMessage = useErrorMessage();
  const entriesNow = useOnSiteNow();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; state: LoadState } | null>(null);
  const requestKey = `${pastMs}/${attemptCount}`;

  useEffect(() => {
    async function loadEntries(): Promise<PastOnSite | null> {
      if (pastMs !== null) {
        return dispatch(readPastOnSite(facilityId, pastMs));
      }
      await dispatch(
        loadStoredRecords(facilityId, ['access'], clock.getTimeMs() - RECENT_PERIOD_MS),
      );
      return null;
    }

    let isCurrent = true;
    const setState = (state: LoadState) => isCurrent && setResult({ requestKey, state });
    loadEntries().then(
      (past) => setState({ status: 'loaded', past }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [clock, dispatch, facilityId, pastMs, requestKey]);

  const state: LoadState = result?.requestKey === requestKey ? result.state : { status: 'loading' };
  const isLoaded = state.status === 'loaded';
  const entries: AccessRecord[] | null = isLoaded ? (state.past?.entries ?? entriesNow) : null;
  return {
    entries,
    isIncomplete: isLoaded && state.past?.isComplete === false,
    errorMessage: state.status === 'failed' ? getErrorMessage(state.error) : null,
    reloadEntries: () => setAttemptCount(attemptCount + 1),
  };
}
