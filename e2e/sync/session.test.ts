import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { getPendingReason } from '../../src/domain/outbox';
import { MINUTE_MS, toIsoTime } from '../../src/domain/time';
import { endSession, eraseSession, restoreSession } from '../../src/store/authentication';
import {
  addMember,
  callApi,
  getServerAddresses,
  getServerRecords,
  signInMember,
} from '../support/builders';
import { launchSession, waitUntil } from '../support/headlessPhone';
import { buildEnvironment, installSession } from '../support/signIn';
import { connectAndUpload, openOfflinePhone } from './openPhone';

async function getEnvironment(phone) {
  return buildEnvironment(phone.device, (await getServerAddresses()).apiUrl);
}

async function switchUser(phone, { token, facilityId }) {
  await endSession(await getEnvironment(phone), phone.session);
  phone.device.network.setOnline(true);
  await installSession(phone.device, { ...(await getServerAddresses()), token, facilityId });
  phone.session = await launchSession(phone.device);
}

afterEach(() => jest.restoreAllMocks());

test('uploads nothing of the previous user for the next one', async () => {
  const { team, phone } = await openOfflinePhone();
  const guard = await addMember(team);
  await phone.saveEntry();

  await switchUser(phone, guard);
  await connectAndUpload(phone);

  expect(phone.getOutboxItems()).toEqual([]);
  expect(await getServerRecords({ ...team, supervisor: guard })).toEqual([]);
});

test('uploads the outbox at its user’s next sign-in', async () => {
  const { team, phone } = await openOfflinePhone();
  const entry = await phone.saveEntry();
  await switchUser(phone, await addMember(team));

  const supervisor = await signInMember(team.supervisor.email);
  await switchUser(phone, supervisor);
  await connectAndUpload(phone);

  expect(await getServerRecords({ ...team, supervisor })).toMatchObject([
    { id: entry.id, userId: supervisor.userId },
  ]);
});

test('does not restore erased data when a location fix arrives late', async () => {
  const { team, phone } = await openOfflinePhone();
  let resolveLocation;
  await phone.saveEntry({}, { location: new Promise((resolve) => (resolveLocation = resolve)) });
  await eraseSession(await getEnvironment(phone), phone.session);

  resolveLocation({ lat: -33.45, lng: -70.66, accuracyM: 8, capturedAt: toIsoTime(Date.now()) });
  await yieldToEventLoop();

  const userStore = phone.device.storage.openStore(`dutybook-user-${team.supervisor.userId}`);
  expect(await userStore.getAllKeys()).toEqual([]);
});

test('asks for a sign-in while the token is refused', async () => {
  const { team, phone } = await openOfflinePhone();
  await callApi(team.supervisor, 'POST /auth/sign-out');
  await phone.saveEntry();

  await connectAndUpload(phone);

  const [item] = phone.getOutboxItems();
  expect(getPendingReason(item, phone.getState().connection)).toBe('sign-in-again');
});

test('does not poll while the token is refused', async () => {
  const { team, phone } = await openOfflinePhone();
  await callApi(team.supervisor, 'POST /auth/sign-out');
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  await phone.restartApp((device) => device.network.setOnline(true));
  await waitUntil(() => phone.getState().connection.isTokenExpired);
  await phone.session.services.runAccountRefresh(() => {});
  const [pollServer] = setIntervalSpy.mock.calls.find(([, delayMs]) => delayMs === MINUTE_MS);
  const requestCount = phone.device.network.requestLines.length;

  pollServer();
  await yieldToEventLoop();

  expect(phone.device.network.requestLines).toHaveLength(requestCount);
});

describe('with a locked keychain', () => {
  async function openLockedPhone() {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { team, phone } = await openOfflinePhone();
    await phone.restartApp((device) => device.keychain.setLocked(true));
    return { team, phone };
  }

  test('starts and keeps a saved entry queued', async () => {
    const { phone } = await openLockedPhone();
    await phone.saveEntry();

    await connectAndUpload(phone);

    expect(phone.getOutboxItems()).toMatchObject([{ state: 'queued' }]);
  });

  test('does not ask for a sign-in', async () => {
    const { phone } = await openLockedPhone();
    await phone.saveEntry();

    await connectAndUpload(phone);

    expect(phone.getState().connection.isTokenExpired).toBe(false);
  });

  test('signs out', async () => {
    const { phone } = await openLockedPhone();
    const environment = await getEnvironment(phone);

    await endSession(environment, phone.session);

    expect(await restoreSession(environment)).toBeNull();
  });

  test('uploads once it is unlocked', async () => {
    const { team, phone } = await openLockedPhone();
    await phone.saveEntry();
    await connectAndUpload(phone);

    phone.device.keychain.setLocked(false);
    await connectAndUpload(phone);

    expect(await getServerRecords(team)).toHaveLength(1);
  });
});
