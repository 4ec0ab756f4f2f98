import { WebSocket } from 'ws';

import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '../../dev/fakes';
import { toIsoTime } from '../../src/domain/time';
import type { AccessRecord } from '../../src/domain/types';
import { restoreSession } from '../../src/store/authentication';
import { createRecord, type Attachments } from '../../src/store/thunks/records';
import type { UserSession } from '../../src/store/userSession';
import { getServerAddresses } from './serverLauncher';
import { buildEnvironment, installSession } from './signIn';
import type { TestMember } from './teams';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 60_000;

export type HeadlessPhone = Awaited<ReturnType<typeof openHeadlessPhone>>;

export async function waitUntil(
  isReached: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isReached())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${isReached}`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Opens the signed-in user's session on `device` and starts sync, as the app does at launch. */
export async function launchSession(device: FakeDevice): Promise<UserSession> {
  const { apiUrl } = await getServerAddresses();
  const session = await restoreSession(buildEnvironment(device, apiUrl));
  if (!session) {
    throw new Error('No user is signed in on this device');
  }
  session.startSync();
  return session;
}

/** Runs the app's store, storage and sync without screens, signed in as `member`. */
export async function openHeadlessPhone(member: TestMember, options: FakeDeviceOptions = {}) {
  const { apiUrl } = await getServerAddresses();
  const setupDevice = createFakeDevice({ disk: options.disk });
  await installSession(setupDevice, { apiUrl, token: member.token, facilityId: member.facilityId });
  const device = createFakeDevice({ WebSocket, ...options, disk: setupDevice.disk });

  const phone = {
    device,
    session: await launchSession(device),

    getState: () => phone.session.store.getState(),
    getOutboxItems: () => phone.session.services.outbox.getItems(),
    waitUntilSynced: () => waitUntil(() => phone.getOutboxItems().length === 0),

    /** Takes a photo for a form and resolves with its draft path. */
    takePhoto: (jpeg?: Uint8Array<ArrayBuffer>) =>
      phone.session.services.photos.saveDraftPhoto(phone.device.files.createTemporaryPhoto(jpeg)),

    saveEntry: (fields: Partial<AccessRecord> = {}, attachments?: Attachments) =>
      phone.session.store.dispatch(
        createRecord(
          'access',
          {
            direction: 'in',
            subject: 'vehicle',
            plate: 'KLM4821',
            name: null,
            docId: null,
            destination: null,
            note: null,
            entryId: null,
            occurredAt: toIsoTime(phone.device.clock.getTimeMs()),
            ...fields,
          },
          attachments,
        ),
      ),

    /** Ends the process at once. Closing the session only clears its timers; it writes nothing. */
    killApp(): void {
      phone.device.appProcess.kill();
      void phone.session.closeSession();
    },

    async restartApp(prepareDevice?: (nextDevice: FakeDevice) => unknown): Promise<void> {
      phone.killApp();
      phone.device = phone.device.restart();
      await prepareDevice?.(phone.device);
      phone.session = await launchSession(phone.device);
    },
  };
  return phone;
}
