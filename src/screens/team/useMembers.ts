import { useEffect } from 'react';

import { useFacility } from '../../hooks/useFacility';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListMembersQuery } from '../../store/membersApi';

/** Loads the members of the selected facility's organization, and again after a reconnect. */
export function useMembers() {
  const isOnline = useIsOnline();
  const query = useListMembersQuery(useFacility().orgId);
  const { refetch } = query;
  useEffect(() => {
    if (isOnline) {
      void refetch();
    }
  }, [isOnline, refetch]);
  return query;
}
