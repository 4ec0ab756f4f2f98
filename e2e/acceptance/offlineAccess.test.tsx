import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  createHold,
  createTeam,
  fillField,
  getServerRecords,
  launchApp,
  openTab,
  pressButton,
  recordVehicleEntry,
  saveAccessForm,
  waitForSyncedBadge,
} from '../support/jest';

async function recordOfflineEntry() {
  const team = await createTeam();
  const app = await launchApp({ team, isOnline: false });
  await recordVehicleEntry('KLM4821', { hasPhoto: true });
  return { app, team };
}

it('lists an entry made offline in Records', async () => {
  await recordOfflineEntry();

  await openTab('Records');

  expect(await screen.findByRole('heading', { name: 'Records' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^KLM4821/ })).toBeOnTheScreen();
});

it('shows an entry made offline as "No connection" in Pending sync', async () => {
  await recordOfflineEntry();

  await pressButton('1 pending');

  expect(await screen.findByRole('group', { name: /KLM4821/ })).toHaveTextContent(/No connection/);
});

it('syncs an offline entry once, under its own id, after reconnecting', async () => {
  const { app, team } = await recordOfflineEntry();
  const photoPaths = await app.device.files.getDocumentPaths();
  await pressButton('1 pending');

  app.device.network.setOnline(true);

  await screen.findByText('Everything is synced');
  const records = await getServerRecords(team);
  expect(records).toMatchObject([{ plate: 'KLM4821', photoKey: expect.any(String) }]);
  expect(photoPaths).toContainEqual(expect.stringContaining(`${records[0].id}.jpg`));
});

it.each([
  ['photo', /^POST \/media/],
  ['record', /^(PUT|POST) \/records/],
])('stores one record when the app is killed during the %s upload', async (_step, match) => {
  const { app, team } = await recordOfflineEntry();
  const hold = createHold('response');
  app.device.network.addInterceptor(hold.interceptor, { match });
  app.device.network.setOnline(true);
  await hold.reached;

  await app.restartApp();

  await waitForSyncedBadge();
  expect(await getServerRecords(team)).toMatchObject([
    { plate: 'KLM4821', photoKey: expect.any(String) },
  ]);
});

it('saves an exit with an empty location and no error when location is denied', async () => {
  const team = await createTeam();
  await launchApp({ team, permissions: { location: 'blocked' } });
  await pressButton('New exit');
  await chooseOption('Person');
  await fillField('Name', 'Night cleaner');

  await saveAccessForm();

  await waitForSyncedBadge();
  expect(await getServerRecords(team)).toMatchObject([
    { direction: 'out', subject: 'person', name: 'Night cleaner', loc: null },
  ]);
  expect(screen.queryByText(/didn't work|Not saved/)).toBeNull();
});
