import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { storedRecordSchema } from '../src/schemas/storedRecords.js';
import {
  buildAccessRecord,
  buildChatMessage,
  buildCorrection,
  buildLogNote,
  buildPatrolScan,
  buildShift,
  getInstant,
  MINUTE_MS,
} from './support/builders.js';
import { matchRefusal, useTestServer, type Team, type User } from './support/testServer.js';

const server = useTestServer();
let team: Team;
let guard: User;
let facilityId: string;

beforeAll(async () => {
  team = await server.createTeam();
  guard = await team.addMember();
  facilityId = team.facilityId;
});

const putAccess = (overrides: object, headers = {}) =>
  guard.putRecord(buildAccessRecord(facilityId, overrides), headers);

describe('a stored record', () => {
  test.each([
    ['access', buildAccessRecord],
    ['patrol-scan', buildPatrolScan],
    ['log-note', buildLogNote],
    ['shift', buildShift],
    ['chat-message', buildChatMessage],
  ])('of kind %s has its documented form in the response and the feed', async (_kind, build) => {
    const checkpointId = (await team.addCheckpoint()).id;

    const { body } = await guard.putRecord(build(facilityId, { checkpointId }));

    expect(storedRecordSchema.parse(body)).toEqual(body);
    expect(await guard.listRecords(facilityId)).toContainEqual(body);
  });

  test('takes its author from the session, not from the body', async () => {
    const { body } = await putAccess({ userId: randomUUID(), authorName: 'Someone else' });

    expect(body).toMatchObject({ userId: guard.userId, authorName: 'North gate' });
  });

  test('has its times in UTC, with createdAt defaulting to the event time', async () => {
    const { body } = await putAccess({ occurredAt: '2026-10-24T19:00:00+02:00' });

    expect(body).toMatchObject({
      occurredAt: '2026-10-24T17:00:00.000Z',
      createdAt: '2026-10-24T17:00:00.000Z',
    });
  });

  test('keeps an entryId and a shiftId that the server has not seen', async () => {
    const references = { entryId: randomUUID(), shiftId: randomUUID() };

    expect((await putAccess({ direction: 'out', ...references })).body).toMatchObject(references);
  });

  test('is the same after a replay that spells out its absent fields', async () => {
    const { body } = await guard.putRecord(buildAccessRecord(facilityId));

    expect((await guard.putRecord(body)).body).toEqual(body);
  });

  test('is the same after parallel and repeated uploads', async () => {
    const record = buildAccessRecord(facilityId);

    const responses = await Promise.all(Array.from({ length: 8 }, () => guard.putRecord(record)));
    const replay = await guard.putRecord({ ...record, id: record.id.toUpperCase() });

    expect(responses.map(({ body }) => body)).toEqual(Array(8).fill(replay.body));
    expect(await guard.listVersions(record)).toHaveLength(1);
  });
});

describe('clock skew', () => {
  test.each([
    [-9, false],
    [-11, true],
    [11, true],
  ])('for an event %i minutes from its arrival is %s', async (minutes, hasClockSkew) => {
    const { body } = await putAccess({ occurredAt: getInstant(minutes * MINUTE_MS) });

    expect(body.hasClockSkew).toBe(hasClockSkew);
  });

  test('comes with a positive offset for a device clock that is ahead', async () => {
    const { body } = await putAccess({}, { 'x-device-time': getInstant(600 * MINUTE_MS) });

    expect(Math.ceil(body.clockOffsetMs / MINUTE_MS)).toBe(600);
  });

  test('has no offset for an unreadable X-Device-Time', async () => {
    expect((await putAccess({}, { 'x-device-time': 'noon' })).body.clockOffsetMs).toBeNull();
  });
});

