import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  addMember,
  chooseOption,
  createTeam,
  launchApp,
  openFromMore,
  pressButton,
  queueNotes,
} from '../../../e2e/support/jest';
import { createDeviceStore } from '../../services/storage/deviceStore';

const SUPERVISOR_ROW_NAME = /^(Facilities|Checkpoints|Members|Invite member)$/;

describe('More', () => {
  it("shows a supervisor the team's four rows", async () => {
    await launchApp();

    await openFromMore();

    expect(await screen.findAllByRole('button', { name: SUPERVISOR_ROW_NAME })).toHaveLength(4);
  });

  it("hides the supervisor's rows from a guard", async () => {
    await launchApp({ member: await addMember(await createTeam()) });

    await openFromMore();

    await screen.findByRole('button', { name: 'Shift history' });
    expect(screen.queryByRole('button', { name: SUPERVISOR_ROW_NAME })).not.toBeOnTheScreen();
  });

  it('counts unsynced items', async () => {
    await launchApp({ isOnline: false, prepareDevice: (device) => queueNotes(device, 3) });

    await openFromMore();

    expect(await screen.findByRole('button', { name: 'Pending sync, 3' })).toBeOnTheScreen();
  });
});

describe('Permissions', () => {
  it('asks for a permission and shows the new status', async () => {
    await launchApp({ permissions: { camera: 'requestable', location: 'blocked' } });
    await openFromMore('Permissions', 'Allow camera');

    await pressButton('Continue');

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });

  it('opens Settings for a blocked permission', async () => {
    const { device } = await launchApp({ permissions: { location: 'blocked' } });

    await openFromMore('Permissions', 'Open Settings, Location');

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('shows a change made in Settings on return to the app', async () => {
    const { device } = await launchApp();
    await openFromMore('Permissions');
    await screen.findAllByText('Allowed');

    device.system.setForeground(false);
    device.permissions.setStatus('camera', 'blocked');
    device.system.setForeground(true);

    expect(await screen.findByText('Off in Settings')).toBeOnTheScreen();
  });
});

describe('Appearance', () => {
  it('changes the language at once', async () => {
    await launchApp();
    await openFromMore('Appearance');

    await chooseOption('Español');

    expect(await screen.findByRole('heading', { name: 'Apariencia' })).toBeOnTheScreen();
  });

  it('keeps the theme after a restart', async () => {
    const { device, restartApp } = await launchApp();
    await openFromMore('Appearance');
    await chooseOption('Dark');
    const { readDisplaySettings } = createDeviceStore(device);
    await waitFor(async () => expect(await readDisplaySettings()).toMatchObject({ theme: 'dark' }));

    await restartApp();

    await openFromMore('Appearance');
    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('Privacy', () => {
  afterEach(() => jest.restoreAllMocks());

  it("shows the app's version", async () => {
    await launchApp({ config: { appVersion: '2.3.4' } });

    await openFromMore('Privacy');

    await screen.findByText('What is stored');
    expect(screen.getByText('Dutybook 2.3.4')).toBeOnTheScreen();
  });

  it("discloses the scanner's diagnostics on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await launchApp();

    await openFromMore('Privacy');

    expect(await screen.findByText(/may send Google diagnostics/)).toBeOnTheScreen();
  });
});
