import { and, asc, eq, sql } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type Queryable } from '../db/database.js';
import { MEMBER_FACILITY_IDS_SQL } from '../db/expressions.js';
import { notifyAccessChanged } from '../db/notifications.js';
import { members, organizations, users } from '../db/schema.js';
import { ApiError } from '../errors.js';
import type { Member } from '../schemas/teams.js';
import { STAFF_ROLES } from './authorization.js';
import { lockOrganizations } from './organizations.js';
import { closeOpenShift } from './records/closeOpenShift.js';
import type { Caller, CallerMembership } from './sessions.js';

type Invitation = Pick<Member, 'email' | 'displayName' | 'role' | 'facilityIds'>;
type MemberChanges = Partial<Pick<Member, 'displayName' | 'role' | 'facilityIds' | 'active'>>;

export const isActiveSupervisor = ({ role, active }: Member) => role === 'supervisor' && active;

export function matchMember(orgId: string, userId: string) {
  return and(eq(members.orgId, orgId), eq(members.userId, userId));
}

export function listMembers(database: Queryable, orgId: string): Promise<Member[]> {
  return database
    .select({
      userId: members.userId,
      orgId: members.orgId,
      email: users.email,
      displayName: members.displayName,
      role: members.role,
      facilityIds: sql<string[]>`${sql.raw(MEMBER_FACILITY_IDS_SQL)}`,
      active: members.active,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(eq(members.orgId, orgId))
    .orderBy(asc(members.createdAt));
}

/** Throws `not_found` when `team` lacks `userId`. */
export function findMember(team: Member[], userId: string): Member {
  const member = team.find((candidate) => candidate.userId === userId);
  if (!member) throw new ApiError('not_found', 'No member has this userId');
  return member;
}

/** Returns `facilityIds` without repeats. Throws when one is outside the organization. */
function checkFacilityIds(supervisor: CallerMembership, facilityIds: string[]): string[] {
  if (!facilityIds.every((id) => supervisor.facilityIds.includes(id))) {
    throw new ApiError('validation_failed', 'facilityIds: must belong to this organization');
  }
  return [...new Set(facilityIds)];
}

/**
 * Adds a member to the organization of `supervisor`, creating the account if needed.
 * Nothing is stored when `sendInvitation` throws, so the same request can be sent again.
 */
export async function inviteMember(
  database: Database,
  supervisor: CallerMembership,
  { email, ...assignment }: Invitation,
  sendInvitation: () => Promise<void>,
): Promise<Member> {
  const { orgId } = supervisor;
  const facilityIds = checkFacilityIds(supervisor, assignment.facilityIds);
  const team = await listMembers(database, orgId);
  if (team.some((member) => member.email === email)) throw new ApiError('member_exists');
  await sendInvitation();

  return runTransaction(database, async (transaction) => {
    await transaction
      .update(organizations)
      .set({ hasHadOtherMembers: true })
      .where(eq(organizations.id, orgId));
    const user = await transaction
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
      .then(getOnlyRow);
    const { rowCount } = await transaction
      .insert(members)
      .values({ ...assignment, facilityIds, orgId, userId: user.id })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError('member_exists');
    return findMember(await listMembers(transaction, orgId), user.id);
  });
}

/**
 * Applies `changes`, then closes the member's open shift where they can no longer record.
 * Throws `last_supervisor` when no active supervisor would remain.
 */
export async function updateMember(
  database: Database,
  caller: Caller,
  supervisor: CallerMembership,
  userId: string,
  changes: MemberChanges,
): Promise<Member> {
  const { orgId } = supervisor;
  const member = await runTransaction(database, async (transaction) => {
    await lockOrganizations(transaction, [orgId]);
    const previous = findMember(await listMembers(transaction, orgId), userId);
    const facilityIds = checkFacilityIds(supervisor, changes.facilityIds ?? previous.facilityIds);
    await transaction
      .update(members)
      .set({ ...changes, facilityIds })
      .where(matchMember(orgId, userId));
    const team = await listMembers(transaction, orgId);
    if (!team.some(isActiveSupervisor)) throw new ApiError('last_supervisor');
    await notifyAccessChanged(transaction, userId);
    return findMember(team, userId);
  });

  const keptIds = member.active && STAFF_ROLES.includes(member.role) ? member.facilityIds : [];
  const lostIds = supervisor.facilityIds.filter((id) => !keptIds.includes(id));
  await closeOpenShift(database, caller, userId, lostIds);
  return member;
}
