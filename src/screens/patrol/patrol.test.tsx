import { screen, waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '../../../dev/fakes';
import {
  addCheckpoints,
  addMember,
  callApi,
  createTeam,
  dropRequest,
  fillDisk,
  finishAndOpenRecords,
  launchApp,
  launchWithCheckpoints,
  pressButton,
  putRecord,
  scanCode,
  setClockHour,
  waitForServerRecords,
} from '../../../e2e/support/jest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

const REFUSAL = "This code doesn't belong to this facility";

async function launchScanner(options: Parameters<typeof launchWithCheckpoints>[0] = {}) {
  const app = await launchWithCheckpoints(options);
  await pressButton('Scan checkpoint');
  return app;
}

/** Fails each sync at its first request, so that only a scan can refresh the checkpoints. */
function launchScannerWithoutSync() {
  return launchScanner({
    prepareDevice: ({ network }) => network.addInterceptor(dropRequest, { match: /^GET \/me$/ }),
  });
}

const countCheckpointRequests = (device: FakeDevice) =>
  device.network.requestLines.filter((line) => line.endsWith('/checkpoints')).length;

describe('scanning', () => {
  it('shows the checkpoint, the time and the round while offline', async () => {
    const { device, lobby } = await launchScanner({ isOnline: false });
    setClockHour(device, 10);

    await scanCode(device, lobby.qrContent);

    expect(screen.getByRole('heading', { name: 'Lobby' })).toBeOnTheScreen();
    expect(screen.getByText('Recorded 10:00')).toBeOnTheScreen();
    expect(await screen.findByText('Next: Roof door')).toBeOnTheScreen();
  });

  it('stores one scan with its location for a code seen in several frames', async () => {
    const { device, team, lobby } = await launchScanner();

    await scanCode(device, lobby.qrContent);

    await waitForServerRecords(
      team,
      [{ checkpointId: lobby.id, method: 'qr', loc: { accuracyM: 8 } }],
      'patrol-scan',
    );
  });

  it.each([
    ['at once', 0],
    ['a minute later', MINUTE_MS],
  ])('ignores the label that is still in view when Scan next is pressed %s', async (_, delayMs) => {
    const { device, lobby, roofDoor } = await launchScanner({ isOnline: false });
    await scanCode(device, lobby.qrContent);
    device.clock.advanceBy(delayMs);
    await pressButton('Scan next');

    await device.camera.scanCode(lobby.qrContent);
    await device.camera.scanCode(roofDoor.qrContent);

    expect(await screen.findByText('Round 1 complete')).toBeOnTheScreen();
  });

  it('records a checkpoint again after the clock has moved back', async () => {
    const { device, lobby } = await launchScanner({ isOnline: false });
    setClockHour(device, 10);
    await scanCode(device, lobby.qrContent);
    await pressButton('Scan next');
    device.clock.advanceBy(-HOUR_MS);

    await scanCode(device, lobby.qrContent);

    expect(screen.getByText(/^Recorded 09:0/)).toBeOnTheScreen();
  });

  it.each(['https://example.com/menu', 'cp:', 'cp:<facility>', 'cp:<facility>:', 'cp::<code>'])(
    'refuses %s and stores nothing',
    async (template) => {
      const { device, lobby } = await launchScanner({ isOnline: false });
      const content = template
        .replace('<facility>', lobby.facilityId)
        .replace('<code>', lobby.code);

      await scanCode(device, content);

      expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
      await finishAndOpenRecords();
      expect(await screen.findByText('No records yet')).toBeOnTheScreen();
    },
  );

  it('accepts a checkpoint that was added after the last sync', async () => {
    const { device, team } = await launchScannerWithoutSync();
    const [yard] = await addCheckpoints(team, ['Yard']);

    await scanCode(device, yard!.qrContent);

    expect(screen.getByRole('heading', { name: 'Yard' })).toBeOnTheScreen();
  });

  it('refreshes the list once before refusing an unknown code of this facility', async () => {
    const { device, team } = await launchScannerWithoutSync();

    await scanCode(device, `cp:${team.facilityId}:0000000000000000`);

    expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
    expect(countCheckpointRequests(device)).toBe(1);
  });

  it('advises connecting when an unknown code of this facility is scanned offline', async () => {
    const { device, team } = await launchScanner({ isOnline: false });

    await scanCode(device, `cp:${team.facilityId}:0000000000000000`);

    expect(screen.getByText(/connect to the internet/)).toBeOnTheScreen();
  });

  it('refuses the code of a retired checkpoint', async () => {
    const team = await createTeam();
    const [lobby] = await addCheckpoints(team, ['Lobby']);
    await callApi(team.supervisor, `PATCH /checkpoints/${lobby!.id}`, { active: false });
    const { device } = await launchApp({ team });
    await pressButton('Scan checkpoint');

    await scanCode(device, lobby!.qrContent);

    expect(screen.getByText(/^This checkpoint was retired/)).toBeOnTheScreen();
  });

  it('names a full disk as the cause of a failed scan', async () => {
    const { device, lobby } = await launchScanner({ isOnline: false });
    fillDisk(device);

    await scanCode(device, lobby.qrContent);

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('prompts to subscribe when the trial ends with the scanner open', async () => {
    const { device, lobby } = await launchScanner({ isOnline: false });
    device.clock.advanceBy(15 * DAY_MS);

    await device.camera.scanCode(lobby.qrContent);

    expect(
      await screen.findByRole('heading', { name: 'The free trial has ended' }),
    ).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const { device } = await launchScanner();

    await pressButton('Turn torch on');

    await waitFor(() => expect(device.camera.getActiveView()?.isTorchOn).toBe(true));
  });
});

describe('without the camera', () => {
  it('stores a picked checkpoint as manual after Not now', async () => {
    const { team, roofDoor } = await launchScanner({ permissions: { camera: 'requestable' } });
    await pressButton('Not now');

    await pressButton(/Roof door/);

    await waitForServerRecords(
      team,
      [{ checkpointId: roofDoor.id, method: 'manual' }],
      'patrol-scan',
    );
  });

  it('does not repeat a declined primer', async () => {
    await launchScanner({ permissions: { camera: 'requestable' } });
    await pressButton('Not now');
    await screen.findByText('Tap the checkpoint you are at');
    await pressButton('Close');

    await pressButton('Scan checkpoint');

    expect(await screen.findByRole('button', { name: 'Allow camera' })).toBeOnTheScreen();
  });

  it('returns to the scanner once the permission is granted in Settings', async () => {
    const { device } = await launchScanner({ permissions: { camera: 'blocked' } });
    await pressButton('Open Settings');

    device.system.setForeground(false);
    device.permissions.setStatus('camera', 'granted');
    device.system.setForeground(true);

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
    expect(await screen.findByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
  });

  it('offers the list when the camera fails', async () => {
    await launchScanner({ isCameraBroken: true });

    expect(await screen.findByText(/^The camera didn't start/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Lobby/ })).toBeOnTheScreen();
  });
});

describe('the patrol screen', () => {
  it('shows the round of a guard who has not clocked in', async () => {
    const { device, lobby } = await launchScanner({ isOnline: false });
    await scanCode(device, lobby.qrContent);
    await pressButton('Done');

    await pressButton('Checkpoints 1 of 2');

    expect(await screen.findByText('Next: Roof door')).toBeOnTheScreen();
    expect(screen.getByText(/^Scanned .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  async function scanAsColleague() {
    const { team, lobby } = await launchWithCheckpoints();
    const guard = await addMember(team, 'guard');
    await pressButton('Checkpoints 0 of 2');
    const occurredAt = new Date(Date.now() - MINUTE_MS).toISOString();
    await putRecord(guard, 'patrol-scan', { checkpointId: lobby.id, occurredAt });
    return screen.findByRole('group', { name: /^Last scan/ });
  }

  it('shows a colleague’s scan at once', async () => {
    expect(await scanAsColleague()).toHaveTextContent(/North gate/);
  });

  it('does not count a colleague’s scan in the user’s round', async () => {
    await scanAsColleague();

    expect(screen.getByText('Next: Lobby')).toBeOnTheScreen();
  });

  it('tells a guard whom to ask when there are no checkpoints', async () => {
    await launchApp({ member: await addMember(await createTeam(), 'guard') });

    await pressButton(/^Checkpoints/);

    expect(await screen.findByText(/^Ask your supervisor/)).toBeOnTheScreen();
  });
});
