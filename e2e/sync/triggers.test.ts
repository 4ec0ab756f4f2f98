import { dropRequest, respondWith } from '../../dev/fakes/interceptors';
import { MINUTE_MS } from '../../src/domain/time';
import { selectCheckpoints } from '../../src/store/selectors/account';
import { selectRecords } from '../../src/store/selectors/records';
import {
  addCheckpoints,
  addFacility,
  createTeam,
  getServerRecords,
  putRecord,
} from '../support/builders';
import { waitUntil } from '../support/headlessPhone';
import { openPhone, waitForLaunchPull } from './openPhone';

const MIN_BACKOFF_MS = 5_000;

/** Opens an online phone that has no socket, and whose first backoff never ends by itself. */
async function openIdlePhone() {
  const team = await createTeam();
  const startTimer = globalThis.setTimeout;
  jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs) =>
      startTimer(delayMs === MIN_BACKOFF_MS ? () => {} : callback, delayMs),
    );
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const phone = await openPhone(team.supervisor, { WebSocket: undefined });
  await waitForLaunchPull(phone);
  const [pollServer] = setIntervalSpy.mock.calls.find(([, delayMs]) => delayMs === MINUTE_MS);
  return { team, phone, pollServer };
}

async function saveFailingEntry(phone, interceptor) {
  phone.device.network.addInterceptor(interceptor, { match: /^PUT /, maxCount: 1 });
  await phone.saveEntry();
  await waitUntil(() => phone.getState().connection.nextAttemptAtMs !== null);
}

afterEach(() => jest.restoreAllMocks());

test('the 60-second poll sends an item that lost the connection', async () => {
  const { team, phone, pollServer } = await openIdlePhone();
  await saveFailingEntry(phone, dropRequest);

  pollServer();
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toHaveLength(1);
});

test('the 60-second poll downloads the records of another phone', async () => {
  const { team, phone, pollServer } = await openIdlePhone();
  const note = await putRecord(team.supervisor, 'log-note');
  const getNotes = () => selectRecords(phone.getState(), team.facilityId, 'log-note');

  pollServer();
  await waitUntil(() => getNotes().length > 0);

  expect(getNotes()).toEqual([note]);
});

test('returning to the foreground skips the backoff', async () => {
  const { team, phone } = await openIdlePhone();
  await saveFailingEntry(phone, respondWith(500));

  phone.device.system.setForeground(false);
  phone.device.system.setForeground(true);
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toHaveLength(1);
});

test('a sync downloads the checkpoints of a facility that was never selected', async () => {
  const team = await createTeam();
  const depot = await addFacility(team, 'Depot');
  await addCheckpoints(team, ['Gate'], depot.id);

  const phone = await openPhone(team.supervisor, { isOnline: false });

  expect(selectCheckpoints(phone.getState(), depot.id)).toMatchObject([{ name: 'Gate' }]);
});
