import type { FakeDeviceOptions } from '../../dev/fakes';
import { retryItems } from '../../src/store/thunks/outbox';
import { openHeadlessPhone, waitUntil, type HeadlessPhone } from '../support/headlessPhone';
import { createTeam, type TestMember } from '../support/teams';

const openPhones: HeadlessPhone[] = [];

afterEach(() => openPhones.splice(0).forEach((phone) => phone.killApp()));

/** Opens a headless phone that is killed after the test. */
export async function openPhone(member: TestMember, options?: FakeDeviceOptions) {
  const phone = await openHeadlessPhone(member, options);
  openPhones.push(phone);
  return phone;
}

/** Creates a team, and opens its supervisor's phone in airplane mode. */
export async function openOfflinePhone(options?: FakeDeviceOptions) {
  const team = await createTeam();
  return { team, phone: await openPhone(team.supervisor, { ...options, isOnline: false }) };
}

/**
 * Resolves once the pull that starts at launch has ended, with the upload run that follows it.
 * Call it directly after `openPhone`, for a phone without a socket.
 */
export async function waitForLaunchPull(phone: HeadlessPhone): Promise<void> {
  const uploadDueItems = jest.spyOn(phone.session.services.uploader, 'uploadDueItems');
  await waitUntil(() => uploadDueItems.mock.calls.length > 0);
  await uploadDueItems.mock.results[0]?.value;
  uploadDueItems.mockRestore();
}

/** Goes online, and resolves once the outbox has been tried. */
export async function connectAndUpload(phone: HeadlessPhone): Promise<void> {
  phone.device.network.setOnline(true);
  await phone.session.store.dispatch(retryItems());
}
