import { dropRequest } from '../../dev/fakes/interceptors';
import { DAY_MS, toIsoTime } from '../../src/domain/time';
import { refreshAccount } from '../../src/store/thunks/account';
import { reviseRecord } from '../../src/store/thunks/records';
import { callApi, getServerRecords, lapsePlan } from '../support/builders';
import { connectAndUpload, openOfflinePhone } from './openPhone';

function correctPlate(phone, entry, plate) {
  return phone.session.store.dispatch(reviseRecord(entry, { plate, correctionReason: 'Typo' }));
}

async function listServerPlates(team, entry) {
  const { versions } = await callApi(team.supervisor, `GET /records/access/${entry.id}/revisions`);
  return versions.map(({ record }) => record.plate);
}

/** Leaves an entry rejected for the subscription, on a phone that is offline again. */
async function saveRejectedEntry(team, phone) {
  const entry = await phone.saveEntry({ plate: 'AB1' });
  await lapsePlan(team, new Date(Date.now() - DAY_MS));
  await connectAndUpload(phone);
  phone.device.network.setOnline(false);
  return entry;
}

const extendTrial = (team) => lapsePlan(team, new Date(Date.now() + DAY_MS));

test('keeps both of two corrections that are saved at the same moment', async () => {
  const { team, phone } = await openOfflinePhone();
  const entry = await phone.saveEntry({ plate: 'AB1' });
  await Promise.all([correctPlate(phone, entry, 'AB2'), correctPlate(phone, entry, 'AB3')]);

  await phone.restartApp();
  await connectAndUpload(phone);

  expect(await listServerPlates(team, entry)).toEqual(['AB1', 'AB2', 'AB3']);
});

test('keeps the photo when correcting a synced entry outside the loaded period', async () => {
  const { team, phone } = await openOfflinePhone();
  const occurredAt = toIsoTime(Date.now() - 90 * DAY_MS);
  const entry = await phone.saveEntry({ occurredAt }, { draftPhotoPath: await phone.takePhoto() });
  await connectAndUpload(phone);

  await correctPlate(phone, entry, 'AB2');
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([
    { revision: 2, photoKey: expect.any(String) },
  ]);
});

test('uploads a photo once for all unsent revisions of its entry', async () => {
  const { phone } = await openOfflinePhone();
  const entry = await phone.saveEntry({}, { draftPhotoPath: await phone.takePhoto() });
  await correctPlate(phone, entry, 'AB2');

  await connectAndUpload(phone);

  const { requestLines } = phone.device.network;
  expect(requestLines.filter((line) => line.startsWith('POST /media'))).toHaveLength(1);
});

test('keeps a location fix that arrives while a correction is being saved', async () => {
  const { team, phone } = await openOfflinePhone();
  const loc = { lat: -33.45, lng: -70.66, accuracyM: 8, capturedAt: toIsoTime(Date.now()) };
  let resolveLocation;
  const location = new Promise((resolve) => (resolveLocation = resolve));
  const entry = await phone.saveEntry({}, { location });

  await Promise.all([correctPlate(phone, entry, 'AB2'), resolveLocation(loc)]);
  phone.device.network.setOnline(true);
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([{ revision: 2, loc }]);
});

test('sends the original after all when the correction of a rejected entry is accepted', async () => {
  const { team, phone } = await openOfflinePhone();
  const entry = await saveRejectedEntry(team, phone);
  await extendTrial(team);
  phone.device.network.addInterceptor(dropRequest, { match: /^GET/ });

  await correctPlate(phone, entry, 'AB2');
  await connectAndUpload(phone);

  expect(await listServerPlates(team, entry)).toEqual(['AB1', 'AB2']);
});

test('sends an entry that was rejected for the subscription once the trial is extended', async () => {
  const { team, phone } = await openOfflinePhone();
  const entry = await saveRejectedEntry(team, phone);
  await extendTrial(team);

  phone.device.network.setOnline(true);
  await phone.session.store.dispatch(refreshAccount());
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([{ id: entry.id }]);
});

test('keeps a fix that was known at Save when the app is killed right after it', async () => {
  const { phone } = await openOfflinePhone();
  const loc = { lat: -33.45, lng: -70.66, accuracyM: 8, capturedAt: toIsoTime(Date.now()) };
  await phone.saveEntry({}, { location: Promise.resolve(loc) });

  await phone.restartApp();

  expect(phone.getOutboxItems()).toMatchObject([{ payload: { loc } }]);
});
