import { waitFor } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes';
import type { Device } from '../../../src/device';
import { toIsoTime } from '../../../src/domain/time';
import { openUserStore } from '../../../src/services/storage/userStore';
import { restoreSession } from '../../../src/store/authentication';
import { updateConnection } from '../../../src/store/slices/connection';
import { createRecord } from '../../../src/store/thunks/records';
import { getServerAddresses } from '../serverLauncher';
import { buildEnvironment } from '../signIn';

/** Saves `count` log notes in the signed-in user's outbox. Call it before the app starts. */
export async function queueNotes(device: Device, count: number) {
  const { apiUrl } = await getServerAddresses();
  const session = await restoreSession(buildEnvironment(device, apiUrl));
  if (!session) throw new Error('queueNotes requires a signed-in user on the device');
  session.store.dispatch(updateConnection({ isOnline: false }));
  for (let index = 1; index <= count; index++) {
    const occurredAt = toIsoTime(device.clock.getTimeMs());
    await session.store.dispatch(createRecord('log-note', { text: `Note ${index}`, occurredAt }));
  }
  await session.closeSession();
}

/** Sets the phone's clock to `hour` o'clock today. */
export function setClockHour(device: FakeDevice, hour: number): void {
  device.clock.setTimeMs(new Date().setHours(hour, 0, 0, 0));
}

/** Fills the disk, and silences the log of the background writes that then fail. */
export function fillDisk(device: FakeDevice): void {
  const spies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  spies.forEach((spy) => spy.mockImplementation());
  void device.appProcess.killed.then(() => spies.forEach((spy) => spy.mockRestore()));
  device.storage.setDiskFull(true);
}

/** Waits until exactly one item has been shared, and resolves with it. */
export async function waitForSharedItem({ shareSheet }: FakeDevice) {
  await waitFor(() => expect(shareSheet.getSharedItems()).toHaveLength(1));
  return shareSheet.getSharedItems()[0]!;
}

/** Waits until the slice `sliceName` of `userId` on the disk contains `text`. */
export async function waitForStoredSlice(
  device: FakeDevice,
  userId: string,
  sliceName: string,
  text: string,
) {
  const userStore = await openUserStore(device.storage, userId);
  const key = `persist:${sliceName}`;
  await waitFor(async () => expect((await userStore.getMany([key]))[key]).toContain(text));
}

export function waitForStoredDraft(device: FakeDevice, userId: string, text: string) {
  return waitForStoredSlice(device, userId, 'drafts', text);
}
