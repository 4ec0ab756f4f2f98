import { useMemo, useState } from 'react';

import { useFacility } from '../../hooks/useFacility';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { coalesceRuns } from '../../services/coalesceRuns';
import { reportError } from '../../services/reportError';
import { selectLoadedFromMs } from '../../store/selectors/records';
import type { RootState } from '../../store/store';
import { loadOlderRecords } from '../../store/thunks/history';

const PAGE_DAY_COUNT = 14;
const CHAT_KINDS = ['chat-message'] as const;

export type HistoryStatus = 'complete' | 'partial' | 'failed';

function selectIsHistoryComplete(state: RootState, facilityId: string): boolean {
  return selectLoadedFromMs(state, facilityId, CHAT_KINDS) === 0;
}

/** Loads the chat's earlier days, from the disk or the server. */
export function useOlderMessages() {
  const store = useAppStore();
  const facilityId = useFacility().id;
  const isComplete = useAppSelector((state) => selectIsHistoryComplete(state, facilityId));
  const [hasFailed, setHasFailed] = useState(false);

  const loadOlderMessages = useMemo(() => {
    async function loadPage(): Promise<void> {
      if (selectIsHistoryComplete(store.getState(), facilityId)) {
        return;
      }
      setHasFailed(false);
      const result = await store
        .dispatch(loadOlderRecords(facilityId, CHAT_KINDS, PAGE_DAY_COUNT))
        .catch(reportError);
      setHasFailed(!result?.isComplete);
    }
    // A short page reaches the end of the list again before its own load has finished.
    return coalesceRuns(loadPage);
  }, [facilityId, store]);

  const incompleteStatus = hasFailed ? 'failed' : 'partial';
  const historyStatus: HistoryStatus = isComplete ? 'complete' : incompleteStatus;
  return { historyStatus, loadOlderMessages };
}
