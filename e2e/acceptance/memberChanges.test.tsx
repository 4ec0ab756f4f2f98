import { screen } from '@testing-library/react-native';

import {
  addMember,
  createTeam,
  launchApp,
  openFromMore,
  openTab,
  putRecord,
  queueNotes,
  updateMember,
} from '../support/jest';

describe('a deactivated guard', () => {
  async function launchDeactivatedGuard() {
    const team = await createTeam();
    const guard = await addMember(team, 'guard');
    await putRecord(guard, 'log-note', { text: 'Dock door jammed' });
    await launchApp({
      member: guard,
      prepareDevice: async (device) => {
        await queueNotes(device, 1);
        await updateMember(team, guard, { active: false });
      },
    });
    await screen.findByText(/^Your account is deactivated/);
  }

  it('sees why the queued item was rejected', async () => {
    await launchDeactivatedGuard();

    await openFromMore(/^Pending sync/);

    expect(await screen.findByText('Server rejected: Account deactivated')).toBeOnTheScreen();
  });

  it('still sees the synced and the queued records', async () => {
    await launchDeactivatedGuard();

    await openTab('Records');

    expect(await screen.findByRole('button', { name: /Dock door jammed/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Note 1/ })).toBeOnTheScreen();
  });
});

it('shows only the notice to a guard who was made a client', async () => {
  const team = await createTeam();
  const guard = await addMember(team, 'guard');

  await launchApp({
    member: guard,
    prepareDevice: () => updateMember(team, guard, { role: 'client' }),
  });

  expect(await screen.findByText('Your access is through the web panel')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});
