import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTeam,
  getServerRecords,
  launchApp,
  putRecord,
  waitForSyncedBadge,
} from '../support/jest';

it('offers only Clock out while a shift is open', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'shift');

  await launchApp({ team });

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
});

it('opens one shift when Clock in is tapped twice', async () => {
  const team = await createTeam();
  await launchApp({ team });
  const clockInButton = await screen.findByRole('button', { name: 'Clock in' });

  fireEvent.press(clockInButton);
  fireEvent.press(clockInButton);

  await screen.findByRole('button', { name: 'Clock out' });
  await waitForSyncedBadge();
  expect(await getServerRecords(team, 'shift')).toMatchObject([{ endAt: null }]);
});
