import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { members } from '../db/schema.js';
import type { Me } from '../schemas/teams.js';
import { listReadableFacilityIds } from './authorization.js';
import { listFacilities } from './facilities.js';
import { findOpenShift, readUserShifts, type PageQuery } from './records/readRecords.js';
import type { Caller } from './sessions.js';

export async function getMe(database: Database, caller: Caller): Promise<Me> {
  return {
    userId: caller.userId,
    email: caller.email,
    memberships: caller.memberships.map(({ lapsesAt, ...membership }) => membership),
    currentShift: await findOpenShift(database, caller.userId),
  };
}

/** Reads the caller's own shifts at facilities they can no longer read, with only those names. */
export async function readFormerShifts(database: Database, caller: Caller, pageQuery: PageQuery) {
  const readableIds = listReadableFacilityIds(caller);
  const page = await readUserShifts(database, caller.userId, readableIds, pageQuery);
  const facilities = await listFacilities(
    database,
    page.records.map(({ facilityId }) => facilityId),
  );
  return { ...page, facilities: facilities.map(({ id, name }) => ({ id, name })) };
}

/** Renames the user in every organization. Stored records keep the name they were made under. */
export async function setDisplayName(database: Database, userId: string, displayName: string) {
  await database.update(members).set({ displayName }).where(eq(members.userId, userId));
}
