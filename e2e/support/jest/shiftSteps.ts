import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes';
import { waitForSharedItem } from './deviceSteps';
import { launchApp, type SignedInLaunchOptions } from './launchApp';
import { pressButton } from './steps';

/** Launches the app with the clock at `localTime`, read in the tests' zone. */
export function launchAt(localTime: string, options: SignedInLaunchOptions) {
  return launchApp({
    ...options,
    prepareDevice: (device) => device.clock.setTimeMs(Date.parse(localTime)),
  });
}

/** Opens the clock-out screen from Home, and resolves with the field of its note. */
export async function openHandover() {
  await pressButton('Clock out');
  return screen.findByLabelText('Handover note (optional)');
}

/** Presses `buttonName` and resolves with the text of the shared document, without its tags. */
export async function shareDocument(device: FakeDevice, buttonName: string) {
  await pressButton(buttonName);
  const { fileName, text: source } = await waitForSharedItem(device);
  return { fileName, source, text: source.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
}
