import { beforeAll, describe, expect, test } from 'vitest';
import {
  buildChatMessage,
  buildClockOut,
  buildCorrection,
  buildLogNote,
  buildShift,
  getInstant,
  MINUTE_MS,
  type RecordBody,
} from './support/builders.js';
import { matchRefusal, useTestServer, type Team, type User } from './support/testServer.js';

const server = useTestServer();
let team: Team;

beforeAll(async () => {
  team = await server.createTeam();
});

/** Stores a record as a new guard. */
async function storeRecord(build: (facilityId: string) => RecordBody = buildLogNote) {
  const guard = await team.addMember();
  const record = build(team.facilityId);
  return { guard, record, stored: (await guard.putRecord(record)).body };
}

const getCurrentShift = async (user: User) => (await user.get('/me')).body.currentShift;

describe('a correction', () => {
  test('becomes the current version, with who, when and why', async () => {
    const { record } = await storeRecord();
    const changes = { text: 'Corrected', revisedAt: getInstant(), correctionReason: 'Wrong door' };

    const { body } = await team.supervisor.putRecord(buildCorrection(record, changes));

    expect(body).toMatchObject({ ...changes, revision: 2, editorName: 'Control room' });
  });

  test('never changes the author, createdAt or receivedAt', async () => {
    const { record, stored } = await storeRecord();
    const { userId, authorName, createdAt, receivedAt } = stored;

    const { body } = await team.supervisor.putRecord(
      buildCorrection(record, { createdAt: getInstant(MINUTE_MS) }),
    );

    expect(body).toMatchObject({ userId, authorName, createdAt, receivedAt });
  });

  test('leaves the earlier version in the history', async () => {
    const { guard, record } = await storeRecord();

    await guard.putRecord(buildCorrection(record, { text: 'Corrected' }));

    expect(await guard.listVersions(record)).toMatchObject([
      { record: { revision: 1, text: record.text, editorName: null, correctionReason: null } },
      { record: { revision: 2, text: 'Corrected', editorName: 'North gate' } },
    ]);
  });

  test('stays current when the first revision arrives after it', async () => {
    const note = buildLogNote(team.facilityId);
    const { body: corrected } = await team.supervisor.putRecord(buildCorrection(note));

    expect((await team.supervisor.putRecord(note)).body).toEqual(corrected);
    expect(await team.supervisor.listVersions(note)).toMatchObject([
      { record: { revision: 1 } },
      { record: { revision: 2 } },
    ]);
  });

  test('wins a tie by arriving later, and a replay of the loser changes nothing', async () => {
    const { guard, record } = await storeRecord();
    const earlier = buildCorrection(record, { text: 'Earlier' });
    await guard.putRecord(earlier);
    await team.supervisor.putRecord(buildCorrection(record, { text: 'Later' }));

    expect((await guard.putRecord(earlier)).body.text).toBe('Later');
  });

  test('is kept beside others that arrive in parallel', async () => {
    const { guard, record } = await storeRecord();
    const corrections = [2, 3, 4, 5, 6, 7].map((revision) => buildCorrection(record, { revision }));

    await Promise.all(corrections.map((correction) => guard.putRecord(correction)));

    expect(await guard.listVersions(record)).toHaveLength(7);
    expect((await guard.putRecord(record)).body.revision).toBe(7);
  });

  test('needs a reason', async () => {
    const { guard, record } = await storeRecord();

    const response = await guard.putRecord(buildCorrection(record, { correctionReason: ' ' }));

    expect(response).toMatchObject(matchRefusal(422, 'validation_failed', 'correctionReason'));
  });

  test('by another guard is refused', async () => {
    const { record } = await storeRecord();
    const colleague = await team.addMember();

    expect(await colleague.putRecord(buildCorrection(record))).toMatchObject(
      matchRefusal(403, 'forbidden'),
    );
  });

  test("by a supervisor cannot pose as the author's first revision", async () => {
    const { record } = await storeRecord();

    expect(await team.supervisor.putRecord({ ...record, text: 'Altered' })).toMatchObject(
      matchRefusal(403, 'forbidden'),
    );
  });

  test("cannot take over another organization's record", async () => {
    const { record } = await storeRecord();
    const { supervisor, facilityId } = await server.createTeam();

    const response = await supervisor.putRecord(buildCorrection(record, { facilityId }));

    expect(response).toMatchObject(matchRefusal(422, 'validation_failed', 'id:'));
  });

  test('cannot change the kind', async () => {
    const { guard, record } = await storeRecord();

    const response = await guard.putRecord(buildShift(team.facilityId, { id: record.id }));

    expect(response).toMatchObject(matchRefusal(422, 'validation_failed', 'id:'));
  });

  test('of a chat message is refused', async () => {
    const { guard, record } = await storeRecord(buildChatMessage);

    expect(await guard.putRecord(buildCorrection(record))).toMatchObject(
      matchRefusal(422, 'validation_failed', 'revision'),
    );
  });
});

