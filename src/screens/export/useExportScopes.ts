import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { groupFacilities } from '../../domain/facilities';
import type { Facility } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';

/** What one file can cover: a facility, or all of an organization's that the user has. */
export interface ExportScope {
  /** A facility's id or an organization's. */
  id: string;
  orgId: string;
  label: string;
  title: string;
  facilities: Facility[];
}

/** Lists the scopes by organization. An organization's first scope covers all of its facilities. */
export function useExportScopes(): ExportScope[] {
  const { t } = useTranslation('export');
  const memberships = useAppSelector((state) => state.account.memberships);
  const allFacilities = useAppSelector((state) => state.account.facilities);
  return useMemo(
    () =>
      groupFacilities(memberships, allFacilities, '').flatMap(({ membership, facilities }) => {
        const { orgId, organizationName: name } = membership;
        const facilityScopes = facilities.map((facility) => ({
          id: facility.id,
          orgId,
          label: facility.name,
          title: facility.name,
          facilities: [facility],
        }));
        const label = t('allFacilities', { name });
        const organizationScope = { id: orgId, orgId, label, title: name, facilities };
        return facilities.length > 1 ? [organizationScope, ...facilityScopes] : facilityScopes;
      }),
    [allFacilities, memberships, t],
  );
}
