import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  addCheckpoints,
  addMember,
  captureOnceVisible,
  captureScreen,
  createTeam,
  expect,
  fillField,
  lapsePlan,
  pressButton,
  putRecord,
  test,
  waitForText,
  type Phone,
} from '../support/playwright';

const getPastTime = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();

const VISITS = [
  { plate: 'KLM4821', destination: 'Tower B, 1204', ageMs: 3 * MINUTE_MS },
  { name: 'Lift technician', destination: 'Plant room', ageMs: 80 * MINUTE_MS },
  { plate: 'KLM0937', name: 'Parcel courier', destination: 'Tower A, 302', ageMs: 3 * HOUR_MS },
  { name: 'Night cleaner', docId: '48.211.907', destination: 'Lobby', ageMs: 4 * HOUR_MS },
  { plate: 'HJU2209', ageMs: 2 * DAY_MS },
];

async function createBusyGuard() {
  const team = await createTeam();
  const guard = await addMember(team, 'guard');
  const startAt = getPastTime(221 * MINUTE_MS);
  const shift = await putRecord(guard, 'shift', { startAt });
  const checkpoints = await addCheckpoints(team, ['Loading dock', 'Car park', 'Roof door']);
  for (const { id: checkpointId } of checkpoints.slice(0, 2)) {
    const occurredAt = getPastTime(26 * MINUTE_MS);
    await putRecord(guard, 'patrol-scan', { checkpointId, shiftId: shift.id, occurredAt });
  }
  for (const { ageMs, ...visit } of VISITS) {
    await putRecord(guard, 'access', { ...visit, occurredAt: getPastTime(ageMs) });
  }
  return guard;
}

async function saveEntry(phone: Phone, plate: string) {
  await pressButton(phone, 'New entry');
  await fillField(phone, 'Plate', plate);
  await pressButton(phone, 'Save entry');
  await expect(phone.page.getByLabel('Plate')).toBeHidden();
}

test('home', async ({ openPhone }) => {
  const phone = await openPhone({ member: await createBusyGuard() });
  await expect(phone.page.getByText('2 people · 3 vehicles')).toBeVisible();
  await captureScreen(phone, 'home');
});

test('home of a new team with a lapsed plan', async ({ openPhone }) => {
  const team = await createTeam({ facilityName: 'Harbour View Towers, north service entrance' });
  await lapsePlan(team);
  await captureScreen(await openPhone({ member: team.supervisor }), 'home-empty-lapsed');
});

test('new access', async ({ openPhone }) => {
  const phone = await openPhone({ member: await createBusyGuard() });
  await pressButton(phone, 'New entry');
  await fillField(phone, 'Plate', 'KLM');
  await expect(phone.page.getByRole('button', { name: /^KLM0937/ })).toBeVisible();
  await captureScreen(phone, 'access-suggestions');
  await pressButton(phone, 'Add photo');
  await expect(phone.page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(phone, 'capture-camera');
  await pressButton(phone, 'Take photo');
  await expect(phone.page.getByRole('button', { name: 'Use photo' })).toBeVisible();
  await captureScreen(phone, 'capture-review');
  await pressButton(phone, 'Use photo');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await fillField(phone, 'Plate', '');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'New entry');
  await pressButton(phone, 'Save entry');
  await captureOnceVisible(phone, 'Enter the plate', 'access-draft-invalid');
});

test('new access filled from a suggestion', async ({ openPhone }) => {
  const phone = await openPhone({ member: await createBusyGuard() });
  await pressButton(phone, 'New exit');
  await fillField(phone, 'Plate', 'night');
  await pressButton(phone, /^Night cleaner.*On site/);
  await phone.page.getByLabel('Destination').press('Enter');
  await expect(phone.page.getByLabel('ID document')).toBeFocused();
  await captureScreen(phone, 'access-details');
});

test('notices of new access', async ({ openPhone }) => {
  const phone = await openPhone({ member: await createBusyGuard() });
  await pressButton(phone, 'New entry');
  await fillField(phone, 'Plate', 'KLM0');
  await pressButton(phone, /^KLM0937/);
  await captureOnceVisible(phone, 'Already on site', 'access-already-on-site');

  await pressButton(phone, 'Make it an exit');
  await fillField(phone, 'Plate', 'KLM4827');
  await captureOnceVisible(phone, 'Check for a typo', 'access-exit-mistyped');

  await phone.updateSettings({ isDiskFull: true });
  await pressButton(phone, 'Save exit');
  await captureOnceVisible(phone, 'storage is full', 'access-disk-full');
});

test('primers and the blocked camera', async ({ openPhone }) => {
  const permissions = { camera: 'requestable', location: 'requestable' } as const;
  const phone = await openPhone({ member: 'guard', permissions, promptAnswer: 'block' });
  await pressButton(phone, 'New exit');
  await captureOnceVisible(phone, 'Add location to records?', 'capture-primer-location');
  await pressButton(phone, 'Not now');
  await captureOnceVisible(phone, 'Location is off', 'access-exit');
  await pressButton(phone, 'Add photo');
  await captureOnceVisible(phone, 'Use the camera?', 'capture-primer-camera');
  await pressButton(phone, 'Continue');
  await captureOnceVisible(phone, 'Camera access is off', 'capture-blocked');
});

test('on site', async ({ openPhone }) => {
  const phone = await openPhone({ member: await createBusyGuard() });
  await pressButton(phone, /^On site now/);
  await expect(phone.page.getByText('Over 24 hours')).toBeVisible();
  await captureScreen(phone, 'on-site');
  await pressButton(phone, 'Exit KLM0937');
  await captureScreen(phone, 'on-site-exit');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Who was here at…');
  await pressButton(phone, 'Done');
  await expect(phone.page.getByText('Back to now')).toBeVisible();
  await captureScreen(phone, 'on-site-past');
});

test('empty lists', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await pressButton(phone, /^On site now/);
  await captureOnceVisible(phone, 'Nobody is on site', 'on-site-empty');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Synced');
  await captureOnceVisible(phone, 'Everything is synced', 'pending-empty');
});

test('pending sync', async ({ openPhone }) => {
  const { supervisor } = await createTeam();
  const phone = await openPhone({ member: supervisor, isOnline: false });
  await putRecord(supervisor, 'shift');
  await pressButton(phone, 'Clock in');
  await waitForText(phone, '1 pending');
  await phone.setOnline(true);
  await pressButton(phone, '1 pending');
  await expect(phone.page.getByText('Server rejected: Shift already open')).toBeVisible();
  await phone.setOnline(false);
  await pressButton(phone, 'Back');
  await saveEntry(phone, 'KLM4821');
  await saveEntry(phone, 'BDF7710');
  await pressButton(phone, '3 pending');
  await expect(phone.page.getByText('Entry saved: BDF7710')).toBeHidden();
  await captureScreen(phone, 'pending');
});

test('in Portuguese', async ({ openPhone }) => {
  const phone = await openPhone({ member: await createBusyGuard(), language: 'pt-BR' });
  await captureScreen(phone, 'home-pt');
  await pressButton(phone, 'Nova saída');
  await captureScreen(phone, 'access-pt');
});
