import { eq, inArray } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database.js';
import { notifyAccessChanged } from '../db/notifications.js';
import { facilities, members, organizations, users } from '../db/schema.js';
import { ApiError } from '../errors.js';
import type { DeletionEffect } from '../schemas/teams.js';
import { listReadableFacilityIds } from './authorization.js';
import { findMember, isActiveSupervisor, listMembers, matchMember } from './members.js';
import { lockOrganizations } from './organizations.js';
import { removeFacilityPhotos } from './photoFiles.js';
import { closeOpenShift } from './records/closeOpenShift.js';
import type { Caller } from './sessions.js';

interface Successor {
  orgId: string;
  userId: string;
}

interface Promotion {
  email: string;
  predecessorName: string;
  organizationName: string;
}

async function getDeletionEffect(
  database: Queryable,
  userId: string,
  { id: orgId, name, hasHadOtherMembers }: typeof organizations.$inferSelect,
): Promise<DeletionEffect> {
  if (!hasHadOtherMembers) return { orgId, name, effect: 'delete', successors: [] };

  const team = await listMembers(database, orgId);
  const supervisors = team.filter(isActiveSupervisor);
  const isLastSupervisor = supervisors.length === 1 && supervisors[0]?.userId === userId;
  const successors = team
    .filter(({ role, active }) => role === 'guard' && active)
    .map((guard) => ({ userId: guard.userId, displayName: guard.displayName }));
  // With nobody to name, the deletion must still be possible.
  return isLastSupervisor && successors.length > 0
    ? { orgId, name, effect: 'successor_required', successors }
    : { orgId, name, effect: 'leave', successors: [] };
}

/** Lists what deleting the account of `userId` would do to each of its organizations. */
export async function listDeletionEffects(database: Queryable, userId: string) {
  const rows = await database
    .select({ organization: organizations })
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(eq(members.userId, userId))
    .orderBy(members.createdAt);
  const effects: DeletionEffect[] = [];
  for (const { organization } of rows) {
    effects.push(await getDeletionEffect(database, userId, organization));
  }
  return effects;
}

async function promoteSuccessor(
  transaction: Queryable,
  predecessorId: string,
  team: DeletionEffect,
  successors: Successor[],
): Promise<Promotion> {
  const userId = successors.find(({ orgId }) => orgId === team.orgId)?.userId;
  if (!userId || !team.successors.some((candidate) => candidate.userId === userId)) {
    throw new ApiError('successor_required', `Name an active guard to supervise ${team.name}`);
  }
  await transaction
    .update(members)
    .set({ role: 'supervisor' })
    .where(matchMember(team.orgId, userId));
  const teamMembers = await listMembers(transaction, team.orgId);
  return {
    email: findMember(teamMembers, userId).email,
    predecessorName: findMember(teamMembers, predecessorId).displayName,
    organizationName: team.name,
  };
}

/**
 * Deletes the caller's account, and each organization that never had another member.
 * Records in other organizations stay. Throws `successor_required` and changes nothing when
 * `successors` lacks one for a team whose last supervisor is the caller. Returns who was promoted.
 */
export async function deleteAccount(
  database: Database,
  mediaDirectory: string,
  caller: Caller,
  successors: Successor[],
): Promise<Promotion[]> {
  const promotions: Promotion[] = [];
  const deletedFacilities = await runTransaction(database, async (transaction) => {
    await lockOrganizations(
      transaction,
      caller.memberships.map(({ orgId }) => orgId),
    );
    const deletedOrgIds: string[] = [];
    for (const team of await listDeletionEffects(transaction, caller.userId)) {
      if (team.effect === 'delete') deletedOrgIds.push(team.orgId);
      if (team.effect === 'successor_required') {
        promotions.push(await promoteSuccessor(transaction, caller.userId, team, successors));
      }
    }
    const rows = await transaction
      .delete(facilities)
      .where(inArray(facilities.orgId, deletedOrgIds))
      .returning({ id: facilities.id });
    await transaction.delete(organizations).where(inArray(organizations.id, deletedOrgIds));
    await transaction.delete(users).where(eq(users.id, caller.userId));
    await notifyAccessChanged(transaction, caller.userId);
    return rows;
  });

  await Promise.all(deletedFacilities.map(({ id }) => removeFacilityPhotos(mediaDirectory, id)));
  await closeOpenShift(database, caller, caller.userId, listReadableFacilityIds(caller));
  return promotions;
}
