import { randomUUID } from 'node:crypto';

import { dropRequest } from '../../dev/fakes/interceptors';
import { DAY_MS, toIsoTime } from '../../src/domain/time';
import { splitIntoChunks } from '../../src/services/splitIntoChunks';
import { selectLoadedFromMs, selectRecords } from '../../src/store/selectors/records';
import { loadOlderRecords, readRecords } from '../../src/store/thunks/history';
import { pullRecords } from '../../src/store/thunks/sync';
import { callApi, createTeam, putRecord } from '../support/builders';
import { waitUntil } from '../support/headlessPhone';
import { openPhone } from './openPhone';

/** Stores one note for each of `agesInDays`. */
async function putNotes({ supervisor, facilityId }, agesInDays) {
  const nowMs = Date.now();
  const notes = agesInDays.map((ageInDays) => ({
    kind: 'log-note',
    id: randomUUID(),
    facilityId,
    text: 'All doors locked.',
    occurredAt: toIsoTime(nowMs - ageInDays * DAY_MS),
  }));
  for (const records of splitIntoChunks(notes, 100)) {
    await callApi(supervisor, 'POST /records/batch', { records });
  }
}

function getNotes(phone, { facilityId }) {
  return selectRecords(phone.getState(), facilityId, 'log-note');
}

async function scrollToEnd(phone, { facilityId }) {
  let result = { isComplete: true };
  while (result.isComplete && selectLoadedFromMs(phone.getState(), facilityId, ['log-note']) > 0) {
    result = await phone.session.store.dispatch(loadOlderRecords(facilityId, ['log-note'], 30));
  }
  return result;
}

const ONE_A_DAY = Array.from({ length: 1_200 }, (_, index) => index + 0.5);

test('keeps only the recent period in memory', async () => {
  const team = await createTeam();
  await putNotes(team, ONE_A_DAY);

  const phone = await openPhone(team.supervisor, { isOnline: false });

  await waitUntil(() => getNotes(phone, team).length > 1);
  expect(getNotes(phone, team)).toHaveLength(30);
});

test('reaches the very first record by loading older days', async () => {
  const team = await createTeam();
  await putNotes(team, ONE_A_DAY);
  const phone = await openPhone(team.supervisor);

  await scrollToEnd(phone, team);

  expect(new Set(getNotes(phone, team).map((note) => note.id)).size).toBe(1_200);
});

test('reports an incomplete history when older days need a connection', async () => {
  const team = await createTeam();
  await putNotes(team, ONE_A_DAY);
  const phone = await openPhone(team.supervisor, { isOnline: false });

  expect(await scrollToEnd(phone, team)).toEqual({ isComplete: false });
});

test('downloads more than a page of records that share one millisecond', async () => {
  const team = await createTeam();
  await putNotes(team, Array(700).fill(40));
  const phone = await openPhone(team.supervisor);

  await scrollToEnd(phone, team);

  expect(getNotes(phone, team)).toHaveLength(700);
});

test('lists a record under its corrected time', async () => {
  const team = await createTeam();
  const note = await putRecord(team.supervisor, 'log-note');
  const phone = await openPhone(team.supervisor);
  const correctedMs = Date.now() - 90 * DAY_MS;

  await putRecord(team.supervisor, 'log-note', {
    ...note,
    revision: 2,
    correctionReason: 'Wrong date',
    occurredAt: toIsoTime(correctedMs),
  });
  await waitUntil(() => getNotes(phone, team).length === 0);

  const range = { fromMs: correctedMs, toMs: correctedMs + 1 };
  const notes = await phone.session.store.dispatch(readRecords(team.facilityId, 'log-note', range));
  expect(notes).toMatchObject([{ id: note.id, revision: 2 }]);
});

test('lists recent records again after the clock was set back from a wrong year', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'log-note');
  const phone = await openPhone(team.supervisor, { isOnline: false, clockOffsetMs: 400 * DAY_MS });

  phone.device.system.setForeground(false);
  phone.device.clock.setTimeMs(Date.now());
  phone.device.system.setForeground(true);

  await waitUntil(() => getNotes(phone, team).length > 0);
  expect(getNotes(phone, team)).toHaveLength(1);
});

test('does not download a complete history again when the clock was reset to 1970', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'log-note');
  const phone = await openPhone(team.supervisor, { clockOffsetMs: DAY_MS - Date.now() });
  phone.device.network.addInterceptor(dropRequest, { match: /^GET .*\/history/ });

  await expect(phone.session.store.dispatch(pullRecords(team.facilityId))).resolves.toBeUndefined();
});
