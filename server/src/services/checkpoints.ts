import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type Queryable } from '../db/database.js';
import { checkpoints, facilities } from '../db/schema.js';
import { ApiError } from '../errors.js';
import type { Checkpoint } from '../schemas/teams.js';

const CODE_BYTES = 8;

type CheckpointChanges = Partial<Pick<Checkpoint, 'name' | 'order' | 'active'>> & {
  replaceCode?: boolean;
};

const generateCode = () => randomBytes(CODE_BYTES).toString('hex');

function toCheckpoint(row: typeof checkpoints.$inferSelect): Checkpoint {
  const { createdAt, retiredAt } = row;
  return {
    ...row,
    createdAt: createdAt.toISOString(),
    retiredAt: retiredAt?.toISOString() ?? null,
  };
}

export async function listCheckpoints(
  database: Queryable,
  facilityId: string,
): Promise<Checkpoint[]> {
  const rows = await database
    .select()
    .from(checkpoints)
    .where(eq(checkpoints.facilityId, facilityId))
    .orderBy(checkpoints.order, checkpoints.id);
  return rows.map(toCheckpoint);
}

/** Lists the checkpoints, and makes other changes to their order wait for `transaction`. */
async function lockCheckpoints(transaction: Queryable, facilityId: string) {
  await transaction
    .select({ id: facilities.id })
    .from(facilities)
    .where(eq(facilities.id, facilityId))
    .for('no key update');
  return listCheckpoints(transaction, facilityId);
}

/** Throws `not_found` for an unknown `id`. */
export async function getCheckpoint(database: Database, id: string): Promise<Checkpoint> {
  const [checkpoint] = await database.select().from(checkpoints).where(eq(checkpoints.id, id));
  if (!checkpoint) throw new ApiError('not_found', 'No checkpoint has this id');
  return toCheckpoint(checkpoint);
}

/** Appends one checkpoint for each of `names` and returns the new ones. */
export function appendCheckpoints(database: Database, facilityId: string, names: string[]) {
  return runTransaction(database, async (transaction): Promise<Checkpoint[]> => {
    const lastOrder = (await lockCheckpoints(transaction, facilityId)).at(-1)?.order ?? 0;
    const rows = names.map((name, index) => ({
      facilityId,
      name,
      code: generateCode(),
      order: lastOrder + index + 1,
    }));
    return (await transaction.insert(checkpoints).values(rows).returning()).map(toCheckpoint);
  });
}

/** Numbers the checkpoints from 1: `leadingIds` first, then the rest in their current order. */
export function reorderCheckpoints(database: Database, facilityId: string, leadingIds: string[]) {
  return runTransaction(database, async (transaction) => {
    const currentIds = (await lockCheckpoints(transaction, facilityId)).map(({ id }) => id);
    const orderedIds = [...new Set([...leadingIds, ...currentIds])];
    if (orderedIds.length > currentIds.length) throw new ApiError('unknown_checkpoint');
    await transaction
      .update(checkpoints)
      .set({ order: sql`array_position(${sql.param(orderedIds)}::uuid[], ${checkpoints.id})` })
      .where(eq(checkpoints.facilityId, facilityId));
    return listCheckpoints(transaction, facilityId);
  });
}

export function updateCheckpoint(
  database: Database,
  id: string,
  { replaceCode, ...changes }: CheckpointChanges,
): Promise<Checkpoint> {
  const isActive = changes.active ?? checkpoints.active;
  return database
    .update(checkpoints)
    .set({
      ...changes,
      code: replaceCode ? generateCode() : checkpoints.code,
      retiredAt: sql`CASE WHEN NOT ${isActive} THEN coalesce(${checkpoints.retiredAt}, now()) END`,
    })
    .where(eq(checkpoints.id, id))
    .returning()
    .then((rows) => toCheckpoint(getOnlyRow(rows)));
}
