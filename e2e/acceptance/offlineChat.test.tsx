import { screen } from '@testing-library/react-native';
import { createTeam, getServerRecords, launchApp, openChat, sendMessage } from '../support/jest';

it('shows a clock on a message sent offline, and delivers it once online', async () => {
  const team = await createTeam();
  const { device } = await launchApp({ team, isOnline: false });
  await openChat();

  await sendMessage('Gate is locked.');

  expect(await screen.findByRole('img', { name: 'Waiting to sync' })).toBeOnTheScreen();
  device.network.setOnline(true);
  expect(await screen.findByRole('img', { name: 'Synced' })).toBeOnTheScreen();
  expect(await getServerRecords(team, 'chat-message')).toMatchObject([{ text: 'Gate is locked.' }]);
});