describe('validation', () => {
  test.each([
    ['ab 12 cde', 'AB12CDE'],
    ['ABC-123', 'ABC-123'],
    ['mu\u0308-ab\u00a012', 'MÜ-AB12'],
    ['А123ВС77', 'А123ВС77'],
    ['12가3456', '12가3456'],
    ['a b c d e f 1 2 3 4 5 6', 'ABCDEF123456'],
  ])('stores the plate %s as %s', async (plate, expectedPlate) => {
    expect((await putAccess({ plate })).body.plate).toBe(expectedPlate);
  });

  test.each(["O'Neill", '李', 'Müller', 'عائشة', '=1+1', '😀'.repeat(200)])(
    'stores the name %s whole',
    async (name) => {
      expect((await putAccess({ subject: 'person', name })).body.name).toBe(name);
    },
  );

  test('trims text and stores blank text as null', async () => {
    const { body } = await putAccess({ docId: ' 00123 ', note: '  ' });

    expect(body).toMatchObject({ docId: '00123', note: null });
  });

  test.each([
    ['a name of only spaces', 'name', { subject: 'person', name: '   ' }],
    ['a name of 201 characters', 'name', { name: 'a'.repeat(201) }],
    ['a vehicle with no plate', 'plate', { plate: null }],
    ['a plate of 1 character', 'plate', { plate: 'a ' }],
    ['a plate of 13 characters', 'plate', { plate: 'A'.repeat(13) }],
    ['NUL', 'note', { note: 'a\0b' }],
    ['a lone surrogate', 'note', { note: 'a\ud83d' }],
    ['the year 0000', 'occurredAt', { occurredAt: '0000-01-01T00:00:00Z' }],
    ['30 February', 'occurredAt', { occurredAt: '2026-02-30T00:00:00Z' }],
    [
      'a latitude of 91',
      'loc.lat',
      { loc: { lat: 91, lng: 0, accuracyM: 1, capturedAt: getInstant() } },
    ],
    ['an id that is no UUID', 'id', { id: 'one' }],
    ['an unknown kind', 'kind', { kind: 'memo' }],
  ])('refuses %s, naming %s', async (_description, field, overrides) => {
    expect(await putAccess(overrides)).toMatchObject(
      matchRefusal(422, 'validation_failed', `${field}:`),
    );
  });

  test.each([' ', 'a'.repeat(4001)])('refuses an empty or over-long note', async (text) => {
    const response = await guard.putRecord(buildLogNote(facilityId, { text }));

    expect(response).toMatchObject(matchRefusal(422, 'validation_failed', 'text:'));
  });

  test('refuses malformed JSON with 422', async () => {
    const response = await guard.request('PUT', `/records/access/${randomUUID()}`, '{"plate":');

    expect(response).toMatchObject(matchRefusal(422, 'validation_failed'));
  });

  test('refuses an unknown facility with 403', async () => {
    expect(await putAccess({ facilityId: randomUUID() })).toMatchObject(
      matchRefusal(403, 'forbidden'),
    );
  });

  test("refuses another facility's checkpoint", async () => {
    const checkpointId = (await (await server.createTeam()).addCheckpoint()).id;

    const response = await guard.putRecord(buildPatrolScan(facilityId, { checkpointId }));

    expect(response).toMatchObject(matchRefusal(422, 'unknown_checkpoint'));
  });

  test('accepts a scan of a retired checkpoint', async () => {
    const checkpointId = (await team.addCheckpoint()).id;
    await team.supervisor.patch(`/checkpoints/${checkpointId}`, { active: false });

    expect((await guard.putRecord(buildPatrolScan(facilityId, { checkpointId }))).status).toBe(200);
  });
});

describe('a batch', () => {
  test('returns one result for each item, in request order', async () => {
    const records = [
      buildLogNote(facilityId),
      buildLogNote(facilityId, { text: '' }),
      buildLogNote(randomUUID()),
      buildAccessRecord(facilityId),
    ];

    const results = await guard.putBatch([...records, null]);

    expect(results.map(({ id, record, error }) => [id, record?.id ?? error.code])).toEqual([
      [records[0]!.id, records[0]!.id],
      [records[1]!.id, 'validation_failed'],
      [records[2]!.id, 'forbidden'],
      [records[3]!.id, records[3]!.id],
      ['', 'validation_failed'],
    ]);
  });

  test('applies several revisions of one id in order', async () => {
    const note = buildLogNote(facilityId);

    await guard.putBatch([note, note, buildCorrection(note, { text: 'Second' })]);

    const versions = await guard.listVersions(note);
    expect(versions.map(({ record }) => record.text)).toEqual([note.text, 'Second']);
  });

  test('numbers 100 records in request order', async () => {
    const messages = Array.from({ length: 100 }, () => buildChatMessage(facilityId));

    const numbers = (await guard.putBatch(messages)).map(({ record }) => record.sequenceNumber);

    expect(numbers).toEqual(numbers.map((_number, index) => numbers[0] + index));
  });

  test('numbers the records of each facility separately', async () => {
    const [firstId, secondId] = [await team.addFacility(), await team.addFacility()];

    const results = await team.supervisor.putBatch(
      [firstId, secondId, firstId].map((id) => buildLogNote(id)),
    );

    expect(results.map(({ record }) => record.sequenceNumber)).toEqual([1, 1, 2]);
  });

  test('of 101 records is refused', async () => {
    const records = Array.from({ length: 101 }, () => buildLogNote(facilityId));

    expect(await guard.post('/records/batch', { records })).toMatchObject(
      matchRefusal(422, 'validation_failed', 'records:'),
    );
  });
});
