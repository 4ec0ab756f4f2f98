// SQL expressions shared by Drizzle queries and the prepared statements of the write path.

/** `column` in the `toISOString()` form. */
export function formatInstantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A `records` row as a `StoredRecord`, with the values of one version taken from `versionTable`. */
export function buildStoredRecordSql(versionTable: 'records' | 'record_revisions'): string {
  return `${versionTable}.fields || jsonb_build_object(
    'id', records.id,
    'kind', records.kind,
    'facilityId', records.facility_id,
    'userId', records.user_id,
    'authorName', records.author_name,
    'createdAt', ${formatInstantSql('records.created_at')},
    'receivedAt', ${formatInstantSql('records.received_at')},
    'clockOffsetMs', records.clock_offset_ms,
    'sequenceNumber', records.sequence_number,
    'revision', ${versionTable}.revision,
    'revisedAt', ${formatInstantSql(`${versionTable}.revised_at`)},
    'editorName', ${versionTable}.editor_name,
    'correctionReason', ${versionTable}.correction_reason,
    'isVoided', ${versionTable}.is_voided,
    'hasClockSkew', ${versionTable}.has_clock_skew
  )`;
}

/** The facility ids of a `members` row: for a supervisor, all of the organization's. */
export const MEMBER_FACILITY_IDS_SQL = `CASE members.role
  WHEN 'supervisor' THEN ARRAY(
    SELECT facilities.id FROM facilities
    WHERE facilities.org_id = members.org_id
    ORDER BY facilities.created_at
  )
  ELSE members.facility_ids
END`;
