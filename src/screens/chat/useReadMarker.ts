import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { sortByArrival } from '../../domain/chat';
import { useFacility } from '../../hooks/useFacility';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { selectUnreadMessages } from '../../store/selectors/chat';
import { markMessagesRead } from '../../store/thunks/chat';

/**
 * Marks messages as read while the chat is in view. Returns the id of the first message that was
 * unread when it came into view.
 */
export function useReadMarker(): string | undefined {
  const store = useAppStore();
  const facilityId = useFacility().id;
  const isFocused = useIsFocused();
  const isInView = useAppSelector((state) => isFocused && state.connection.isForeground);
  const hasUnread = useAppSelector((state) => selectUnreadMessages(state, facilityId).length > 0);
  const [firstUnreadId, setFirstUnreadId] = useState<string>();

  useLayoutEffect(() => {
    if (isInView) {
      const unreadMessages = selectUnreadMessages(store.getState(), facilityId);
      setFirstUnreadId(sortByArrival(unreadMessages).at(-1)?.id);
    }
  }, [facilityId, isInView, store]);

  // A layout effect, so that the tab's badge is never painted over an open chat.
  useLayoutEffect(() => {
    if (isInView && hasUnread) {
      store.dispatch(markMessagesRead(facilityId));
    }
  }, [facilityId, hasUnread, isInView, store]);

  return firstUnreadId;
}
