import { createSelector } from '@reduxjs/toolkit';

import { listUnreadMessages } from '../../domain/chat';
import type { RootState } from '../store';
import { selectUserId } from './account';
import { selectRecords } from './records';

/** Undefined until this phone has held the facility's recent messages once. */
export function selectLastReadSequenceNumber(state: RootState, facilityId: string) {
  return state.preferences.lastReadSequenceNumbers[facilityId];
}

export const selectUnreadMessages = createSelector(
  [
    (state: RootState, facilityId: string) => selectRecords(state, facilityId, 'chat-message'),
    selectUserId,
    selectLastReadSequenceNumber,
  ],
  (messages, userId, lastReadSequenceNumber = Infinity) =>
    listUnreadMessages(messages, userId, lastReadSequenceNumber),
);
