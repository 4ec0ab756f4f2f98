import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes';
import { addCheckpoints, createTeam } from '../teams';
import { launchApp, type SignedInLaunchOptions } from './launchApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Launches the app of a supervisor whose facility has the checkpoints Lobby and Roof door. */
export async function launchWithCheckpoints(options: SignedInLaunchOptions = {}) {
  const team = await createTeam();
  const [lobby, roofDoor] = await addCheckpoints(team, ['Lobby', 'Roof door']);
  const app = await launchApp({ team, ...options });
  return Object.assign(app, { team, lobby: lobby!, roofDoor: roofDoor! });
}

/** Sets the phone's clock to `hour` o'clock today. */
export function setClockHour(device: FakeDevice, hour: number): void {
  device.clock.setTimeMs(new Date().setHours(hour, 0, 0, 0));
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
  fireEvent.press(await screen.findByRole('tab', { name: 'Records' }));
}

/** Fills the disk, and silences the log of the background writes that then fail. */
export function fillDisk(device: FakeDevice): void {
  const spies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  spies.forEach((spy) => spy.mockImplementation());
  void device.appProcess.killed.then(() => spies.forEach((spy) => spy.mockRestore()));
  device.storage.setDiskFull(true);
}
