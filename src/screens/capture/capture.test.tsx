import { act, screen, waitFor } from '@testing-library/react-native';

import {
  attachPhoto,
  launchApp,
  pressButton,
  waitForHome,
  type SignedInLaunchOptions,
} from '../../../e2e/support/jest';

async function openEntryForm(options: SignedInLaunchOptions = {}) {
  const { device } = await launchApp({ isOnline: false, ...options });
  await pressButton('New entry');
  return device;
}

describe('primers', () => {
  it('explains the camera before the system prompt', async () => {
    const device = await openEntryForm({ permissions: { camera: 'requestable' } });

    await pressButton('Add photo');

    await screen.findByRole('heading', { name: 'Use the camera?' });
    expect(device.permissions.prompts).toEqual([]);
  });

  it('opens the camera after Continue and the prompt', async () => {
    const device = await openEntryForm({ permissions: { camera: 'requestable' } });
    await pressButton('Add photo');

    await pressButton('Continue');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(device.permissions.prompts).toEqual(['camera']);
  });

  it('does not ask for the location again after Not now', async () => {
    const device = await openEntryForm({ permissions: { location: 'requestable' } });
    await pressButton('Not now');
    await pressButton('Close');
    await waitForHome();

    await pressButton('New entry');

    expect(await screen.findByText('Location is off. Saves without it.')).toBeOnTheScreen();
    expect(device.permissions.prompts).toEqual([]);
  });
});

describe('camera', () => {
  it('offers Settings when the permission is blocked', async () => {
    const device = await openEntryForm({ permissions: { camera: 'blocked' } });
    await pressButton('Add photo');

    await pressButton('Open Settings');

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('starts on return from Settings with the permission granted', async () => {
    const device = await openEntryForm({ permissions: { camera: 'blocked' } });
    await pressButton('Add photo');
    await pressButton('Open Settings');
    device.system.setForeground(false);

    device.permissions.setStatus('camera', 'granted');
    device.system.setForeground(true);

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('starts on Retry after a failure', async () => {
    const device = await openEntryForm({ isCameraBroken: true });
    await pressButton('Add photo');
    await screen.findByText("The camera didn't start");
    device.camera.setBroken(false);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('turns the torch on', async () => {
    const device = await openEntryForm();
    await pressButton('Add photo');

    await pressButton('Turn torch on');

    expect(device.camera.getActiveView()).toEqual({ type: 'photo', isTorchOn: true });
  });

  it('keeps the photo under review when another app takes the camera', async () => {
    const device = await openEntryForm();
    await pressButton('Add photo');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Use photo' });
    await act(async () => device.system.setForeground(false));

    device.camera.setBroken(true);
    await act(async () => device.system.setForeground(true));

    expect(screen.getByRole('button', { name: 'Use photo' })).toBeOnTheScreen();
  });

  it('returns to the viewfinder on Retake', async () => {
    await openEntryForm();
    await pressButton('Add photo');
    await pressButton('Take photo');

    await pressButton('Retake');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('photo field', () => {
  it('resizes the photo to 1600 px', async () => {
    const device = await openEntryForm();

    await attachPhoto();

    expect(device.imageResizer.calls).toMatchObject([{ maxSidePx: 1600 }]);
  });

  it('deletes the file of a replaced photo', async () => {
    const device = await openEntryForm();
    await attachPhoto();

    await attachPhoto();

    await waitFor(async () => expect(await device.files.getDocumentPaths()).toHaveLength(1));
  });

  it('deletes the file of a removed photo', async () => {
    const device = await openEntryForm();
    await attachPhoto();

    await pressButton('Remove photo');

    await waitFor(async () => expect(await device.files.getDocumentPaths()).toEqual([]));
  });
});
