import { screen, waitFor } from '@testing-library/react-native';

import {
  addFacility,
  createTeam,
  getServerRecords,
  lapsePlan,
  launchApp,
  pressButton,
  putRecord,
  waitForSyncedBadge,
} from '../../../e2e/support/jest';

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
