import { randomUUID } from 'node:crypto';
import { createJpeg } from '../../dev/fakes/jpeg';
import { callApi, type Schemas } from './api';
import type { TestMember, TestTeam } from './teams';

type RecordKind = Schemas['RecordKind'];
type StoredRecord<Kind extends RecordKind> = Extract<Schemas['StoredRecord'], { kind: Kind }>;

function buildDefaultFields(kind: RecordKind) {
  const now = new Date().toISOString();
  return {
    access: { direction: 'in', subject: 'person', name: 'Courier', occurredAt: now },
    'patrol-scan': { method: 'qr', occurredAt: now },
    'log-note': { text: 'All doors locked.', occurredAt: now },
    shift: { startAt: now },
    'chat-message': { text: 'Gate is clear.', sentAt: now },
  }[kind];
}

/**
 * Stores a record as `author`, as another phone would. `fields` override valid defaults; a patrol
 * scan needs `checkpointId`. Pass a stored record with a higher `revision` to revise it.
 */
export function putRecord<Kind extends RecordKind>(
  author: TestMember,
  kind: Kind,
  { id = randomUUID(), ...fields }: { id?: string; [field: string]: unknown } = {},
): Promise<StoredRecord<Kind>> {
  const isVehicle = kind === 'access' && 'plate' in fields && fields.plate !== null;
  return callApi(author, `PUT /records/${kind}/${id}`, {
    facilityId: author.facilityId,
    ...buildDefaultFields(kind),
    ...(isVehicle && { subject: 'vehicle', name: null }),
    ...fields,
  });
}

/** Uploads `jpeg` to the facility of `author` and resolves with its photo key. */
export async function uploadPhoto(author: TestMember, jpeg = createJpeg()): Promise<string> {
  const form = new FormData();
  form.append('photo', new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
  const requestLine = `POST /media?facility=${author.facilityId}`;
  return (await callApi<{ photoKey: string }>(author, requestLine, form)).photoKey;
}

/** Resolves with the current version of each record at the team's facility, in arrival order. */
export async function getServerRecords<Kind extends RecordKind>(
  { supervisor, facilityId }: Pick<TestTeam, 'supervisor' | 'facilityId'>,
  kind?: Kind,
): Promise<StoredRecord<Kind>[]> {
  const records: Schemas['StoredRecord'][] = [];
  let page: Schemas['FeedPage'] | undefined;
  do {
    const query = page ? `?since=${page.cursor}` : '';
    page = await callApi<Schemas['FeedPage']>(
      supervisor,
      `GET /facilities/${facilityId}/records${query}`,
    );
    records.push(...page.records);
  } while (page.hasMore);
  return records.filter((record): record is StoredRecord<Kind> => !kind || record.kind === kind);
}
