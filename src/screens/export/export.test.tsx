import { screen } from '@testing-library/react-native';

import {
  addCheckpoints,
  addFacility,
  addMember,
  chooseOption,
  createHold,
  createTeam,
  dropRequest,
  launchApp,
  openFromMore,
  pressButton,
  putRecord,
  queueNotes,
  shareCsv,
  updateMember,
  waitForCsv,
  type SignedInLaunchOptions,
  type TestTeam,
} from '../../../e2e/support/jest';

const NOW_MS = Date.parse('2026-10-28T12:00+01:00');
const LOC = { lat: -33.45, lng: -70.6693, accuracyM: 7.6, capturedAt: '2026-10-27T08:00:00Z' };
const CHECKPOINTS_REQUEST = { match: /^GET \/facilities\/.+\/checkpoints/ };

let team: TestTeam;

beforeEach(async () => {
  team = await createTeam();
});

function addNote(text: string, time = '2026-10-27T09:00+01:00', fields = {}) {
  const occurredAt = new Date(time).toISOString();
  return putRecord(team.supervisor, 'log-note', { text, occurredAt, ...fields });
}

/** Opens Export on 28 October 2026, with "This month" selected. */
async function openExport({ prepareDevice, ...options }: SignedInLaunchOptions = {}) {
  const app = await launchApp({
    team,
    ...options,
    prepareDevice: (device) => {
      device.clock.setTimeMs(NOW_MS);
      return prepareDevice?.(device);
    },
  });
  await openFromMore('Export');
  return app;
}

async function exportRows(options?: SignedInLaunchOptions) {
  return (await shareCsv((await openExport(options)).device)).rows;
}

describe('the rows', () => {
  it('hold each field of an entry', async () => {
    const entry = await putRecord(team.supervisor, 'access', {
      plate: '12E345',
      name: '=1+1',
      docId: '00123',
      destination: 'Müller, "Dock"',
      note: '- gate open\nall night',
      loc: LOC,
      occurredAt: '2026-10-27T08:00:05.000Z',
    });

    expect(await exportRows()).toMatchObject([
      {
        Date: '2026-10-27',
        Time: '09:00:05',
        'UTC offset': 'UTC+01:00',
        'UTC time': '2026-10-27T08:00:05.000Z',
        Type: 'Entry',
        Status: 'Original',
        Facility: 'Harbour View Towers',
        'Recorded by': 'Site supervisor',
        Subject: 'Vehicle',
        Plate: "'12E345",
        Name: "'=1+1",
        'Document ID': "'00123",
        Destination: 'Müller, "Dock"',
        Note: "'- gate open\nall night",
        Latitude: '-33.45',
        Longitude: '-70.6693',
        'Accuracy (m)': '8',
        Photo: 'No',
        'Sync state': 'Synced',
        'Record ID': entry.id,
      },
    ]);
  });

  it('name a scan’s checkpoint', async () => {
    const [checkpoint] = await addCheckpoints(team, ['<b>Dock</b> & yard']);
    await putRecord(team.supervisor, 'patrol-scan', {
      checkpointId: checkpoint?.id,
      method: 'manual',
      occurredAt: '2026-10-27T08:00:00Z',
    });

    expect(await exportRows()).toMatchObject([
      { Checkpoint: '<b>Dock</b> & yard', 'Scan method': 'Manual' },
    ]);
  });

  it('give 13 hours to the night shift in which the clocks go back', async () => {
    const times = { startAt: '2026-10-24T17:00:00Z', endAt: '2026-10-25T06:00:00Z' };
    await putRecord(team.supervisor, 'shift', times);

    expect(await exportRows()).toMatchObject([
      { Date: '2026-10-24', Time: '19:00:00', 'End time': '07:00:00', 'Shift hours': '13' },
    ]);
  });

  it.each([
    ['Corrected', false],
    ['Voided', true],
  ])('mark a record as %s, with the reason', async (status, isVoided) => {
    const note = await addNote('Door 3 open');
    const revision = { revision: 2, isVoided, correctionReason: 'Wrong door' };
    await putRecord(team.supervisor, 'log-note', { ...note, ...revision });

    expect(await exportRows()).toMatchObject([
      { Status: status, 'Reason for change': 'Wrong door', 'Changed by': 'Site supervisor' },
    ]);
  });

  it('name the supervisor whose deactivation ended a guard’s shift', async () => {
    const guard = await addMember(team);
    await putRecord(guard, 'shift', { startAt: '2026-10-27T08:00:00Z' });
    await updateMember(team, guard, { active: false });

    expect(await exportRows()).toMatchObject([{ Type: 'Shift', 'Changed by': 'Site supervisor' }]);
  });

  it('include and mark an unsynced record', async () => {
    const rows = await exportRows({
      isOnline: false,
      prepareDevice: (device) => queueNotes(device, 1),
    });

    expect(rows).toMatchObject([{ Note: 'Note 1', 'Sync state': 'Pending' }]);
    expect(await screen.findByText(/1 is marked as not synced/)).toBeOnTheScreen();
  });
});

