import { useCallback, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useFacility } from '../../hooks/useFacility';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLoadedFromMs } from '../../store/selectors/records';
import { loadOlderRecords } from '../../store/thunks/history';

const PAGE_DAY_COUNT = 14;
const CHAT_KINDS = ['chat-message'] as const;

export type HistoryStatus = 'complete' | 'partial' | 'failed';

/** Loads the chat's earlier days, from the disk or the server. */
export function useOlderMessages() {
  const dispatch = useAppDispatch();
  const facilityId = useFacility().id;
  const isComplete = useAppSelector(
    (state) => selectLoadedFromMs(state, facilityId, CHAT_KINDS) === 0,
  );
  const { runAction, errorMessage } = useAction();
  const [isUnreachable, setIsUnreachable] = useState(false);

  const loadOlderMessages = useCallback(() => {
    if (!isComplete) {
      void runAction(async () => {
        setIsUnreachable(false);
        const result = await dispatch(loadOlderRecords(facilityId, CHAT_KINDS, PAGE_DAY_COUNT));
        setIsUnreachable(!result.isComplete);
      });
    }
  }, [dispatch, facilityId, isComplete, runAction]);

  const incompleteStatus = isUnreachable || errorMessage ? 'failed' : 'partial';
  const historyStatus: HistoryStatus = isComplete ? 'complete' : incompleteStatus;
  return { historyStatus, loadOlderMessages };
}
