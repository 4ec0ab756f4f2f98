import { getOnlyRow, type Database } from '../../db/database.js';
import { NOTIFICATION_CHANNEL, type RecordsNotification } from '../../db/notifications.js';
import { getEventTime, isOpenShift } from './rules.js';
import type { Arrival, NewVersion } from './writePlan.js';

/** One atomic statement, so the feed counter's lock is never held across a round trip. */
export const COMMIT_VERSIONS_STATEMENT = {
  name: 'commit_versions',
  text: `
    WITH versions AS (
      SELECT * FROM json_to_recordset($1::json) AS version (
        position int, is_current boolean, arrival_number int, content_hash text,
        id uuid, kind text, facility_id uuid, user_id uuid, author_name text,
        created_at timestamptz, received_at timestamptz, clock_offset_ms bigint,
        event_at timestamptz, is_open_shift boolean, revision int, revised_at timestamptz,
        editor_name text, correction_reason text, is_voided boolean, has_clock_skew boolean,
        fields jsonb
      )
    ), counters AS (
      INSERT INTO feed_counters (facility_id, last_sequence_number)
      SELECT facility_id, count(*) FROM versions WHERE is_current
      GROUP BY facility_id
      ORDER BY facility_id -- One lock order for all writers prevents deadlocks.
      ON CONFLICT (facility_id) DO UPDATE SET
        last_sequence_number = feed_counters.last_sequence_number + excluded.last_sequence_number
      RETURNING facility_id, last_sequence_number
    ), current_versions AS (
      INSERT INTO records (
        id, kind, facility_id, user_id, author_name, created_at, received_at, clock_offset_ms,
        event_at, is_open_shift, revision, revised_at, editor_name, correction_reason, is_voided,
        has_clock_skew, fields, sequence_number
      )
      SELECT
        id, kind, facility_id, user_id, author_name, created_at, received_at, clock_offset_ms,
        event_at, is_open_shift, revision, revised_at, editor_name, correction_reason, is_voided,
        has_clock_skew, fields,
        last_sequence_number + 1
          - row_number() OVER (PARTITION BY facility_id ORDER BY position DESC)
      FROM versions JOIN counters USING (facility_id)
      WHERE is_current
      ORDER BY is_open_shift -- A clock-out must leave records_one_open_shift before a clock-in.
      ON CONFLICT (id) DO UPDATE SET
        event_at = excluded.event_at, is_open_shift = excluded.is_open_shift,
        revision = excluded.revision, revised_at = excluded.revised_at,
        editor_name = excluded.editor_name, correction_reason = excluded.correction_reason,
        is_voided = excluded.is_voided, has_clock_skew = excluded.has_clock_skew,
        fields = excluded.fields, sequence_number = excluded.sequence_number
      RETURNING id, sequence_number
    ), history AS (
      INSERT INTO record_revisions (
        record_id, arrival_number, content_hash, editor_id, received_at, revision, revised_at,
        editor_name, correction_reason, is_voided, has_clock_skew, fields
      )
      SELECT
        id, arrival_number, content_hash, $2::uuid, $3::timestamptz, revision, revised_at,
        editor_name, correction_reason, is_voided, has_clock_skew, fields
      FROM versions
    )
    SELECT
      (
        SELECT coalesce(json_object_agg(id, sequence_number), '{}') FROM current_versions
      ) AS "sequenceNumbers",
      (SELECT count(pg_notify('${NOTIFICATION_CHANNEL}', payload)) FROM unnest($4::text[]) payload)`,
};

function toVersionRow(version: NewVersion, position: number) {
  const { record, submission } = version;
  return {
    position,
    is_current: version.isCurrent,
    arrival_number: version.arrivalNumber,
    content_hash: submission.contentHash,
    id: record.id,
    kind: record.kind,
    facility_id: record.facilityId,
    user_id: record.userId,
    author_name: record.authorName,
    created_at: record.createdAt,
    received_at: record.receivedAt,
    clock_offset_ms: record.clockOffsetMs,
    event_at: getEventTime(record),
    is_open_shift: isOpenShift(record),
    revision: record.revision,
    revised_at: record.revisedAt,
    editor_name: record.editorName,
    correction_reason: record.correctionReason,
    is_voided: record.isVoided,
    has_clock_skew: record.hasClockSkew,
    fields: submission.fields,
  };
}

function listNotifications(versions: NewVersion[]): RecordsNotification[] {
  const changed = versions.filter(({ isCurrent }) => isCurrent).map(({ record }) => record);
  return [...new Set(changed.map(({ facilityId }) => facilityId))].map((facilityId) => {
    const records = changed.filter((record) => record.facilityId === facilityId);
    const chatMessageIds = records
      .filter(({ kind }) => kind === 'chat-message')
      .map(({ id }) => id);
    const hasOtherKinds = records.length > chatMessageIds.length;
    return { type: 'records', facilityId, chatMessageIds, hasOtherKinds };
  });
}

/**
 * Stores `versions`, notifies every process, and sets `sequenceNumber` on each current record.
 * Throws a unique violation, having stored nothing, when another writer changed one of the
 * records or opened a shift for the user since the context was read.
 */
export async function commitVersions(
  database: Database,
  arrival: Arrival,
  versions: NewVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const { rows } = await database.$client.query<{ sequenceNumbers: Record<string, number> }>({
    ...COMMIT_VERSIONS_STATEMENT,
    values: [
      JSON.stringify(versions.map(toVersionRow)),
      arrival.userId,
      arrival.receivedAt,
      listNotifications(versions).map((notification) => JSON.stringify(notification)),
    ],
  });
  const { sequenceNumbers } = getOnlyRow(rows);
  for (const { record } of versions) record.sequenceNumber = sequenceNumbers[record.id] ?? 0;
}
