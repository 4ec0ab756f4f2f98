import { getOnlyRow, type Database } from '../../db/database.js';
import { buildStoredRecordSql } from '../../db/expressions.js';
import type { StoredRecord } from '../../schemas/storedRecords.js';
import type { Submission } from './submission.js';

export interface RecordHistory {
  current: StoredRecord;
  /** One for each stored version. */
  contentHashes: string[];
}

/** The stored state that decides what happens to a list of submissions. */
export interface WriteContext {
  histories: RecordHistory[];
  checkpoints: { id: string; facilityId: string }[];
  photos: { photoKey: string; facilityId: string }[];
  /** The caller's open shift, at any facility. */
  openShiftId: string | null;
}

export const SELECT_WRITE_CONTEXT_STATEMENT = {
  name: 'select_write_context',
  text: `
    SELECT
      (
        SELECT coalesce(json_agg(json_build_object(
          'current', ${buildStoredRecordSql('records')},
          'contentHashes', ARRAY(
            SELECT content_hash FROM record_revisions WHERE record_id = records.id
          )
        )), '[]')
        FROM records WHERE id = ANY($1::uuid[])
      ) AS histories,
      (
        SELECT coalesce(json_agg(json_build_object('id', id, 'facilityId', facility_id)), '[]')
        FROM checkpoints WHERE id = ANY($2::uuid[])
      ) AS checkpoints,
      (
        SELECT coalesce(json_agg(
          json_build_object('photoKey', photo_key, 'facilityId', facility_id)
        ), '[]')
        FROM media WHERE photo_key = ANY($3::text[])
      ) AS photos,
      (SELECT id FROM records WHERE user_id = $4 AND is_open_shift) AS "openShiftId"`,
};

/** Reads the context for `submissions` by `userId` in one round trip. */
export async function loadWriteContext(
  database: Database,
  userId: string,
  submissions: Submission[],
): Promise<WriteContext> {
  const inputs = submissions.map(({ input }) => input);
  const { rows } = await database.$client.query<WriteContext>({
    ...SELECT_WRITE_CONTEXT_STATEMENT,
    values: [
      submissions.map(({ id }) => id),
      inputs.flatMap((input) => ('checkpointId' in input ? [input.checkpointId] : [])),
      inputs.flatMap((input) => ('photoKey' in input && input.photoKey ? [input.photoKey] : [])),
      userId,
    ],
  });
  return getOnlyRow(rows);
}
