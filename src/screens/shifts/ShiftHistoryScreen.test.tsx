import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  chooseOption,
  createTeam,
  launchApp,
  launchAt,
  openFromMore,
  openTab,
  pressButton,
  putRecord,
  shareDocument,
  updateMember,
} from '../../../e2e/support/jest';
import { putShift, putShiftCorrectedWhileOpen, VOIDED_FIELDS } from '../../../e2e/support/shifts';
import { HOUR_MS, toIsoTime } from '../../domain/time';

/** Launches a new phone for a guard who worked one shift and then moved to another facility. */
async function launchTransferredGuard() {
  const team = await createTeam();
  const { id: facilityId } = await addFacility(team, 'Depot');
  const member = await addMember(team);
  await putShift(member, '2026-10-24T07:00', '2026-10-24T15:00');
  await updateMember(team, member, { facilityIds: [facilityId] });
  await launchAt('2026-10-27T12:00', { member, facilityId });
}

it('is empty for a user with no shift of their own', async () => {
  const team = await createTeam();
  await putShift(await addMember(team), '2026-10-24T07:00', '2026-10-24T19:00');
  await launchAt('2026-10-27T12:00', { team });

  await openFromMore('Shift history');

  expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
});

it('lists the night when summer time ends as 13 hours under 24 October', async () => {
  const team = await createTeam();
  await putShift(team.supervisor, '2026-10-24T19:00', '2026-10-25T07:00');
  await launchAt('2026-10-27T12:00', { team });

  await openFromMore('Shift history');

  const row = await screen.findByRole('button', { name: /Saturday 24 October/ });
  expect(row).toHaveTextContent(/13 h 00 min/);
});

it('totals a month over all facilities, without voided shifts', async () => {
  const team = await createTeam();
  const { id: facilityId } = await addFacility(team, 'Depot');
  await putShift(team.supervisor, '2026-09-01T08:00', '2026-09-01T16:00');
  await putShift(team.supervisor, '2026-09-15T08:00', '2026-09-15T10:30', { facilityId });
  await putShift(team.supervisor, '2026-09-20T08:00', '2026-09-20T09:00', VOIDED_FIELDS);
  await launchAt('2026-10-27T12:00', { team });
  await openFromMore('Shift history');

  await chooseOption('By month');

  expect(await screen.findByText('10 h 30 min')).toBeOnTheScreen();
});

it('loads older shifts on request', async () => {
  const team = await createTeam();
  await putShift(team.supervisor, '2026-10-24T08:00', '2026-10-24T16:00');
  await putShift(team.supervisor, '2026-06-10T08:00', '2026-06-10T16:00');
  await launchAt('2026-10-27T12:00', { team });
  await openFromMore('Shift history');

  await pressButton('Show older shifts');

  expect(await screen.findByText('Wednesday 10 June')).toBeOnTheScreen();
});

it('finds the last shift after years without one', async () => {
  const team = await createTeam();
  await putShift(team.supervisor, '2023-03-01T08:00', '2023-03-01T16:00');
  await launchAt('2026-10-27T12:00', { team });

  await openFromMore('Shift history');

  expect(await screen.findByText('Wed 1 Mar 2023')).toBeOnTheScreen();
});

it('recovers from a failed read on Retry', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'shift');
  const { device } = await launchApp({ team, isOnline: false });
  await openTab('More');
  const link = await screen.findByRole('button', { name: 'Shift history' });
  device.storage.setUnreadable(true);
  fireEvent.press(link);
  await screen.findByText(/That didn't work/);
  device.storage.setUnreadable(false);

  // Found and pressed in one step, because the button moves to a banner once the list is read.
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByText(/That didn't work/)).toBeNull();
});

it('says offline that shifts may be missing', async () => {
  const team = await createTeam();
  await addFacility(team, 'Depot');
  await launchApp({ team, isOnline: false });

  await openFromMore('Shift history');

  expect(await screen.findByText(/Others may be missing/)).toBeOnTheScreen();
});

