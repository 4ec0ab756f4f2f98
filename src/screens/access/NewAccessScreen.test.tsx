import { fireEvent, screen } from '@testing-library/react-native';

import {
  attachPhoto,
  chooseOption,
  createTeam,
  fillDisk,
  fillField,
  getServerRecords,
  lapsePlan,
  launchApp,
  pressButton,
  putRecord,
  recordVehicleEntry,
  saveAccessForm,
  waitForHome,
  waitForStoredDraft,
  waitForSyncedBadge,
  type TestTeam,
} from '../../../e2e/support/jest';

async function openEntryForm(options = {}) {
  const team = await createTeam();
  const app = await launchApp({ team, ...options });
  await pressButton('New entry');
  return { app, team };
}

async function getSyncedRecords(team: TestTeam) {
  await waitForSyncedBadge();
  return getServerRecords(team, 'access');
}

describe('fields', () => {
  it('stores every field and the location', async () => {
    const { team } = await openEntryForm();
    await fillField('Plate', 'KLM4821');
    await fillField('Driver name (optional)', 'Courier');
    await fillField('Destination (optional)', 'Tower B');
    await pressButton('ID and note');
    await fillField('ID document (optional)', '00123');
    await fillField('Note (optional)', 'Two parcels');

    await saveAccessForm();

    expect(await getSyncedRecords(team)).toMatchObject([
      {
        direction: 'in',
        plate: 'KLM4821',
        name: 'Courier',
        destination: 'Tower B',
        docId: '00123',
        note: 'Two parcels',
        loc: { accuracyM: 8 },
      },
    ]);
  });

  it.each([
    ['ab 12 cde', 'AB12CDE'],
    ['MÜ-AB 12', 'MÜ-AB12'],
    ['А123ВС77', 'А123ВС77'],
    ['12가3456', '12가3456'],
  ])('stores the plate %s as %s', async (typedPlate, plate) => {
    const { team } = await openEntryForm();
    await fillField('Plate', typedPlate);

    await saveAccessForm();

    expect(await getSyncedRecords(team)).toMatchObject([{ plate }]);
  });

  it.each(["O'Neill", '李', 'Müller', 'عائشة'])('stores the name %s whole', async (name) => {
    const { team } = await openEntryForm();
    await chooseOption('Person');
    await fillField('Name', name);

    await saveAccessForm();

    expect(await getSyncedRecords(team)).toMatchObject([{ name }]);
  });

  it.each([
    ['Person', 'Name', '   ', 'Enter a name'],
    ['Vehicle', 'Plate', 'A', 'A plate has 2 to 12 characters'],
  ])('refuses a %s whose %s is "%s"', async (subject, label, text, message) => {
    await openEntryForm();
    await chooseOption(subject);
    await fillField(label, text);

    await pressButton('Save entry');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('drops the error of the name when the subject changes to a vehicle', async () => {
    await openEntryForm({ isOnline: false });
    await chooseOption('Person');
    await pressButton('Save entry');
    await screen.findByText('Enter a name');

    await chooseOption('Vehicle');

    expect(screen.queryByText('Enter a name')).toBeNull();
  });

  it('opens with the subject of the last saved access', async () => {
    await openEntryForm({ isOnline: false });
    await chooseOption('Person');
    await fillField('Name', 'Courier');
    await saveAccessForm();

    await pressButton('New entry');

    expect(await screen.findByRole('radio', { name: 'Person' })).toBeChecked();
  });
});

describe('saving', () => {
  it('stores one record when Save is tapped twice', async () => {
    const { team } = await openEntryForm();
    await fillField('Plate', 'KLM4821');
    const saveButton = screen.getByRole('button', { name: 'Save entry' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await waitForHome();
    expect(await getSyncedRecords(team)).toHaveLength(1);
  });

  it('keeps the form filled and names the cause when the disk is full', async () => {
    const { app } = await openEntryForm({ isOnline: false });
    await fillField('Plate', 'KLM4821');
    fillDisk(app.device);

    await pressButton('Save entry');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KLM4821');
    expect(screen.queryByText(/Entry saved/)).toBeNull();
  });

  it('shows the subscribe prompt when the plan lapsed while the form was open', async () => {
    const { app, team } = await openEntryForm({ isOnline: false });
    await fillField('Plate', 'KLM4821');
    await lapsePlan(team);
    app.device.network.setOnline(true);
    await screen.findAllByText(/^The subscription is inactive/, { includeHiddenElements: true });

    await pressButton('Save entry');

    expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen();
  });

  it('does not wait for the location', async () => {
    await openEntryForm({
      isOnline: false,
      prepareDevice: (device) => (device.locator.getFix = () => new Promise(() => {})),
    });
    await fillField('Plate', 'KLM4821');
    expect(screen.getByText('Finding location. No need to wait.')).toBeOnTheScreen();

    await pressButton('Save entry');

    expect(await screen.findByText('Entry saved: KLM4821')).toBeOnTheScreen();
  });

  it('vibrates once', async () => {
    const { device } = await launchApp();

    await recordVehicleEntry('KLM4821');

    expect(device.system.getVibrationCount()).toBe(1);
  });
});

describe('drafts', () => {
  async function reopenWithDraft() {
    await openEntryForm({ isOnline: false });
    await fillField('Plate', 'KLM48');
    await pressButton('Close');
    await waitForHome();
    await pressButton('New entry');
  }

  it('restores a form that was closed', async () => {
    await reopenWithDraft();

    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('KLM48');
  });

  it('does not restore a saved form when the app is killed as it confirms the save', async () => {
    const { app } = await openEntryForm({ isOnline: false });
    await fillField('Plate', 'KLM4821');
    await waitForStoredDraft(app.device, app.member.userId, 'KLM4821');
    app.device.system.vibrateBriefly = app.device.appProcess.kill;
    await pressButton('Save entry');
    await app.device.appProcess.killed;

    await app.restartApp();
    await pressButton('New entry');

    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('');
  });

  it('restores the text and the photo after the app is killed', async () => {
    const { app } = await openEntryForm({ isOnline: false });
    await fillField('Plate', 'KLM48');
    await attachPhoto();
    await screen.findByLabelText('Attached photo');
    await waitForStoredDraft(app.device, app.member.userId, '.jpg');

    await app.restartApp();

    await pressButton('New entry');
    expect(await screen.findByLabelText('Attached photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KLM48');
  });

  it('clears a restored draft on request', async () => {
    await reopenWithDraft();

    await pressButton('Clear');

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('');
  });

  it('starts empty after a save', async () => {
    await launchApp({ isOnline: false });
    await recordVehicleEntry('KLM4821');

    await pressButton('New entry');

    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('');
  });
});

describe('suggestions', () => {
  it('records a returning vehicle offline in three taps and three characters', async () => {
    const team = await createTeam();
    const visitor = { plate: 'KLM4821', name: 'Courier', destination: 'Tower B' };
    await putRecord(team.supervisor, 'access', { ...visitor, note: 'Two parcels' });
    const { device } = await launchApp({ team, isOnline: false });

    await pressButton('New entry');
    await fillField('Plate', 'klm');
    await pressButton(/^KLM4821/);
    await saveAccessForm();

    device.network.setOnline(true);
    expect((await getSyncedRecords(team))[1]).toMatchObject({ ...visitor, note: null });
  });

  it('links an exit to the entry picked from those on site', async () => {
    const team = await createTeam();
    const entry = await putRecord(team.supervisor, 'access', { destination: 'Tower A' });
    await putRecord(team.supervisor, 'access', { destination: 'Tower B' });
    await launchApp({ team });
    await pressButton('New exit');

    await pressButton(/On site.+Tower A/);
    await saveAccessForm();

    expect((await getSyncedRecords(team))[2]).toMatchObject({
      direction: 'out',
      name: 'Courier',
      entryId: entry.id,
    });
  });

  async function recordEntryAndUnseparatedExit() {
    const team = await createTeam();
    await launchApp({ team });
    await recordVehicleEntry('ABC-123');
    await screen.findByText('0 people · 1 vehicle');
    await pressButton('New exit');
    await fillField('Plate', 'abc123');
    await saveAccessForm();
    return team;
  }

  it('clears the entry ABC-123 from On site with the exit abc123', async () => {
    await recordEntryAndUnseparatedExit();

    expect(await screen.findByText('0 people · 0 vehicles')).toBeOnTheScreen();
  });

  it('stores the plates ABC-123 and abc123 with their own separators', async () => {
    const team = await recordEntryAndUnseparatedExit();

    expect(await getSyncedRecords(team)).toMatchObject([{ plate: 'ABC-123' }, { plate: 'ABC123' }]);
  });
});
