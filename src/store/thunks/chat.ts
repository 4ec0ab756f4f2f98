import { getLatestSequenceNumber } from '../../domain/chat';
import { RECENT_PERIOD_MS } from '../../domain/records';
import { selectLastReadSequenceNumber } from '../selectors/chat';
import { selectRecords } from '../selectors/records';
import { updatePreferences } from '../slices/preferences';
import type { AppThunk } from '../store';
import { loadStoredRecords } from './history';

/** Marks every loaded message of the facility as read. */
export function markMessagesRead(facilityId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const latest = getLatestSequenceNumber(selectRecords(state, facilityId, 'chat-message'));
    if (latest > (selectLastReadSequenceNumber(state, facilityId) ?? -1)) {
      const { lastReadSequenceNumbers } = state.preferences;
      dispatch(
        updatePreferences({
          lastReadSequenceNumbers: { ...lastReadSequenceNumbers, [facilityId]: latest },
        }),
      );
    }
  };
}

/** Marks the downloaded history as read, so that a new phone counts only later messages. */
export function markHistoryRead(facilityId: string): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const fromMs = device.clock.getTimeMs() - RECENT_PERIOD_MS;
    await dispatch(loadStoredRecords(facilityId, ['chat-message'], fromMs));
    dispatch(markMessagesRead(facilityId));
  };
}