it('marks a shift that was corrected before its clock-out', async () => {
  const team = await createTeam();
  await putShiftCorrectedWhileOpen(team.supervisor);
  await launchAt('2026-10-27T12:00', { team });

  await openFromMore('Shift history');

  expect(await screen.findByRole('button', { name: /Saturday 24 October/ })).toHaveTextContent(
    /Corrected/,
  );
});

it('marks the shifts that overlap', async () => {
  const team = await createTeam();
  await putShift(team.supervisor, '2026-10-24T07:00', '2026-10-24T15:00');
  await putShift(team.supervisor, '2026-10-24T14:00', '2026-10-24T18:00');
  await launchAt('2026-10-27T12:00', { team });

  await openFromMore('Shift history');

  expect(await screen.findAllByText('Overlaps')).toHaveLength(2);
});

it('keeps the shifts at a facility from which the guard was removed', async () => {
  const team = await createTeam();
  const depot = await addFacility(team, 'Depot');
  const member = await addMember(team);
  await putShift(member, '2026-10-24T07:00', '2026-10-24T15:00');
  const { restartApp } = await launchAt('2026-10-27T12:00', { member });
  await updateMember(team, member, { facilityIds: [depot.id] });
  await restartApp();
  await pressButton(/^Depot/);

  await openFromMore('Shift history');

  const row = await screen.findByRole('button', { name: /Saturday 24 October/ });
  expect(row).toHaveTextContent(/Harbour View Towers/);
});

it('downloads to a new phone the shifts at a facility from which the guard was removed', async () => {
  await launchTransferredGuard();

  await openFromMore('Shift history');

  const row = await screen.findByRole('button', { name: /Saturday 24 October/ });
  expect(row).toHaveTextContent(/Harbour View Towers/);
});

it('says why a shift at a former facility shows no records', async () => {
  await launchTransferredGuard();
  await openFromMore('Shift history');

  await pressButton(/Saturday 24 October/);

  expect(await screen.findByText(/^You no longer have access/)).toBeOnTheScreen();
  expect(screen.queryByText('Entries')).toBeNull();
});

it('gives an hours statement on a new phone to a guard who has no facility left', async () => {
  const team = await createTeam();
  const member = await addMember(team);
  await putShift(member, '2026-10-24T07:00', '2026-10-24T15:00');
  await updateMember(team, member, { active: false });
  const { device } = await launchAt('2026-10-27T12:00', { member, facilityId: null });
  await pressButton('Shift history');
  await pressButton('Hours statement');

  const { text } = await shareDocument(device, 'Share PDF');

  expect(text).toMatch(/North gate.*Harbour View Towers.*Total 8 h 00 min/);
});

it('offers no way to Home to a guard who has no facility and no shift', async () => {
  const member = await addMember(await createTeam(), 'guard', { facilityIds: [] });
  await launchApp({ member, facilityId: null });

  await pressButton('Shift history');

  await screen.findByText('No shifts yet');
  expect(screen.queryByRole('button', { name: 'Go to Home' })).toBeNull();
});

describe('a shift that was open when its guard was deactivated', () => {
  async function launchDeactivatedGuard() {
    const team = await createTeam();
    const member = await addMember(team);
    await putRecord(member, 'shift', { startAt: toIsoTime(Date.now() - 2 * HOUR_MS) });
    const app = await launchApp({ member });
    await updateMember(team, member, { active: false });
    const device = await app.restartApp();
    await screen.findByText(/^Your account is deactivated/);
    await waitFor(() => expect(screen.queryByText(/^On shift since/)).toBeNull());
    return device;
  }

  it('shows its duration', async () => {
    await launchDeactivatedGuard();

    await openFromMore('Shift history');

    expect(await screen.findByRole('button', { name: /2 h 0\d min/ })).toBeOnTheScreen();
  });

  it('is not shown as in progress while its end cannot be downloaded', async () => {
    const device = await launchDeactivatedGuard();
    device.network.setOnline(false);

    await openFromMore('Shift history');

    expect(await screen.findByText('End unknown')).toBeOnTheScreen();
  });
});
