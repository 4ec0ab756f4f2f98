import {
  createHold,
  dropRequest,
  dropResponse,
  respondAsCaptivePortal,
  respondWith,
} from '../../dev/fakes/interceptors';
import { retryItems, sendWithoutPhoto } from '../../src/store/thunks/outbox';
import { reviseRecord } from '../../src/store/thunks/records';
import { callApi, getServerRecords, queryDatabase } from '../support/builders';
import { waitUntil } from '../support/headlessPhone';
import { connectAndUpload, openOfflinePhone } from './openPhone';

const RECORD_UPLOAD = /^(PUT|POST) \/records/;
const PHOTO_UPLOAD = /^POST \/media/;

async function saveEntries(phone, entryCount) {
  const entries = [];
  for (let index = 0; index < entryCount; index++) {
    entries.push(await phone.saveEntry({ plate: `CAR${index}` }));
  }
  return entries;
}

test.each([
  ['before the photo upload', PHOTO_UPLOAD, 'request'],
  ['after the photo upload', PHOTO_UPLOAD, 'response'],
  ['before the record upload', RECORD_UPLOAD, 'request'],
  ['before the acknowledgement', RECORD_UPLOAD, 'response'],
])('stores one record and one photo when the app is killed %s', async (_, match, phase) => {
  const { team, phone } = await openOfflinePhone();
  const entry = await phone.saveEntry({}, { draftPhotoPath: await phone.takePhoto() });
  const hold = createHold(phase);
  phone.device.network.addInterceptor(hold.interceptor, { match });
  phone.device.network.setOnline(true);
  await hold.reached;

  await phone.restartApp();
  await phone.waitUntilSynced();

  const photos = await queryDatabase('select * from media where facility_id = $1', [
    team.facilityId,
  ]);
  expect(photos).toHaveLength(1);
  expect(await getServerRecords(team)).toMatchObject([
    { id: entry.id, photoKey: expect.any(String) },
  ]);
});

test('stores a record once when its acknowledgement is lost', async () => {
  const { team, phone } = await openOfflinePhone();
  const entry = await phone.saveEntry();
  phone.device.network.addInterceptor(dropResponse, { match: RECORD_UPLOAD, maxCount: 1 });

  await connectAndUpload(phone);
  await connectAndUpload(phone);

  expect(await getServerRecords(team)).toMatchObject([{ id: entry.id, revision: 1 }]);
});

test('syncs the other 199 items when item 1 of 200 fails every time', async () => {
  const { team, phone } = await openOfflinePhone();
  const [failingEntry] = await saveEntries(phone, 200);
  phone.device.network.addInterceptor((request, forward) =>
    String(request.config.data).includes(failingEntry.id)
      ? respondWith(500)(request, forward)
      : forward(),
  );

  await connectAndUpload(phone);

  expect(phone.getOutboxItems()).toMatchObject([{ payload: failingEntry, state: 'queued' }]);
  expect(await getServerRecords(team)).toHaveLength(199);
});

test.each([
  ['a Wi-Fi login page answers 200 with HTML', respondAsCaptivePortal],
  ['a 200 holds JSON that is not the record', respondWith(200, { ok: true })],
  ['the server returns 500', respondWith(500, { code: 'internal_error', message: 'Failed' })],
  ['the server returns 429', respondWith(429, { code: 'rate_limited', message: 'Slow down' })],
  ['a proxy returns 403 with its own page', respondWith(403, '<h1>Blocked</h1>')],
])('keeps the item queued when %s', async (_, interceptor) => {
  // An opened socket or a finished pull would start another upload during the assertion.
  const { phone } = await openOfflinePhone({ WebSocket: undefined });
  phone.device.network.addInterceptor(dropRequest, { match: /^GET/ });
  await phone.saveEntry();
  phone.device.network.addInterceptor(interceptor, { match: RECORD_UPLOAD });

  await connectAndUpload(phone);

  expect(phone.getOutboxItems()).toMatchObject([{ state: 'queued' }]);
});

test('rejects only the item that the server refuses', async () => {
  const { phone } = await openOfflinePhone();
  const invalidEntry = await phone.saveEntry({ plate: 'A' });
  await phone.saveEntry();

  await connectAndUpload(phone);

  expect(phone.getOutboxItems()).toMatchObject([
    { payload: invalidEntry, state: 'rejected', lastError: 'validation_failed' },
  ]);
});

test('clears a rejected revision when a later one is accepted', async () => {
  const { phone } = await openOfflinePhone();
  const entry = await phone.saveEntry({ plate: 'A' });
  await connectAndUpload(phone);

  await phone.session.store.dispatch(
    reviseRecord(entry, { plate: 'AB1', correctionReason: 'Typo' }),
  );
  await connectAndUpload(phone);

  expect(phone.getOutboxItems()).toEqual([]);
});

