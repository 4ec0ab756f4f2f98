import { ApiError } from '../errors.js';
import type { Role } from '../schemas/teams.js';
import type { Caller, CallerMembership } from './sessions.js';

export const ALL_ROLES: readonly Role[] = ['supervisor', 'guard', 'client'];
export const STAFF_ROLES: readonly Role[] = ['supervisor', 'guard'];
export const SUPERVISOR_ROLES: readonly Role[] = ['supervisor'];

function checkMembership(membership: CallerMembership | undefined, roles: readonly Role[]) {
  if (membership?.active === false) throw new ApiError('account_deactivated');
  if (!membership || !roles.includes(membership.role)) throw new ApiError('forbidden');
  return membership;
}

/**
 * Returns the membership through which `caller` holds one of `roles` at the facility.
 * Throws `account_deactivated` or `forbidden`; an unknown `facilityId` is also `forbidden`.
 */
export function authorizeFacility(caller: Caller, facilityId: string, roles: readonly Role[]) {
  const membership = caller.memberships.find(({ facilityIds }) => facilityIds.includes(facilityId));
  return checkMembership(membership, roles);
}

/** Like `authorizeFacility`, for a whole organization. */
export function authorizeOrganization(caller: Caller, orgId: string, roles: readonly Role[]) {
  const membership = caller.memberships.find((candidate) => candidate.orgId === orgId);
  return checkMembership(membership, roles);
}

export function listReadableFacilityIds(caller: Caller): string[] {
  return caller.memberships.flatMap(({ active, facilityIds }) => (active ? facilityIds : []));
}
