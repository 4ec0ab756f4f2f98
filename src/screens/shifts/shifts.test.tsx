import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  callApi,
  createTeam,
  getServerRecords,
  lapsePlan,
  launchApp,
  putRecord,
  uploadPhoto,
  type SignedInLaunchOptions,
} from '../../../e2e/support/jest';
import { putNightShift, putShift, toUtc } from '../../../e2e/support/shifts';
import { HOUR_MS } from '../../domain/time';

const VOIDED = { isVoided: true, correctionReason: 'Clocked in by mistake', revision: 2 };

function launchAt(localTime: string, options: SignedInLaunchOptions) {
  return launchApp({
    ...options,
    prepareDevice: (device) => device.clock.setTimeMs(Date.parse(localTime)),
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openHistory() {
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await pressButton('Shift history');
}

async function openHandover() {
  await pressButton('Clock out');
  return screen.findByLabelText('Handover note (optional)');
}

async function waitForClosedShift(team) {
  return waitFor(async () => {
    const [shift] = await getServerRecords(team, 'shift');
    expect(shift?.endAt).toEqual(expect.any(String));
    return shift;
  });
}

/** Presses `buttonName` and resolves with the text of the shared document, without its tags. */
async function shareDocument(device, buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(device.shareSheet.getSharedItems()).toHaveLength(1));
  const [{ fileName, text: source }] = device.shareSheet.getSharedItems();
  return { fileName, source, text: source.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
}

describe('shift history', () => {
  test('is empty for a user with no shift of their own', async () => {
    const team = await createTeam();
    await putShift(await addMember(team), '2026-10-24T07:00', '2026-10-24T19:00');
    await launchAt('2026-10-27T12:00', { team });

    await openHistory();

    expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
  });

  test('lists the night when summer time ends as 13 hours under 24 October', async () => {
    const team = await createTeam();
    await putShift(team.supervisor, '2026-10-24T19:00', '2026-10-25T07:00');
    await launchAt('2026-10-27T12:00', { team });

    await openHistory();

    const row = await screen.findByRole('button', { name: /Saturday 24 October/ });
    expect(row).toHaveTextContent(/13 h 00 min/);
  });

  test('totals a month over all facilities, without voided shifts', async () => {
    const team = await createTeam();
    const { id: facilityId } = await addFacility(team, 'Depot');
    await putShift(team.supervisor, '2026-09-01T08:00', '2026-09-01T16:00');
    await putShift(team.supervisor, '2026-09-15T08:00', '2026-09-15T10:30', { facilityId });
    await putShift(team.supervisor, '2026-09-20T08:00', '2026-09-20T09:00', VOIDED);
    await launchAt('2026-10-27T12:00', { team });
    await openHistory();

    fireEvent.press(await screen.findByRole('radio', { name: 'By month' }));

    expect(await screen.findByText('10 h 30 min')).toBeOnTheScreen();
  });

  test('loads older shifts on request', async () => {
    const team = await createTeam();
    await putShift(team.supervisor, '2026-10-24T08:00', '2026-10-24T16:00');
    await putShift(team.supervisor, '2026-06-10T08:00', '2026-06-10T16:00');
    await launchAt('2026-10-27T12:00', { team });
    await openHistory();

    await pressButton('Show older shifts');

    expect(await screen.findByText('Wednesday 10 June')).toBeOnTheScreen();
  });

  test('finds the last shift after years without one', async () => {
    const team = await createTeam();
    await putShift(team.supervisor, '2023-03-01T08:00', '2023-03-01T16:00');
    await launchAt('2026-10-27T12:00', { team });

    await openHistory();

    expect(await screen.findByText('Wed 1 Mar 2023')).toBeOnTheScreen();
  });

  test('recovers from a failed read on Retry', async () => {
    const team = await createTeam();
    await putRecord(team.supervisor, 'shift');
    const { device } = await launchApp({ team, isOnline: false });
    fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
    const link = await screen.findByRole('button', { name: 'Shift history' });
    device.storage.failNextRead();
    fireEvent.press(link);
    await screen.findByText(/That didn't work/);

    await pressButton('Retry');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
    expect(screen.queryByText(/That didn't work/)).toBeNull();
  });

  test('says offline that shifts may be missing', async () => {
    const team = await createTeam();
    await addFacility(team, 'Depot');
    await launchApp({ team, isOnline: false });

    await openHistory();

    expect(await screen.findByText(/may be missing until you connect/)).toBeOnTheScreen();
  });
});

describe('shift detail', () => {
  async function openNightShift(addRecords?) {
    const team = await createTeam({ facilityName: '<b>Dock</b> & yard' });
    const shift = await putNightShift(team, team.supervisor, { handoverNote: 'Lift 2 is out' });
    await addRecords?.(team, { shiftId: shift.id, occurredAt: toUtc('2026-10-24T22:00') });
    const app = await launchAt('2026-10-27T12:00', { team });
    await openHistory();
    await pressButton(/Saturday 24 October/);
    await screen.findByText('Round 2');
    return app;
  }

  async function addPhotoNote({ supervisor }, fields) {
    await putRecord(supervisor, 'log-note', { ...fields, photoKey: await uploadPhoto(supervisor) });
  }

  test('names the checkpoints that the last round missed', async () => {
    await openNightShift();

    expect(screen.getByText('Not scanned: Loading dock · Roof door')).toBeOnTheScreen();
  });

  test('lists only the records of its author in the timeline', async () => {
    await openNightShift(async (team, { occurredAt }) =>
      putRecord(await addMember(team), 'log-note', { occurredAt, text: 'By a colleague' }),
    );

    fireEvent.press(screen.getByRole('radio', { name: 'Timeline' }));

    expect(await screen.findByText('Gate light out')).toBeOnTheScreen();
    expect(screen.queryByText('By a colleague')).toBeNull();
  });

  test('shares a report offline', async () => {
    const { device } = await openNightShift();
    device.network.setOnline(false);

    const { fileName, text } = await shareDocument(device, 'Share report');

    expect(fileName).toBe('shift-report-2026-10-24.pdf');
    expect(text).toMatch(
      /13 h 00 min.*2 Entries 1 Exits.*Lift 2 is out.*Round 2.*KLM4821.*Gate light out/,
    );
  });

  test('keeps markup in a facility name as text in the report', async () => {
    const { device } = await openNightShift();

    const { source } = await shareDocument(device, 'Share report');

    expect(source).toContain('&lt;b&gt;Dock&lt;/b&gt; &amp; yard');
  });

  test('embeds a scaled-down photo in the report', async () => {
    const { device } = await openNightShift(addPhotoNote);

    const { source } = await shareDocument(device, 'Share report');

    expect(source).toContain('src="data:image/jpeg;base64,');
    expect(device.imageResizer.calls).toMatchObject([{ maxSidePx: 640 }]);
  });

  test('says in the report that a photo is missing offline', async () => {
    const { device } = await openNightShift(addPhotoNote);
    device.network.setOnline(false);

    const { text } = await shareDocument(device, 'Share report');

    expect(text).toContain('1 photo could not be loaded');
  });

  test('leaves records made at another facility out of the report', async () => {
    const { device } = await openNightShift(async (team, fields) => {
      const { id: facilityId } = await addFacility(team, 'Depot');
      await putRecord(team.supervisor, 'log-note', { ...fields, facilityId, text: 'At the depot' });
    });

    const { text } = await shareDocument(device, 'Share report');

    expect(text).not.toContain('At the depot');
  });
});

describe('handover', () => {
  test('summarizes the open shift', async () => {
    const team = await createTeam();
    await putNightShift(team, team.supervisor, { endAt: null });
    await launchAt('2026-10-25T07:00', { team });

    await openHandover();

    const labels = [
      '2 Entries',
      '1 Exits',
      '1 Still on site',
      '1 Log notes',
      '4 Checkpoints scanned',
      '2 Checkpoints missed',
    ];
    for (const label of labels) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('saves the note offline and sends it after reconnecting', async () => {
    const { device, team } = await launchApp({ isOnline: false });
    await pressButton('Clock in');
    fireEvent.changeText(await openHandover(), ' Lift 2 is out ');

    await pressButton('Clock out');
    await screen.findByText('Clocked out');
    device.network.setOnline(true);

    expect(await waitForClosedShift(team)).toMatchObject({ handoverNote: 'Lift 2 is out' });
  });

  test('keeps the draft of the note when the screen is closed', async () => {
    await launchApp({ isOnline: false });
    await pressButton('Clock in');
    fireEvent.changeText(await openHandover(), 'Lift 2');

    await pressButton('Close');

    expect(await openHandover()).toHaveDisplayValue('Lift 2');
  });

  test('refuses a note over 4,000 characters', async () => {
    await launchApp({ isOnline: false });
    await pressButton('Clock in');
    fireEvent.changeText(await openHandover(), 'a'.repeat(4_001));

    await pressButton('Clock out');

    expect(await screen.findByText('Use at most 4,000 characters')).toBeOnTheScreen();
  });

  test('keeps the form with the cause when the disk is full', async () => {
    const { device } = await launchApp({ isOnline: false });
    await pressButton('Clock in');
    await openHandover();
    device.storage.setDiskFull(true);

    await pressButton('Clock out');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  test('clocks out with no negative duration after the clock moves back', async () => {
    const { device, team } = await launchApp();
    await pressButton('Clock in');
    await screen.findByRole('button', { name: 'Clock out' });
    device.clock.advanceBy(-HOUR_MS);
    await openHandover();

    await pressButton('Clock out');

    const { startAt, endAt } = await waitForClosedShift(team);
    expect(endAt).toBe(startAt);
  });

  test('clocks out of a shift begun on another phone at another facility', async () => {
    const team = await createTeam();
    const { id: facilityId } = await addFacility(team, 'Depot');
    await putRecord(team.supervisor, 'shift', { facilityId });
    await launchApp({ team });
    await openHandover();

    await pressButton('Clock out');

    expect(await waitForClosedShift({ ...team, facilityId })).toMatchObject({ revision: 2 });
  });

  test('clocks out under a lapsed plan', async () => {
    const team = await createTeam();
    await putRecord(team.supervisor, 'shift');
    await lapsePlan(team);
    await launchApp({ team });
    await openHandover();

    await pressButton('Clock out');

    expect(await waitForClosedShift(team)).toMatchObject({ revision: 2 });
  });

  test('saves the real end of a forgotten shift as a correction', async () => {
    const team = await createTeam();
    await putShift(team.supervisor, '2026-10-20T07:00', null);
    await launchAt('2026-10-21T07:00', { team });
    await openHandover();

    await pressButton('Set end time');
    fireEvent.changeText(await screen.findByLabelText('Hour'), '19');
    await pressButton('Done');
    await pressButton('Clock out');

    expect(await waitForClosedShift(team)).toMatchObject({
      endAt: toUtc('2026-10-20T19:00'),
      correctionReason: 'Forgot to clock out',
    });
  });

  test('shows the next guard the note and the standing instructions at clock-in', async () => {
    const team = await createTeam();
    const { supervisor, facilityId } = team;
    await callApi(supervisor, `PATCH /facilities/${facilityId}`, {
      instructions: 'Lock up at 22:00',
    });
    const now = new Date().toISOString();
    await putRecord(supervisor, 'shift', {
      startAt: now,
      endAt: now,
      handoverNote: 'Lift 2 is out',
    });
    await launchApp({ member: await addMember(team), isOnline: false });

    await pressButton('Clock in');

    expect(await screen.findByText('Lift 2 is out')).toBeOnTheScreen();
    expect(screen.getByText('Lock up at 22:00')).toBeOnTheScreen();
  });

  test('expands long standing instructions', async () => {
    const team = await createTeam();
    const instructions = `${'Check every door. '.repeat(20)}Last sentence.`;
    await callApi(team.supervisor, `PATCH /facilities/${team.facilityId}`, { instructions });
    await launchApp({ team, isOnline: false });
    await pressButton('Clock in');

    await pressButton('Show all');

    expect(screen.getByText(instructions)).toBeOnTheScreen();
  });
});

describe('hours statement', () => {
  async function openLastMonth() {
    const team = await createTeam();
    const { id: facilityId } = await addFacility(team, 'Depot');
    await putShift(team.supervisor, '2026-08-31T23:59', '2026-09-01T08:00');
    await putShift(team.supervisor, '2026-09-01T00:00', '2026-09-01T07:45');
    await putShift(team.supervisor, '2026-09-30T23:59', '2026-10-01T02:29', { facilityId });
    await putShift(team.supervisor, '2026-09-20T08:00', '2026-09-20T09:00', VOIDED);
    const app = await launchAt('2026-10-27T12:00', { team });
    await openHistory();
    await screen.findByText('Wednesday 30 September');
    await pressButton('Hours statement');
    fireEvent.press(await screen.findByRole('radio', { name: 'Last month' }));
    await screen.findByRole('checkbox', { name: 'Depot' });
    return app;
  }

  test('totals the shifts that started in the period by facility, offline', async () => {
    const { device } = await openLastMonth();
    device.network.setOnline(false);

    const { fileName, text } = await shareDocument(device, 'Share PDF');

    expect(fileName).toBe('hours-2026-09-01-to-2026-09-30.pdf');
    expect(text).toMatch(
      /Depot.*Subtotal 2 h 30 min 2\.50 .*Subtotal 7 h 45 min 7\.75 Total 10 h 15 min 10\.25/,
    );
  });

  test('offers nothing to share for a period with no shift', async () => {
    await openLastMonth();

    fireEvent.press(screen.getByRole('radio', { name: 'Last week' }));

    expect(await screen.findByText('No hours in this period')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  test('leaves out an unchecked facility', async () => {
    const { device } = await openLastMonth();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Depot' }));

    const { text } = await shareDocument(device, 'Share PDF');
    expect(text).not.toContain('Depot');
    expect(text).toContain('Total 7 h 45 min');
  });

  test('says that it is incomplete and holds an unsynced shift', async () => {
    const team = await createTeam();
    await addFacility(team, 'Depot');
    const { device } = await launchAt('2026-10-27T12:00', { team, isOnline: false });
    await pressButton('Clock in');
    await openHandover();
    await pressButton('Clock out');
    await openHistory();
    await pressButton('Hours statement');
    await screen.findByText('Total worked');

    const { text } = await shareDocument(device, 'Share PDF');

    expect(text).toMatch(/may be incomplete.*1 record had not reached the server/);
  });
});
