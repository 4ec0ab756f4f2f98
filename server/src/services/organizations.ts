import { asc, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type Queryable } from '../db/database.js';
import { members, organizations, users } from '../db/schema.js';
import { ApiError } from '../errors.js';
import type { Membership } from '../schemas/teams.js';
import type { Caller } from './sessions.js';

const TRIAL_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

/** Creates an organization on trial, with `supervisor` as its supervisor. */
export async function createOrganization(
  transaction: Queryable,
  name: string,
  supervisor: { userId: string; displayName: string },
): Promise<Membership> {
  const { id: orgId } = await transaction
    .insert(organizations)
    .values({ name, trialEndsAt: new Date(Date.now() + TRIAL_DURATION_MS) })
    .returning()
    .then(getOnlyRow);
  const access = { orgId, role: 'supervisor' as const, active: true, facilityIds: [] };
  await transaction.insert(members).values({ ...access, ...supervisor });
  return { ...access, organizationName: name, displayName: supervisor.displayName };
}

/** Starts the caller's own organization. Throws `organization_exists` for an active supervisor. */
export function startOwnOrganization(database: Database, caller: Caller, name: string) {
  const { userId } = caller;
  return runTransaction(database, async (transaction) => {
    // The lock makes a repeated request see the first one's organization.
    await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
    const memberships = await transaction.select().from(members).where(eq(members.userId, userId));
    if (memberships.some(({ role, active }) => role === 'supervisor' && active)) {
      throw new ApiError('organization_exists');
    }
    const displayName = memberships[0]?.displayName ?? name;
    return createOrganization(transaction, name, { userId, displayName });
  });
}

/** Serializes membership changes in `orgIds` until `transaction` ends. */
export async function lockOrganizations(transaction: Queryable, orgIds: string[]): Promise<void> {
  await transaction
    .select({ id: organizations.id })
    .from(organizations)
    .where(inArray(organizations.id, orgIds))
    .orderBy(asc(organizations.id))
    .for('no key update');
}
