import { screen, waitFor } from '@testing-library/react-native';

import {
  addCheckpoints,
  addFacility,
  callApi,
  createTeam,
  getServerRecords,
  lapsePlan,
  launchApp,
  launchAt,
  pressButton,
  putRecord,
  waitForSyncedBadge,
} from '../../../e2e/support/jest';
import { MINUTE_MS, toIsoTime } from '../../domain/time';

async function waitForTimerTick() {
  const shownText = (await screen.findByRole('timer')).props.children;
  await waitFor(() => expect(screen.getByRole('timer').props.children).not.toBe(shownText));
}

it('re-renders only the timer each second', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'shift');
  await putRecord(team.supervisor, 'access');
  await launchApp({ team, isOnline: false });
  await waitForTimerTick();
  // A render gives each element that it returns a new props object.
  const hostElements = screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
  const previousProps = hostElements.map((element) => element.props);

  await waitForTimerTick();

  const changedElements = hostElements.filter(
    (element, index) => element.props !== previousProps[index],
  );
  expect(changedElements.map((element) => element.props.role)).toEqual(['timer']);
});

it('stores the location of a clock-in after the primer is accepted', async () => {
  const team = await createTeam();
  await launchApp({ team, permissions: { location: 'requestable' } });
  await pressButton('Clock in');

  await pressButton('Continue');

  await screen.findByRole('button', { name: 'Clock out' });
  await waitForSyncedBadge();
  expect(await getServerRecords(team, 'shift')).toMatchObject([{ startLoc: { accuracyM: 8 } }]);
});

it('names the facility of a shift that is open elsewhere', async () => {
  const team = await createTeam();
  const { id: facilityId } = await addFacility(team, 'East depot');
  await putRecord(team.supervisor, 'shift', { facilityId });

  await launchApp({ team });

  expect(await screen.findByText('This shift is open at East depot')).toBeOnTheScreen();
});

it('counts the people and vehicles on site', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'access', { name: 'Courier' });
  await putRecord(team.supervisor, 'access', { plate: 'AAA111' });
  await putRecord(team.supervisor, 'access', { plate: 'BBB222' });

  await launchApp({ team, isOnline: false });

  expect(await screen.findByText('1 person · 2 vehicles')).toBeOnTheScreen();
});

it.each(['New entry', 'Clock in'])(
  'answers %s with the subscribe prompt under a lapsed plan',
  async (name) => {
    const team = await createTeam();
    await lapsePlan(team);
    await launchApp({ team });

    await pressButton(name);

    expect(await screen.findByText('Subscribe to keep recording')).toBeOnTheScreen();
  },
);

it('shows the date of a latest record from another day', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'access', { occurredAt: '2026-11-08T23:50:00+01:00' });

  await launchAt('2026-11-11T00:20', { team });

  expect(await screen.findByRole('button', { name: /^Courier/ })).toHaveTextContent(/8 Nov23:50/);
});

it('counts the finished rounds', async () => {
  const team = await createTeam();
  const [{ id: checkpointId }] = await addCheckpoints(team, ['Loading dock']);
  await putRecord(team.supervisor, 'patrol-scan', { checkpointId });

  await launchApp({ team, isOnline: false });

  expect(await screen.findByText('1 round done')).toBeOnTheScreen();
});

it.each([
  [5, 'Standing instructions'],
  [45, 'On site now'],
])('%d minutes into a shift, shows "%s" first', async (minuteCount, expectedTitle) => {
  const team = await createTeam();
  const startAt = toIsoTime(Date.now() - minuteCount * MINUTE_MS);
  await putRecord(team.supervisor, 'shift', { startAt });
  await callApi(team.supervisor, `PATCH /facilities/${team.facilityId}`, {
    instructions: 'Check IDs',
  });

  await launchApp({ team, isOnline: false });

  await screen.findByText('Check IDs');
  const [firstTitle] = screen.getAllByText(/^(Standing instructions|On site now)$/);
  expect(firstTitle).toHaveTextContent(expectedTitle);
});

describe('before the facility’s first download', () => {
  async function pickFacilityOffline() {
    await launchApp({ facilityId: null, isOnline: false });
    await pressButton(/Harbour View Towers/);
  }

  it('shows no count of those on site', async () => {
    await pickFacilityOffline();

    expect(
      await screen.findByRole('button', { name: 'On site now – Not downloaded yet' }),
    ).toBeOnTheScreen();
  });

  it('does not say that nobody is on site', async () => {
    await pickFacilityOffline();

    await pressButton(/^On site now/);

    expect(await screen.findByText('Not known yet')).toBeOnTheScreen();
  });
});
