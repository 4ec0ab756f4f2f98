import { eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../db/database.js';
import { facilities } from '../db/schema.js';
import type { Facility } from '../schemas/teams.js';

function toFacility(row: typeof facilities.$inferSelect): Facility {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function listFacilities(database: Database, ids: string[]): Promise<Facility[]> {
  const rows = await database
    .select()
    .from(facilities)
    .where(inArray(facilities.id, ids))
    .orderBy(facilities.createdAt);
  return rows.map(toFacility);
}

export async function createFacility(database: Database, input: Pick<Facility, 'orgId' | 'name'>) {
  return toFacility(getOnlyRow(await database.insert(facilities).values(input).returning()));
}

export async function updateFacility(
  database: Database,
  id: string,
  changes: Partial<Pick<Facility, 'name' | 'instructions'>>,
): Promise<Facility> {
  const rows = await database
    .update(facilities)
    // `id` keeps the SET clause valid when `changes` is empty.
    .set({ ...changes, id })
    .where(eq(facilities.id, id))
    .returning();
  return toFacility(getOnlyRow(rows));
}