test('sends each item once when reconnect, foreground and Retry fire together', async () => {
  const { team, phone } = await openOfflinePhone();
  await saveEntries(phone, 150);

  phone.device.network.setOnline(true);
  phone.device.system.setForeground(false);
  phone.device.system.setForeground(true);
  await Promise.all([connectAndUpload(phone), connectAndUpload(phone)]);

  const uploadLines = phone.device.network.requestLines.filter((line) => RECORD_UPLOAD.test(line));
  expect(uploadLines).toEqual(['POST /records/batch', 'POST /records/batch']);
  expect(await getServerRecords(team)).toHaveLength(150);
});

test('holds the upload until the location fix is attached', async () => {
  const { team, phone } = await openOfflinePhone();
  const loc = { lat: -33.45, lng: -70.66, accuracyM: 8, capturedAt: new Date().toISOString() };
  let resolveLocation;
  await phone.saveEntry({}, { location: new Promise((resolve) => (resolveLocation = resolve)) });
  await connectAndUpload(phone);

  resolveLocation(loc);
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([{ loc }]);
});

test('uploads a record whose location fix was pending when the app was killed', async () => {
  const { team, phone } = await openOfflinePhone();
  await phone.saveEntry({}, { location: new Promise(() => {}) });

  await phone.restartApp((device) => device.network.setOnline(true));
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([{ loc: null }]);
});

test('uploads pending photos after the documents directory has moved', async () => {
  const { team, phone } = await openOfflinePhone();
  await phone.saveEntry({}, { draftPhotoPath: await phone.takePhoto() });

  await phone.restartApp((device) => device.files.moveDocumentsDirectory());
  await connectAndUpload(phone);

  expect(await getServerRecords(team)).toMatchObject([{ photoKey: expect.any(String) }]);
});

test('sends a record without its photo when the file is missing', async () => {
  const { team, phone } = await openOfflinePhone();
  await phone.saveEntry({}, { draftPhotoPath: await phone.takePhoto() });
  await phone.device.files.removePath(phone.getOutboxItems()[0].photoLocalPath);
  await connectAndUpload(phone);

  await phone.session.store.dispatch(sendWithoutPhoto(phone.getOutboxItems()[0]));

  expect(await getServerRecords(team)).toMatchObject([{ photoKey: null }]);
});

test('does not hold other records behind a photo that keeps failing', async () => {
  const { team, phone } = await openOfflinePhone();
  await phone.saveEntry({}, { draftPhotoPath: await phone.takePhoto() });
  const plainEntry = await phone.saveEntry();
  phone.device.network.addInterceptor(respondWith(500), { match: PHOTO_UPLOAD });

  await connectAndUpload(phone);

  expect(await getServerRecords(team)).toMatchObject([{ id: plainEntry.id }]);
});

test('sends a new record ahead of the rest of a photo backlog', async () => {
  const { team, phone } = await openOfflinePhone();
  for (let index = 0; index < 8; index++) {
    await phone.saveEntry({}, { draftPhotoPath: await phone.takePhoto() });
  }
  const hold = createHold('request');
  phone.device.network.addInterceptor(hold.interceptor, { match: PHOTO_UPLOAD });
  phone.device.network.setOnline(true);
  await hold.reached;
  const newEntry = await phone.saveEntry();

  hold.release();
  await phone.waitUntilSynced();

  const serverIds = (await getServerRecords(team)).map(({ id }) => id);
  expect(serverIds.indexOf(newEntry.id)).toBe(5);
});

test('keeps the photo of an entry that is corrected before it syncs', async () => {
  const { team, phone } = await openOfflinePhone();
  const entry = await phone.saveEntry({}, { draftPhotoPath: await phone.takePhoto() });
  await phone.session.store.dispatch(
    reviseRecord(entry, { plate: 'AB1', correctionReason: 'Typo' }),
  );

  await connectAndUpload(phone);

  const { versions } = await callApi(team.supervisor, `GET /records/access/${entry.id}/revisions`);
  expect(versions.map(({ record }) => record.photoKey)).toEqual([
    expect.any(String),
    versions[0].record.photoKey,
  ]);
});

test('syncs at once when the connection returns during the longest backoff', async () => {
  const { phone } = await openOfflinePhone();
  const { clock, network } = phone.device;
  await phone.saveEntry();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await phone.session.store.dispatch(retryItems());
  for (let failureCount = 1; failureCount < 8; failureCount++) {
    await jest.advanceTimersByTimeAsync(
      phone.getState().connection.nextAttemptAtMs - clock.getTimeMs() + 1,
    );
  }
  const backoffMs = phone.getState().connection.nextAttemptAtMs - clock.getTimeMs();
  jest.useRealTimers();

  network.setOnline(true);

  expect(backoffMs).toBeGreaterThan(3.5 * 60_000);
  await waitUntil(() => phone.getOutboxItems().length === 0);
});
