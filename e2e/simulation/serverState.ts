import type { Site } from './site';

/** One stored version of a record, with its own fields and its envelope side by side. */
export interface ServerVersion {
  id: string;
  kind: string;
  userId: string;
  revision: number;
  isVoided: boolean;
  endAt?: string | null;
  photoKey?: string | null;
  [field: string]: unknown;
}

export interface ServerRecord {
  current: ServerVersion;
  /** In the order of arrival. */
  history: { editorId: string; version: ServerVersion }[];
}

export type ServerState = Awaited<ReturnType<typeof readServerState>>;

function buildVersionSql(table: string): string {
  return `${table}.fields || jsonb_build_object(
    'id', records.id, 'kind', records.kind, 'userId', records.user_id,
    'revision', ${table}.revision, 'isVoided', ${table}.is_voided,
    'correctionReason', ${table}.correction_reason
  )`;
}

const SELECT_RECORDS_SQL = `
  select ${buildVersionSql('records')} as current, (
    select coalesce(json_agg(
      json_build_object('editorId', editor_id, 'version', ${buildVersionSql('record_revisions')})
      order by arrival_number
    ), '[]')
    from record_revisions where record_id = records.id
  ) as history
  from records where facility_id = $1`;

/** Reads the facility's records from the database, and downloads each of their photos. */
export async function readServerState(site: Site) {
  const { rows: records } = await site.database.query<ServerRecord>(SELECT_RECORDS_SQL, [
    site.facilityId,
  ]);
  const versions = records.flatMap(({ history }) => history.map(({ version }) => version));
  const photoKeys = new Set(versions.flatMap(({ photoKey }) => photoKey ?? []));
  const token = photoKeys.size > 0 && (await site.issueToken(site.supervisor.userId));
  const photoByKey = new Map<string, Buffer>();
  for (const photoKey of photoKeys) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(`${site.apiUrl}/media/${photoKey}`, { headers });
    photoByKey.set(photoKey, Buffer.from(await response.arrayBuffer()));
  }
  return { records, photoByKey };
}
