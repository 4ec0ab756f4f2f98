import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  callApi,
  createTeam,
  fillDisk,
  fillField,
  getServerRecords,
  lapsePlan,
  launchApp,
  launchAt,
  openHandover,
  pressButton,
  putRecord,
} from '../../../e2e/support/jest';
import { putNightShift, putShift, toUtc } from '../../../e2e/support/shifts';
import { HOUR_MS } from '../../domain/time';

async function waitForClosedShift(team) {
  return waitFor(async () => {
    const [shift] = await getServerRecords(team, 'shift');
    expect(shift?.endAt).toEqual(expect.any(String));
    return shift;
  });
}

it('summarizes the open shift', async () => {
  const team = await createTeam();
  await putNightShift(team, team.supervisor, { endAt: null });
  await launchAt('2026-10-25T07:00', { team });

  await openHandover();

  const labels = [
    '2 Entries',
    '1 Exit',
    '1 Still on site',
    '1 Log note',
    '4 Checkpoints scanned',
    '2 Checkpoints missed',
  ];
  for (const label of labels) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it('saves the note offline and sends it after reconnecting', async () => {
  const { device, team } = await launchApp({ isOnline: false });
  await pressButton('Clock in');
  fireEvent.changeText(await openHandover(), ' Lift 2 is out ');

  await pressButton('Clock out');
  await screen.findByText('Clocked out');
  device.network.setOnline(true);

  expect(await waitForClosedShift(team)).toMatchObject({ handoverNote: 'Lift 2 is out' });
});

it('keeps the draft of the note when the screen is closed', async () => {
  await launchApp({ isOnline: false });
  await pressButton('Clock in');
  fireEvent.changeText(await openHandover(), 'Lift 2');

  await pressButton('Close');

  expect(await openHandover()).toHaveDisplayValue('Lift 2');
});

it('refuses a note over 4,000 characters', async () => {
  await launchApp({ isOnline: false });
  await pressButton('Clock in');
  fireEvent.changeText(await openHandover(), 'a'.repeat(4_001));

  await pressButton('Clock out');

  expect(await screen.findByText('Use at most 4,000 characters')).toBeOnTheScreen();
});

it('keeps the form with the cause when the disk is full', async () => {
  const { device } = await launchApp({ isOnline: false });
  await pressButton('Clock in');
  await openHandover();
  fillDisk(device);

  await pressButton('Clock out');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('clocks out with no negative duration after the clock moves back', async () => {
  const { device, team } = await launchApp();
  await pressButton('Clock in');
  await screen.findByRole('button', { name: 'Clock out' });
  device.clock.advanceBy(-HOUR_MS);
  await openHandover();

  await pressButton('Clock out');

  const { startAt, endAt } = await waitForClosedShift(team);
  expect(endAt).toBe(startAt);
});

it('clocks out of a shift begun on another phone at another facility', async () => {
  const team = await createTeam();
  const { id: facilityId } = await addFacility(team, 'Depot');
  await putRecord(team.supervisor, 'shift', { facilityId });
  await launchApp({ team });
  await openHandover();

  await pressButton('Clock out');

  expect(await waitForClosedShift({ ...team, facilityId })).toMatchObject({ revision: 2 });
});

it('clocks out under a lapsed plan', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'shift');
  await lapsePlan(team);
  await launchApp({ team });
  await openHandover();

  await pressButton('Clock out');

  expect(await waitForClosedShift(team)).toMatchObject({ revision: 2 });
});

it('saves the real end of a forgotten shift as a correction', async () => {
  const team = await createTeam();
  await putShift(team.supervisor, '2026-10-20T07:00', null);
  await launchAt('2026-10-21T07:00', { team });
  await openHandover();

  await pressButton('Set end time');
  await fillField('Hour', '19');
  await pressButton('Done');
  await pressButton('Clock out');

  expect(await waitForClosedShift(team)).toMatchObject({
    endAt: toUtc('2026-10-20T19:00'),
    correctionReason: 'Forgot to clock out',
  });
});

it('shows the next guard the note and the standing instructions at clock-in', async () => {
  const team = await createTeam();
  const { supervisor, facilityId } = team;
  await callApi(supervisor, `PATCH /facilities/${facilityId}`, {
    instructions: 'Lock up at 22:00',
  });
  const now = new Date().toISOString();
  await putRecord(supervisor, 'shift', {
    startAt: now,
    endAt: now,
    handoverNote: 'Lift 2 is out',
  });
  await launchApp({ member: await addMember(team), isOnline: false });

  await pressButton('Clock in');

  expect(await screen.findByText('Lift 2 is out')).toBeOnTheScreen();
  expect(screen.getByText('Lock up at 22:00')).toBeOnTheScreen();
});

it('expands long standing instructions', async () => {
  const team = await createTeam();
  const instructions = `${'Check every door. '.repeat(20)}Last sentence.`;
  await callApi(team.supervisor, `PATCH /facilities/${team.facilityId}`, { instructions });
  await launchApp({ team, isOnline: false });
  await pressButton('Clock in');

  await pressButton('Show all');

  expect(screen.getByText(instructions)).toBeOnTheScreen();
});
