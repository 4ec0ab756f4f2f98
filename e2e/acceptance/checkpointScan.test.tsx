import { screen } from '@testing-library/react-native';
import {
  addCheckpoints,
  addFacility,
  finishAndOpenRecords,
  launchWithCheckpoints,
  pressButton,
  scanCode,
  setClockHour,
} from '../support/jest';

it('refuses the code of another facility and stores nothing', async () => {
  const { device, team } = await launchWithCheckpoints();
  const otherFacility = await addFacility(team, 'East depot');
  const [otherCheckpoint] = await addCheckpoints(team, ['Yard'], otherFacility.id);
  await pressButton('Scan checkpoint');

  await scanCode(device, otherCheckpoint!.qrContent);

  expect(screen.getByText("This code doesn't belong to this facility")).toBeOnTheScreen();
  await finishAndOpenRecords();
  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});

it('keeps one scan when a checkpoint is scanned again a minute later', async () => {
  const { device, lobby } = await launchWithCheckpoints({ isOnline: false });
  await pressButton('Scan checkpoint');
  setClockHour(device, 10);
  await scanCode(device, lobby.qrContent);
  await pressButton('Scan next');
  device.clock.advanceBy(60_000);

  await scanCode(device, lobby.qrContent);

  expect(screen.getByText('Already recorded')).toBeOnTheScreen();
  await finishAndOpenRecords();
  expect(await screen.findAllByRole('button', { name: /Lobby/ })).toHaveLength(1);
});

it('shows the camera primer before the system prompt', async () => {
  const { device } = await launchWithCheckpoints({ permissions: { camera: 'requestable' } });

  await pressButton('Scan checkpoint');

  expect(await screen.findByText('Use the camera?')).toBeOnTheScreen();
  expect(device.permissions.prompts).toEqual([]);
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Turn torch on' });
  expect(device.permissions.prompts).toEqual(['camera']);
});
