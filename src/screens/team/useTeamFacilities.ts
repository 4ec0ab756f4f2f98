import { useMemo } from 'react';

import { groupFacilities } from '../../domain/facilities';
import type { Facility } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectMembership } from '../../store/selectors/account';

/** Returns the facilities of the selected facility's organization, sorted by name. */
export function useTeamFacilities(): Facility[] {
  const membership = useAppSelector(selectMembership);
  const facilities = useAppSelector((state) => state.account.facilities);
  return useMemo(
    () => groupFacilities(membership ? [membership] : [], facilities, '')[0]?.facilities ?? [],
    [facilities, membership],
  );
}
