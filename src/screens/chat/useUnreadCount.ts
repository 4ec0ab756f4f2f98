import { useEffect } from 'react';

import { useFacility } from '../../hooks/useFacility';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { selectLastReadSequenceNumber, selectUnreadMessages } from '../../store/selectors/chat';
import { markHistoryRead } from '../../store/thunks/chat';

/** Counts the colleagues' unseen messages. What a phone downloads first counts as read. */
export function useUnreadCount(): number {
  const dispatch = useAppDispatch();
  const facilityId = useFacility().id;
  const isFirstDownload = useAppSelector(
    (state) =>
      facilityId in state.syncTimes.pulledAtMs &&
      selectLastReadSequenceNumber(state, facilityId) === undefined,
  );

  useEffect(() => {
    if (isFirstDownload) {
      dispatch(markHistoryRead(facilityId)).catch(reportError);
    }
  }, [dispatch, facilityId, isFirstDownload]);

  return useAppSelector((state) => selectUnreadMessages(state, facilityId).length);
}
