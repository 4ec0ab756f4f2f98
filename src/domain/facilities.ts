import { foldText, sortByName } from './text';
import type { Facility, Membership } from './types';

export interface FacilityGroup {
  membership: Membership;
  facilities: Facility[];
}

/** Groups the facilities whose name contains `query` by organization, each group sorted by name. */
export function groupFacilities(
  memberships: readonly Membership[],
  facilities: readonly Facility[],
  query: string,
): FacilityGroup[] {
  const foldedQuery = foldText(query);
  const matches = sortByName(
    facilities.filter(({ name }) => foldText(name).includes(foldedQuery)),
    ({ name }) => name,
  );
  return memberships
    .map((membership) => ({
      membership,
      facilities: matches.filter(({ orgId }) => orgId === membership.orgId),
    }))
    .filter((group) => group.facilities.length > 0);
}

/** Tells whether another facility of the same organization has `name`, ignoring case and accents. */
export function isFacilityNameTaken(
  facilities: readonly Facility[],
  { id, orgId, name }: { id?: string; orgId: string; name: string },
): boolean {
  return facilities.some(
    (other) => other.id !== id && other.orgId === orgId && foldText(other.name) === foldText(name),
  );
}
