import { createFakeDevice } from '../../../dev/fakes';
import { createJsonStore } from './jsonStore';
import { openOutboxStore } from './outboxStore';

function openOutbox(device) {
  return openOutboxStore(createJsonStore(device.storage.openStore('user')), () => {});
}

function buildNewItem(id, revision = 1) {
  const payload = { id, revision, facilityId: 'facility' };
  return { payload, photoLocalPath: null, isAwaitingLocation: false };
}

test('keeps the order of saving across a restart', async () => {
  const device = createFakeDevice();
  const outbox = await openOutbox(device);
  for (const id of ['c', 'a', 'b']) await outbox.addItem(buildNewItem(id));

  const reopenedOutbox = await openOutbox(device.restart());

  expect(reopenedOutbox.getItems().map((item) => item.payload.id)).toEqual(['c', 'a', 'b']);
});

test('treats an item that was uploading at a kill as queued', async () => {
  const device = createFakeDevice();
  const outbox = await openOutbox(device);
  const item = await outbox.addItem(buildNewItem('a'));
  await outbox.updateItems([item], (current) => ({ ...current, state: 'uploading' }));

  const reopenedOutbox = await openOutbox(device.restart());

  expect(reopenedOutbox.getItems()).toMatchObject([{ state: 'queued' }]);
});

test('does not list an item that could not be written', async () => {
  const outbox = await openOutbox(createFakeDevice({ isDiskFull: true }));

  await expect(outbox.addItem(buildNewItem('a'))).rejects.toThrow('full');

  expect(outbox.getItems()).toEqual([]);
});

test('keeps a later revision when an earlier one is removed', async () => {
  const device = createFakeDevice();
  const outbox = await openOutbox(device);
  const firstRevision = await outbox.addItem(buildNewItem('a', 1));
  await outbox.addItem(buildNewItem('a', 2));

  await outbox.removeItems([firstRevision]);

  const reopenedOutbox = await openOutbox(device.restart());
  expect(reopenedOutbox.getItems()).toMatchObject([{ payload: { revision: 2 } }]);
});

test('does not bring a removed item back through a late update', async () => {
  const device = createFakeDevice();
  const outbox = await openOutbox(device);
  const item = await outbox.addItem(buildNewItem('a'));
  await outbox.removeItems([item]);

  await outbox.updateItems([item], (current) => ({ ...current, attempts: 1 }));

  expect((await openOutbox(device.restart())).getItems()).toEqual([]);
});
