import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { members } from '../db/schema.js';
import type { Me } from '../schemas/teams.js';
import { findOpenShift } from './records/readRecords.js';
import type { Caller } from './sessions.js';

export async function getMe(database: Database, caller: Caller): Promise<Me> {
  return {
    userId: caller.userId,
    email: caller.email,
    memberships: caller.memberships.map(({ lapsesAt, ...membership }) => membership),
    currentShift: await findOpenShift(database, caller.userId),
  };
}

/** Renames the user in every organization. Stored records keep the name they were made under. */
export async function setDisplayName(database: Database, userId: string, displayName: string) {
  await database.update(members).set({ displayName }).where(eq(members.userId, userId));
}