describe('voiding', () => {
  test('takes effect over a higher revision', async () => {
    const { guard, record } = await storeRecord();
    await guard.putRecord(buildCorrection(record, { revision: 5 }));

    const { body } = await guard.putRecord(buildCorrection(record, { isVoided: true }));

    expect(body).toMatchObject({ isVoided: true, revision: 2 });
  });

  test('is final: a later revision goes to the history only', async () => {
    const { guard, record } = await storeRecord();
    const { body: voided } = await guard.putRecord(buildCorrection(record, { isVoided: true }));

    expect((await guard.putRecord(buildCorrection(record, { revision: 3 }))).body).toEqual(voided);
    expect(await guard.listVersions(record)).toHaveLength(3);
  });

  test('a shift needs a reason', async () => {
    const { guard, record } = await storeRecord(buildShift);

    const response = await guard.putRecord({ ...record, revision: 2, isVoided: true });

    expect(response).toMatchObject(matchRefusal(422, 'validation_failed', 'correctionReason'));
  });

  test('an open shift ends it', async () => {
    const { guard, record } = await storeRecord(buildShift);

    await guard.putRecord(buildCorrection(record, { isVoided: true }));

    expect(await getCurrentShift(guard)).toBeNull();
  });
});

describe('a shift', () => {
  test("is the user's current shift on another phone", async () => {
    const { guard, stored } = await storeRecord(buildShift);

    expect(await getCurrentShift(await server.signIn(guard.email))).toEqual(stored);
  });

  test('is closed by a clock-out with its handover note', async () => {
    const { guard, record } = await storeRecord(buildShift);

    const { body } = await guard.putRecord(
      buildClockOut(record, { handoverNote: 'Key 14 is out' }),
    );

    expect(body.handoverNote).toBe('Key 14 is out');
    expect(await getCurrentShift(guard)).toBeNull();
  });

  test('stays closed when its clock-in arrives after its clock-out', async () => {
    const guard = await team.addMember();
    const shift = buildShift(team.facilityId);
    const { body: closed } = await guard.putRecord(buildClockOut(shift));

    expect((await guard.putRecord(shift)).body).toEqual(closed);
  });

  test("stays closed when a supervisor's correction of the open shift arrives later", async () => {
    const { guard, record } = await storeRecord(buildShift);
    const { body: closed } = await guard.putRecord(buildClockOut(record));

    expect(
      (await team.supervisor.putRecord(buildCorrection(record, { revision: 3 }))).body,
    ).toEqual(closed);
  });

  test('is closed by a clock-out with a lower revision', async () => {
    const { guard, record } = await storeRecord(buildShift);
    await team.supervisor.putRecord(buildCorrection(record, { revision: 3 }));

    await guard.putRecord(buildClockOut(record));

    expect(await getCurrentShift(guard)).toBeNull();
  });

  test('cannot end before it starts', async () => {
    const shift = buildShift(team.facilityId, { endAt: getInstant(-60 * MINUTE_MS) });

    expect(await team.supervisor.putRecord(shift)).toMatchObject(
      matchRefusal(422, 'validation_failed', 'endAt'),
    );
  });

  test('is one of several parallel clock-ins, and the others are refused', async () => {
    const guard = await team.addMember();

    const responses = await Promise.all(
      [1, 2, 3].map(() => guard.putRecord(buildShift(team.facilityId))),
    );

    expect(responses.map(({ body }) => body.code ?? 'stored').sort()).toEqual([
      'shift_already_open',
      'shift_already_open',
      'stored',
    ]);
  });

  test('is accepted in its closed revision while another is open', async () => {
    const { guard } = await storeRecord(buildShift);

    expect((await guard.putRecord(buildClockOut(buildShift(team.facilityId)))).status).toBe(200);
  });

  test('can start in the batch that closes and then corrects the previous one', async () => {
    const { guard, record } = await storeRecord(buildShift);
    const clockOut = buildClockOut(record);
    const nextShift = buildShift(team.facilityId);

    await guard.putBatch([clockOut, nextShift, buildCorrection(clockOut, { revision: 3 })]);

    expect((await getCurrentShift(guard)).id).toBe(nextShift.id);
  });

  test('cannot start twice in one batch', async () => {
    const guard = await team.addMember();

    const results = await guard.putBatch([
      buildShift(team.facilityId),
      buildShift(team.facilityId),
    ]);

    expect(results).toMatchObject([
      { record: { endAt: null } },
      { error: { code: 'shift_already_open' } },
    ]);
  });
});
