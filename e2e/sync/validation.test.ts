// Whatever the app's validation accepts, the server accepts and stores unchanged.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import {
  accessSchema,
  chatTextSchema,
  correctionReasonSchema,
  emailSchema,
  MAX_LENGTH,
  nameSchema,
  noteTextSchema,
  optionalNoteSchema,
} from '../../src/domain/validation';
import { addCheckpoints, callApi, createTeam } from '../support/builders';

const SEED = 1;
const BATCH_SIZE = 25;
const BATCH_COUNT = 20;

/** Characters that trimming, case mapping, normalization, JSON or PostgreSQL treat specially. */
const SPECIAL_CHARACTERS = [
  ...' \t\r\n\u0085\u00A0\u2000\u200B\u2028\uFEFF\0"\\\'%',
  ...'\u0301\u0307\u0308\u0323\u0344\u0345aeiIİıßŉǰΐᾳﬃÅ\u1100\u1161\u11A8क़😀',
  '\uD800',
  '\uDC00',
];

const characterArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

/** Short texts of any characters, and texts whose length is around `maxLength`. */
function createTextArbitrary(maxLength) {
  const shortText = fc.string({ unit: characterArbitrary });
  const longText = fc
    .tuple(
      characterArbitrary,
      fc.integer({ min: maxLength - 3, max: maxLength }),
      characterArbitrary,
    )
    .map(([character, length, lastCharacter]) => character.repeat(length) + lastCharacter);
  return fc.oneof({ weight: 4, arbitrary: shortText }, longText);
}

/** The output of `schema` for the typed values that it accepts. */
function keepAccepted(schema, inputArbitrary) {
  return inputArbitrary
    .map((input) => schema.safeParse(input))
    .filter(({ success }) => success)
    .map(({ data }) => data);
}

const typedName = createTextArbitrary(MAX_LENGTH.name);
const typedNote = createTextArbitrary(MAX_LENGTH.note);
const optionalNote = keepAccepted(optionalNoteSchema, typedNote);
const correctionReason = keepAccepted(
  correctionReasonSchema,
  createTextArbitrary(MAX_LENGTH.correctionReason),
);

/** Any time that a phone's clock can be set to. */
const time = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** JSON has no negative zero. */
const createNumberArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const loc = fc.option(
  fc.record({
    lat: createNumberArbitrary(-90, 90),
    lng: createNumberArbitrary(-180, 180),
    accuracyM: createNumberArbitrary(0, 1e7),
    capturedAt: time,
  }),
);

const accessFields = keepAccepted(
  accessSchema,
  fc.record({
    direction: fc.constantFrom('in', 'out'),
    subject: fc.constantFrom('person', 'vehicle'),
    plate: createTextArbitrary(MAX_LENGTH.plate),
    name: typedName,
    docId: typedName,
    destination: typedName,
    note: typedNote,
  }),
);

const plateFields = keepAccepted(
  accessSchema,
  createTextArbitrary(MAX_LENGTH.plate).map((plate) => ({
    ...{ direction: 'in', subject: 'vehicle', plate },
    ...{ name: '', docId: '', destination: '', note: '' },
  })),
);

const observation = fc.record({ loc, occurredAt: time });
const noteFields = fc.record({ text: keepAccepted(noteTextSchema, typedNote) });
const shiftTimes = fc.tuple(time, time).map((times) => {
  const [startAt, endAt] = times.sort();
  return { startAt, endAt };
});

let team;
let checkpointId;

beforeAll(async () => {
  team = await createTeam();
  [{ id: checkpointId }] = await addCheckpoints(team, ['Loading dock']);
});

test.each([
  ['an access record', 'access', [accessFields, observation]],
  ['a plate', 'access', [plateFields, observation]],
  ['a log note', 'log-note', [noteFields, observation]],
  [
    'a correction',
    'log-note',
    [
      noteFields,
      observation,
      fc.record({ revision: fc.constant(2), correctionReason, isVoided: fc.boolean() }),
    ],
  ],
  [
    'a patrol scan',
    'patrol-scan',
    [observation, fc.constantFrom('qr', 'manual').map((method) => ({ method, checkpointId }))],
  ],
  [
    'a shift',
    'shift',
    [shiftTimes, fc.record({ startLoc: loc, endLoc: loc, handoverNote: optionalNote })],
  ],
  [
    'a chat message',
    'chat-message',
    [
      fc.record({
        text: keepAccepted(chatTextSchema, createTextArbitrary(MAX_LENGTH.chatMessage)),
        sentAt: time,
      }),
    ],
  ],
])('stores %s that the app accepts unchanged', async (_, kind, fieldArbitraries) => {
  const fieldsArbitrary = fc.tuple(...fieldArbitraries).map((parts) => Object.assign({}, ...parts));
  const batchArbitrary = fc.array(fieldsArbitrary, {
    minLength: 1,
    maxLength: BATCH_SIZE,
    size: 'max',
  });
  const { facilityId, supervisor } = team;

  const property = fc.asyncProperty(batchArbitrary, async (batch) => {
    const records = batch.map((fields) => ({ ...fields, kind, facilityId, id: randomUUID() }));
    await callApi(supervisor, 'POST /records/batch', { records });

    // The answer to a replay is read back from the database.
    const { results } = await callApi(supervisor, 'POST /records/batch', { records });
    expect(results).toMatchObject(records.map((record) => ({ record })));
  });

  await fc.assert(property, { seed: SEED, numRuns: BATCH_COUNT });
});

test('stores a facility name and instructions that the app accepts unchanged', async () => {
  const changesArbitrary = fc.record({
    name: keepAccepted(nameSchema, typedName),
    instructions: optionalNote,
  });

  const property = fc.asyncProperty(changesArbitrary, async (changes) => {
    const facility = await callApi(
      team.supervisor,
      `PATCH /facilities/${team.facilityId}`,
      changes,
    );
    expect(facility).toMatchObject(changes);
  });

  await fc.assert(property, { seed: SEED });
});

test('invites an e-mail address that the app accepts unchanged', async () => {
  const typedEmail = fc.oneof(
    fc.mixedCase(fc.emailAddress()).map((email) => ` ${email} `),
    fc.stringMatching(/^[\w'+.-]{1,70}@([a-z0-9-]{1,70}\.){1,3}[a-z]{2,70}$/, { size: 'max' }),
  );
  const emails = new Set(
    fc.sample(keepAccepted(emailSchema, typedEmail), { seed: SEED, numRuns: 30 }),
  );
  const invitation = { displayName: 'North gate', role: 'guard', facilityIds: [team.facilityId] };

  const members = await Promise.all(
    [...emails].map((email) =>
      callApi(team.supervisor, `POST /organizations/${team.orgId}/members`, {
        ...invitation,
        email,
      }),
    ),
  );

  expect(members.map(({ email }) => email)).toEqual([...emails]);
});
