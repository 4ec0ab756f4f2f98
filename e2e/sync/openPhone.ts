import type { FakeDeviceOptions } from '../../dev/fakes';
import { retryItems } from '../../src/store/thunks/outbox';
import { openHeadlessPhone, type HeadlessPhone } from '../support/headlessPhone';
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
export async function openOfflinePhone() {
  const team = await createTeam();
  return { team, phone: await openPhone(team.supervisor, { isOnline: false }) };
}

/** Goes online, and resolves once the outbox has been tried. */
export async function connectAndUpload(phone: HeadlessPhone): Promise<void> {
  phone.device.network.setOnline(true);
  await phone.session.store.dispatch(retryItems());
}
