import { fireEvent, screen } from '@testing-library/react-native';

import {
  attachPhoto,
  createTeam,
  enterTime,
  fillDisk,
  launchApp,
  pressButton,
  putRecord,
  waitForServerRecords,
  waitForStoredDraft,
  type SignedInLaunchOptions,
} from '../../../e2e/support/jest';
import { HOUR_MS } from '../../domain/time';

const findTextField = () => screen.findByLabelText('What happened');

async function openEditor(text: string, options: SignedInLaunchOptions = {}) {
  const team = options.team ?? (await createTeam());
  const app = await launchApp({ ...options, team });
  await pressButton('Add log note');
  fireEvent.changeText(await findTextField(), text);
  return { ...app, team };
}

/** Opens the editor at 00:20 in a shift that began at 19:00 the day before. */
async function openEditorAfterMidnight() {
  const team = await createTeam();
  await putRecord(team.supervisor, 'shift', { startAt: '2026-11-10T18:00:00.000Z' });
  const clockOffsetMs = Date.parse('2026-11-11T00:20:00+01:00') - Date.now();
  return openEditor('Lift stuck', { team, clockOffsetMs });
}

async function chooseTime(hour: string, minute: string) {
  await pressButton(/^Time, /);
  await enterTime(hour, minute);
}

it('saves a note offline and syncs it with its location', async () => {
  const { device, team } = await openEditor('  Lift stuck\non floor 3 ', { isOnline: false });

  await pressButton('Save note');
  await screen.findByText('Note saved');
  device.network.setOnline(true);

  await waitForServerRecords(
    team,
    [{ text: 'Lift stuck\non floor 3', loc: { accuracyM: 8 } }],
    'log-note',
  );
});

it('takes a new location for a note that stayed open for an hour', async () => {
  const { device, team } = await openEditor('Fence cut');
  await screen.findByText(/^Location found/);
  device.locator.setPosition({ lat: 48.1, lng: 11.5, accuracyM: 20 });
  device.clock.advanceBy(HOUR_MS);

  await pressButton('Save note');

  await waitForServerRecords(team, [{ loc: { lat: 48.1, lng: 11.5 } }], 'log-note');
});

it('saves a note with its photo', async () => {
  const { team } = await openEditor('Broken window');
  await attachPhoto();
  await screen.findByRole('button', { name: 'Remove photo' });

  await pressButton('Save note');

  await waitForServerRecords(team, [{ photoKey: expect.any(String) }], 'log-note');
});

it('puts a time of 23:50, set at 00:20, on the earlier day', async () => {
  const { team } = await openEditorAfterMidnight();

  await chooseTime('23', '50');
  await pressButton('Save note');

  await waitForServerRecords(team, [{ occurredAt: '2026-11-10T22:50:00.000Z' }], 'log-note');
});

it('refuses a time outside the shift', async () => {
  await openEditorAfterMidnight();

  await chooseTime('18', '30');

  expect(await screen.findByText(/^The (earliest|latest) you can choose is/)).toBeOnTheScreen();
});

it('offers no time without a shift', async () => {
  await openEditor('Lift stuck');

  expect(screen.getByText(/^The note gets the current time/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Time, / })).toBeNull();
});

it.each([
  ['only spaces', '   ', 'Write what happened'],
  ['4,001 characters', 'a'.repeat(4_001), 'Use at most 4,000 characters'],
])('refuses a text of %s and keeps it', async (_name, text, expectedError) => {
  await openEditor(text);

  await pressButton('Save note');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect((await findTextField()).props.value).toBe(text);
});

it('keeps the form filled and names the cause when the disk is full', async () => {
  const { device } = await openEditor('Lift stuck');
  fillDisk(device);

  await pressButton('Save note');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(await findTextField()).toHaveDisplayValue('Lift stuck');
});

it('restores the draft after the app is killed', async () => {
  const { device, member, restartApp } = await openEditor('Lift stuck', { isOnline: false });
  await waitForStoredDraft(device, member.userId, 'Lift stuck');

  await restartApp();
  await pressButton('Add log note');

  expect(await findTextField()).toHaveDisplayValue('Lift stuck');
});

it('starts empty after a note was saved', async () => {
  await openEditor('Lift stuck');
  await pressButton('Save note');
  await screen.findByText('Note saved');

  await pressButton('Add log note');

  expect(await findTextField()).toHaveDisplayValue('');
});

it('clears a restored draft on request', async () => {
  await openEditor('Lift stuck', { isOnline: false });
  await pressButton('Close');
  await pressButton('Add log note');

  await pressButton('Clear');

  expect(await findTextField()).toHaveDisplayValue('');
});