describe('the period', () => {
  it('holds only the local day’s records, from 00:00 to 23:59, oldest first', async () => {
    await addNote('Day before', '2026-10-26T23:59:59.999+01:00');
    await addNote('Last', '2026-10-27T23:59:59.999+01:00');
    await addNote('First', '2026-10-27T00:00+01:00');
    await addNote('Day after', '2026-10-28T00:00+01:00');
    const { device } = await openExport();

    await chooseOption('Yesterday');

    expect((await shareCsv(device)).rows).toMatchObject([{ Note: 'First' }, { Note: 'Last' }]);
  });

  it('is the same when its days are tapped in reverse', async () => {
    await addNote('Inside', '2026-10-12T09:00+02:00');
    await addNote('Outside', '2026-10-16T09:00+02:00');
    const { device } = await openExport();

    for (const name of [/^Dates/, '15', '10', 'Done']) await pressButton(name);

    const { file, rows } = await shareCsv(device);
    expect(rows).toMatchObject([{ Note: 'Inside' }]);
    expect(file.fileName).toBe('dutybook-harbour-view-towers-2026-10-10-2026-10-15.csv');
  });

  it('says that it is empty, and shares nothing', async () => {
    const { device } = await openExport();

    await pressButton('Share CSV');

    expect(await screen.findByText(/^No records in this period/)).toBeOnTheScreen();
    expect(device.shareSheet.getSharedItems()).toEqual([]);
  });
});

describe('the facility', () => {
  async function exportScope(label: string) {
    const depot = await addFacility(team, 'Depot');
    await addNote('At the towers');
    await addNote('At the depot', undefined, { facilityId: depot.id });
    const { device } = await openExport();
    await pressButton(/^Facility/);
    await chooseOption(label);
    return (await shareCsv(device)).rows;
  }

  it('can be one that was never on this phone', async () => {
    expect(await exportScope('Depot')).toMatchObject([{ Note: 'At the depot' }]);
  });

  it('can be all of the organization’s', async () => {
    expect(await exportScope('All facilities of Harbour Security')).toMatchObject([
      { Facility: 'Depot' },
      { Facility: 'Harbour View Towers' },
    ]);
  });

  it('is the whole organization, for all time, before its deletion', async () => {
    const depot = await addFacility(team, 'Depot');
    await addNote('At the towers', '2020-01-01T09:00+01:00');
    await addNote('At the depot', undefined, { facilityId: depot.id });
    const { device } = await launchApp({ team, facilityId: null });

    for (const name of ['Account', 'Delete account', 'Export records first']) {
      await pressButton(name);
    }

    expect((await shareCsv(device)).rows).toHaveLength(2);
  });

  it('is only an assigned one for a guard', async () => {
    await addFacility(team, 'Depot');
    await openExport({ member: await addMember(team, 'guard') });

    await pressButton(/^Facility/);

    await screen.findByRole('radio', { name: 'Harbour View Towers' });
    expect(screen.queryByRole('radio', { name: 'Depot' })).not.toBeOnTheScreen();
  });
});

describe('the separator', () => {
  it('is a semicolon, with decimal commas, in a decimal-comma locale', async () => {
    await addNote('Gate open', undefined, { loc: LOC });
    const { device } = await openExport({
      locale: { languageTags: ['de-DE'], uses24HourClock: true },
    });

    expect((await shareCsv(device)).file.text).toContain(';-33,45;-70,6693;');
  });

  it('is remembered', async () => {
    await openExport();
    await chooseOption('Semicolon');

    await pressButton('Back');
    await pressButton('Export');

    expect(await screen.findByRole('radio', { name: 'Semicolon' })).toBeChecked();
  });
});

describe('a run', () => {
  it('says offline that it holds only what is on the phone', async () => {
    await openExport({ isOnline: false });

    expect(await screen.findByText(/holds only what is on this phone/)).toBeOnTheScreen();
  });

  it('asks before sharing when the download failed', async () => {
    const { device } = await openExport({
      prepareDevice: async (phone) => {
        await queueNotes(phone, 1);
        phone.network.addInterceptor(dropRequest);
      },
    });

    await pressButton('Share CSV');
    await screen.findByText('Some records may be missing');
    await pressButton('Share anyway');

    expect((await waitForCsv(device)).rows).toHaveLength(1);
  });

  it('shows progress, and shares nothing once cancelled', async () => {
    await addNote('Gate open');
    const { device } = await openExport();
    const hold = createHold('request');
    device.network.addInterceptor(hold.interceptor, CHECKPOINTS_REQUEST);
    await pressButton('Share CSV');
    await screen.findByRole('progressbar', { name: 'Export progress' });

    await pressButton('Cancel');
    hold.release();

    // A second export ends after the first would have, so any share of the first is counted.
    await pressButton('Share CSV');
    await screen.findByText('1 record exported.');
    expect(device.shareSheet.getSharedItems()).toHaveLength(1);
  });

  it('names a full disk', async () => {
    const { device } = await openExport({ isOnline: false });
    jest.spyOn(device.files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share CSV');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});
