import { and, desc, eq, gt, gte, inArray, lt, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { buildStoredRecordSql } from '../../db/expressions.js';
import { feedCounters, recordRevisions, records } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import { idSchema, instantInputSchema } from '../../schemas/common.js';
import type {
  ChatMessage,
  RecordKind,
  RecordVersion,
  Shift,
  StoredRecord,
} from '../../schemas/storedRecords.js';
import type { Role } from '../../schemas/teams.js';
import { getEventTime } from './rules.js';

export interface PageQuery {
  page?: string;
  limit: number;
}

interface HistoryQuery extends PageQuery {
  from?: string;
  to?: string;
  kind?: RecordKind;
  userId?: string;
}

const CURRENT_VERSION_SQL = sql.raw(buildStoredRecordSql('records'));
const pagePositionSchema = z.tuple([instantInputSchema, idSchema]);

function selectRecords<Record = StoredRecord>(database: Database) {
  return database.select({ record: sql<Record>`${CURRENT_VERSION_SQL}` }).from(records);
}

function matchReadable(facilityId: string, role: Role) {
  const omitChat = role === 'client' ? ne(records.kind, 'chat-message') : undefined;
  return and(eq(records.facilityId, facilityId), omitChat);
}

/** Splits `rows`, which were queried with `limit + 1`, into a page and whether more follow. */
function toPage<Record>(rows: { record: Record }[], limit: number) {
  return {
    records: rows.slice(0, limit).map(({ record }) => record),
    hasMore: rows.length > limit,
  };
}

function encodePage(lastRecord: StoredRecord): string {
  return Buffer.from(`${getEventTime(lastRecord)} ${lastRecord.id}`).toString('base64url');
}

function matchPage(page: string) {
  const position = pagePositionSchema.safeParse(
    Buffer.from(page, 'base64url').toString().split(' '),
  );
  if (!position.success) {
    throw new ApiError('validation_failed', 'page: must be the nextPage of an earlier response');
  }
  const [eventAt, id] = position.data;
  return sql`(${records.eventAt}, ${records.id}) < (${eventAt}::timestamptz, ${id}::uuid)`;
}

/** Reads one page of the records that match `condition`, by event time, newest first. */
async function readNewestFirst<Record extends StoredRecord>(
  database: Database,
  condition: SQL | undefined,
  { page, limit }: PageQuery,
) {
  const rows = await selectRecords<Record>(database)
    .where(and(condition, page ? matchPage(page) : undefined))
    .orderBy(desc(records.eventAt), desc(records.id))
    .limit(limit + 1);
  const { records: pageRecords, hasMore } = toPage(rows, limit);
  const lastRecord = pageRecords.at(-1);
  return { records: pageRecords, nextPage: hasMore && lastRecord ? encodePage(lastRecord) : null };
}

/** Reads the records that changed after the cursor `since`, oldest change first. */
export async function readFeed(
  database: Database,
  facilityId: string,
  role: Role,
  { since = '0', limit }: { since?: string; limit: number },
) {
  const rows = await selectRecords(database)
    .where(and(matchReadable(facilityId, role), gt(records.sequenceNumber, Number(since))))
    .orderBy(records.sequenceNumber)
    .limit(limit + 1);
  const page = toPage(rows, limit);
  return { ...page, cursor: String(page.records.at(-1)?.sequenceNumber ?? since) };
}

/** Reads one page by event time, newest first. */
export async function readHistory(
  database: Database,
  facilityId: string,
  role: Role,
  { from, to, kind, userId, ...pageQuery }: HistoryQuery,
) {
  // Read first: a change that the page misses is then after this cursor.
  const [counter] = await database
    .select()
    .from(feedCounters)
    .where(eq(feedCounters.facilityId, facilityId));
  const condition = and(
    matchReadable(facilityId, role),
    from ? gte(records.eventAt, new Date(from)) : undefined,
    to ? lt(records.eventAt, new Date(to)) : undefined,
    kind ? eq(records.kind, kind) : undefined,
    userId ? eq(records.userId, userId) : undefined,
  );
  return {
    ...(await readNewestFirst(database, condition, pageQuery)),
    cursor: String(counter?.lastSequenceNumber ?? 0),
  };
}

/** Reads one page of the shifts of `userId` outside `excludedFacilityIds`, newest first. */
export function readUserShifts(
  database: Database,
  userId: string,
  excludedFacilityIds: string[],
  pageQuery: PageQuery,
) {
  const condition = and(
    eq(records.userId, userId),
    eq(records.kind, 'shift'),
    notInArray(records.facilityId, excludedFacilityIds),
  );
  return readNewestFirst<Shift>(database, condition, pageQuery);
}

/** Lists a record's versions by revision number, then by arrival. Empty for an unknown record. */
export async function listVersions(
  database: Database,
  { kind, id }: { kind: RecordKind; id: string },
): Promise<RecordVersion[]> {
  const rows = await database
    .select({
      record: sql<StoredRecord>`${sql.raw(buildStoredRecordSql('record_revisions'))}`,
      receivedAt: recordRevisions.receivedAt,
    })
    .from(records)
    .innerJoin(recordRevisions, eq(recordRevisions.recordId, records.id))
    .where(and(eq(records.id, id), eq(records.kind, kind)))
    .orderBy(recordRevisions.revision, recordRevisions.arrivalNumber);
  return rows.map(({ record, receivedAt }) => ({ record, receivedAt: receivedAt.toISOString() }));
}

export async function findOpenShift(database: Database, userId: string): Promise<Shift | null> {
  const [row] = await selectRecords<Shift>(database).where(
    and(eq(records.userId, userId), sql`${records.isOpenShift}`),
  );
  return row?.record ?? null;
}

export async function listChatMessages(database: Database, ids: string[]): Promise<ChatMessage[]> {
  const rows = await selectRecords<ChatMessage>(database)
    .where(inArray(records.id, ids))
    .orderBy(records.sequenceNumber);
  return rows.map(({ record }) => record);
}
