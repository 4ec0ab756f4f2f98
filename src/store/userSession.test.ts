import { createFakeDevice } from '../../dev/fakes';
import { buildEnvironment } from '../../e2e/support/signIn';
import { NewerFormatError } from '../services/storage/userStore';
import { setDraft } from './slices/drafts';
import { openUserSession } from './userSession';

const USER_ID = 'user';
const DRAFT = { key: 'dock/log-note', values: { text: 'Dock door jammed' } };

function openSession(device) {
  return openUserSession(buildEnvironment(device, 'https://api.test'), USER_ID);
}

function openStore(device) {
  return device.storage.openStore(`dutybook-user-${USER_ID}`);
}

/** Resolves with a restarted device whose store holds `DRAFT`. */
async function createUsedDevice() {
  const device = createFakeDevice({ isOnline: false });
  const session = await openSession(device);
  session.store.dispatch(setDraft(DRAFT));
  await session.closeSession();
  return device.restart();
}

function failReadsOf(device, failingKey) {
  const store = openStore(device);
  const getMany = (keys) =>
    keys.includes(failingKey) ? Promise.reject(new Error('disk I/O error')) : store.getMany(keys);
  return { ...device, storage: { openStore: () => ({ ...store, getMany }) } };
}

describe.each(['format-version', 'persist:account', 'persist:drafts', 'open-shift'])(
  'when the key %s cannot be read',
  (key) => {
    test('rejects without writing', async () => {
      const device = await createUsedDevice();

      await expect(openSession(failReadsOf(device, key))).rejects.toThrow('disk I/O error');

      expect(device.storage.getWrittenByteCount()).toBe(0);
    });

    test('has the stored state at the next attempt', async () => {
      const device = await createUsedDevice();
      await openSession(failReadsOf(device, key)).catch(() => {});

      const session = await openSession(device);
      await session.closeSession();

      expect(session.store.getState().drafts.byKey).toEqual({ [DRAFT.key]: DRAFT.values });
    });
  },
);

test('refuses a store of a newer format without writing', async () => {
  const usedDevice = await createUsedDevice();
  await openStore(usedDevice).setMany({ 'format-version': '2' });
  const device = usedDevice.restart();

  await expect(openSession(device)).rejects.toThrow(NewerFormatError);

  expect(device.storage.getWrittenByteCount()).toBe(0);
});

test('refuses a save once the session is closed', async () => {
  const session = await openSession(createFakeDevice());
  await session.closeSession();

  const save = session.services.outbox.addItem({ payload: { id: 'entry', revision: 1 } });

  await expect(save).rejects.toThrow('the outbox is closed');
});
