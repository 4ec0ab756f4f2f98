import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes';
import { addCheckpoints, createTeam } from '../teams';
import { launchApp, type SignedInLaunchOptions } from './launchApp';
import { openTab, pressButton } from './steps';

/** Launches the app of a supervisor whose facility has the checkpoints Lobby and Roof door. */
export async function launchWithCheckpoints(options: SignedInLaunchOptions = {}) {
  const team = await createTeam();
  const [lobby, roofDoor] = await addCheckpoints(team, ['Lobby', 'Roof door']);
  const app = await launchApp({ team, ...options });
  return Object.assign(app, { team, lobby: lobby!, roofDoor: roofDoor! });
}

/** Scans `qrContent` in the open scanner and waits for the result. */
export async function scanCode(device: FakeDevice, qrContent: string): Promise<void> {
  await screen.findByText(/^(Point the camera|No checkpoints yet)/);
  await device.camera.scanCode(qrContent);
  await screen.findByRole('button', { name: 'Done' });
}

/** Leaves the scanner and opens the Records tab. */
export async function finishAndOpenRecords(): Promise<void> {
  await pressButton('Done');
  await openTab('Records');
}
