import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS, toIsoTime } from '../../src/domain/time';
import {
  addMember,
  callApi,
  captureOnceVisible,
  captureScreen,
  createTeam,
  expect,
  fillField,
  lapsePlan,
  openTab,
  pressButton,
  putRecord,
  scrollRecordsTo,
  test,
  updateMember,
  uploadPhoto,
  waitForText,
  type Phone,
} from '../support/playwright';

/** The first sync downloads this many records of a kind. */
const DOWNLOAD_PAGE_SIZE = 500;
const BATCH_SIZE = 100;

/** One note is recent, and a new phone's first sync leaves the oldest ones on the server. */
async function createTeamWithOldNotes() {
  const team = await createTeam();
  const { facilityId, supervisor } = team;
  await putRecord(supervisor, 'log-note', { text: 'Dock door jammed' });
  for (let startIndex = 0; startIndex <= DOWNLOAD_PAGE_SIZE; startIndex += BATCH_SIZE) {
    const records = Array.from({ length: BATCH_SIZE }, (_value, index) => ({
      kind: 'log-note' as const,
      id: randomUUID(),
      facilityId,
      text: 'All quiet',
      occurredAt: toIsoTime(Date.now() - 90 * DAY_MS - (startIndex + index) * MINUTE_MS),
    }));
    await callApi(supervisor, 'POST /records/batch', { records });
  }
  return team;
}

async function queueEntry(phone: Phone) {
  await pressButton(phone, 'New entry');
  await fillField(phone, 'Plate', 'KLM4821');
  await pressButton(phone, 'Save entry');
  await waitForText(phone, '1 pending');
  await expect(phone.page.getByText('Entry saved')).toBeHidden();
}

test('a facility during its first download', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, facilityId: null });
  await phone.runOnDevice(({ network }) => {
    network.addInterceptor(() => new Promise(() => {}), { match: /^GET \/facilities\// });
  });
  await pressButton(phone, /Harbour View Towers/);
  await captureOnceVisible(phone, 'Not downloaded yet', 'home-loading');

  await pressButton(phone, /^On site now/);
  await captureOnceVisible(phone, 'Not known yet', 'on-site-loading');
  await pressButton(phone, 'Back');
  await openTab(phone, 'Records');
  await captureScreen(phone, 'records-loading');
  await openTab(phone, 'Chat');
  await captureScreen(phone, 'chat-loading');
});

test('records that are not on the phone', async ({ openPhone }) => {
  const { supervisor } = await createTeamWithOldNotes();
  const phone = await openPhone({ member: supervisor, isOnline: false });
  await openTab(phone, 'Records');
  await scrollRecordsTo(phone, phone.page.getByText('This is everything'));
  await captureScreen(phone, 'records-offline-end');
});

test('records after a failed read', async ({ openPhone }) => {
  const { supervisor } = await createTeamWithOldNotes();
  const phone = await openPhone({ member: supervisor, isOnline: false });
  await waitForText(phone, 'Dock door jammed');
  await phone.runOnDevice(({ storage }) => storage.setUnreadable(true));
  await openTab(phone, 'Records');
  await captureOnceVisible(phone, "Earlier records didn't load", 'records-failed');
});

test('a photo that does not download', async ({ openPhone }) => {
  const { supervisor } = await createTeam();
  const photoKey = await uploadPhoto(supervisor);
  await putRecord(supervisor, 'access', { plate: 'KLM4821', photoKey });
  const phone = await openPhone({ member: supervisor });
  await phone.runOnDevice(({ network }) => {
    network.addInterceptor(() => Promise.reject(new Error('Download failed')), {
      match: /\/media/,
    });
  });
  await pressButton(phone, /^KLM4821/);
  await captureOnceVisible(phone, "The photo couldn't be loaded", 'record-photo-failed');
});

test('a deactivated guard', async ({ openPhone }) => {
  const team = await createTeam();
  const guard = await addMember(team);
  const phone = await openPhone({ member: guard, isOnline: false });
  await queueEntry(phone);
  await openTab(phone, 'Chat');
  await fillField(phone, 'Message the team', 'The barrier is stuck.');
  await pressButton(phone, 'Send');
  await updateMember(team, guard, { active: false });
  await phone.setOnline(true);
  await captureOnceVisible(phone, 'Not sent', 'chat-rejected');

  await openTab(phone, 'Home');
  await captureOnceVisible(phone, 'Your account is deactivated', 'home-deactivated');
  await pressButton(phone, '2 pending');
  await captureOnceVisible(phone, 'Needs attention', 'pending-deactivated');
});

test('an ended session', async ({ openPhone }) => {
  const { supervisor } = await createTeam();
  const phone = await openPhone({ member: supervisor, isOnline: false });
  await queueEntry(phone);
  await callApi(supervisor, 'POST /auth/sign-out');
  await phone.setOnline(true);
  await captureOnceVisible(phone, 'Your session has ended', 'home-sign-in-again');

  await pressButton(phone, '1 pending');
  await captureOnceVisible(phone, 'Waiting', 'pending-sign-in-again');
});

test('an entry made after the plan lapsed', async ({ openPhone }) => {
  const team = await createTeam();
  const phone = await openPhone({ member: team.supervisor, isOnline: false });
  await lapsePlan(team);
  await queueEntry(phone);
  await phone.setOnline(true);
  await pressButton(phone, '1 pending');
  await captureOnceVisible(phone, 'once the plan is active', 'pending-lapsed');
});

test('an entry whose acknowledgement meets a full disk', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, isOnline: false });
  await queueEntry(phone);
  await phone.runOnDevice(({ storage }) => storage.setDiskFull(true));
  await phone.setOnline(true);
  await pressButton(phone, '1 pending');
  await captureOnceVisible(phone, 'Phone storage is full', 'pending-disk-full');
});
