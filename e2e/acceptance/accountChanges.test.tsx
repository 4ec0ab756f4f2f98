import { screen, waitFor } from '@testing-library/react-native';
import {
  addCheckpoints,
  addFacility,
  addMember,
  callApi,
  createTeam,
  enterLatestCode,
  getServerRecords,
  launchApp,
  openFromMore,
  pressButton,
  putRecord,
  queueNotes,
  requestCode,
  saveNote,
  updateMember,
  type TestTeam,
} from '../support/jest';

async function waitForServerNotes(team: TestTeam, expectedCount: number) {
  await waitFor(async () => expect(await getServerRecords(team)).toHaveLength(expectedCount));
  return getServerRecords(team);
}

describe('a phone that two guards share', () => {
  /** The first guard signs out offline with two queued notes, and the second one signs in. */
  async function changeGuards() {
    const team = await createTeam();
    const firstGuard = await addMember(team);
    const secondGuard = await addMember(team, 'guard', { displayName: 'South gate' });
    const { device } = await launchApp({
      member: firstGuard,
      isOnline: false,
      prepareDevice: (phone) => queueNotes(phone, 2),
    });
    await openFromMore('Sign out', 'Sign out anyway');
    await screen.findByRole('button', { name: 'Create account' });
    device.network.setOnline(true);
    await requestCode(secondGuard.email);
    await enterLatestCode(secondGuard.email);
    await pressButton('Accept');
    await pressButton(/Harbour View Towers/);
    return { team, firstGuard };
  }

  it("shows the second guard none of the first guard's queue", async () => {
    await changeGuards();

    await openFromMore('Pending sync');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it("uploads none of the first guard's queue with the second guard's records", async () => {
    const { team } = await changeGuards();

    await saveNote('South gate locked');

    expect(await waitForServerNotes(team, 1)).toMatchObject([{ text: 'South gate locked' }]);
  });

  it("syncs the first guard's queue at their next sign-in", async () => {
    const { team, firstGuard } = await changeGuards();
    await openFromMore('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await requestCode(firstGuard.email);
    await enterLatestCode(firstGuard.email);

    const { userId } = firstGuard;
    expect(await waitForServerNotes(team, 2)).toMatchObject([{ userId }, { userId }]);
  });
});

it('keeps recording after the token expires with 50 items queued, and syncs all after sign-in', async () => {
  const team = await createTeam();
  const guard = await addMember(team);
  await launchApp({
    member: guard,
    async prepareDevice(device) {
      await queueNotes(device, 50);
      await callApi(guard, 'POST /auth/sign-out');
    },
  });
  await screen.findByRole('button', { name: 'Sign in again' });
  await saveNote('Written after the expiry');

  await pressButton('Sign in again');
  await pressButton('Send code');
  await enterLatestCode(guard.email);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(await getServerRecords(team)).toHaveLength(51);
});

it('offers Retry after a failed read at start-up, and then has every record', async () => {
  const { restartApp } = await launchApp({
    isOnline: false,
    prepareDevice: (device) => queueNotes(device, 2),
  });
  // The failed read of the display settings is only logged.
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
  const device = await restartApp(({ storage }) => storage.setUnreadable(true));
  warningSpy.mockRestore();
  await screen.findByText("Couldn't open your records");
  device.storage.setUnreadable(false);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: '2 pending' })).toBeOnTheScreen();
});

it('downloads the checkpoints and history of a facility that a guard is assigned later', async () => {
  const team = await createTeam();
  const guard = await addMember(team);
  const depot = await addFacility(team, 'Depot');
  await addCheckpoints(team, ['Dock', 'Yard', 'Roof'], depot.id);
  await putRecord(team.supervisor, 'log-note', { facilityId: depot.id, text: 'Dock door jammed' });
  await launchApp({ member: guard });
  await updateMember(team, guard, { facilityIds: [team.facilityId, depot.id] });

  await pressButton(/^Facility/);
  await pressButton(/Depot/);

  expect(await screen.findByText('Dock door jammed')).toBeOnTheScreen();
  expect(await screen.findByText(/of 3/)).toBeOnTheScreen();
});
