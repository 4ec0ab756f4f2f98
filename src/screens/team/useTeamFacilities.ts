import { useMemo } from 'react';

import { sortByName } from '../../domain/text';
import type { Facility } from '../../domain/types';
import { useFacility } from '../../hooks/useFacility';
import { useAppSelector } from '../../hooks/useStore';

/** Returns the facilities of the selected facility's organization, sorted by name. */
export function useTeamFacilities(): Facility[] {
  const { orgId } = useFacility();
  const facilities = useAppSelector((state) => state.account.facilities);
  return useMemo(
    () =>
      sortByName(
        facilities.filter((facility) => facility.orgId === orgId),
        ({ name }) => name,
      ),
    [facilities, orgId],
  );
}
