import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addMember,
  chooseOption,
  createHold,
  createTeam,
  enterTime,
  fillField,
  getServerRecords,
  launchApp,
  pressButton,
  pressText,
  putRecord,
  waitForSharedItem,
} from '../../../e2e/support/jest';
import { HOUR_MS, toIsoTime } from '../../domain/time';

/** Opens the list on a guard's phone, with `entries` recorded by a colleague. */
async function openOnSite(entries: Record<string, unknown>[], options = {}) {
  const team = await createTeam();
  const storedEntries = [];
  for (const entry of entries) {
    storedEntries.push(await putRecord(team.supervisor, 'access', entry));
  }
  const member = await addMember(team, 'guard');
  const { device } = await launchApp({ member, isOnline: false, ...options });
  await pressButton(/^On site now/);
  await screen.findByText(/^Includes the team's records up to/);
  return { device, team, storedEntries };
}

const listExitButtons = () =>
  screen
    .queryAllByRole('button', { name: /^Exit \w/ })
    .map((button) => button.props.accessibilityLabel);

it('groups a stay of over 24 hours', async () => {
  await openOnSite([{ plate: 'HJU2209', occurredAt: toIsoTime(Date.now() - 25 * HOUR_MS) }]);

  expect(await screen.findByRole('heading', { name: 'Over 24 hours' })).toBeOnTheScreen();
});

it('filters by subject', async () => {
  await openOnSite([{ plate: 'KLM4821' }, { name: 'Courier' }]);

  await chooseOption('People 1');

  expect(listExitButtons()).toEqual(['Exit Courier']);
});

it('searches a long list', async () => {
  await openOnSite(Array.from({ length: 8 }, (_value, index) => ({ plate: `KLM-${index}` })));

  await fillField('Plate or name', 'klm 5');

  expect(listExitButtons()).toEqual(['Exit KLM-5']);
});

it('logs the exit of one of two visitors of one name offline, with its entryId', async () => {
  const { device, team, storedEntries } = await openOnSite([
    { destination: 'Tower A' },
    { destination: 'Tower B' },
  ]);

  fireEvent.press(screen.getAllByRole('button', { name: 'Exit Courier' })[1]);
  await pressButton('Save exit');

  await waitFor(() => expect(listExitButtons()).toHaveLength(1));
  device.network.setOnline(true);
  await waitFor(async () =>
    expect((await getServerRecords(team, 'access'))[2]).toMatchObject({
      direction: 'out',
      entryId: storedEntries[0].id,
    }),
  );
});

it('logs no exit when the confirmation is cancelled', async () => {
  await openOnSite([{ plate: 'KLM4821' }]);
  await pressButton('Exit KLM4821');

  await pressButton('Cancel');

  await pressButton('Back');
  expect(await screen.findByText('0 people · 1 vehicle')).toBeOnTheScreen();
});

it('labels a document id', async () => {
  await openOnSite([{ name: 'Courier', docId: '99887766' }]);

  expect(screen.getByText(/min · ID 99887766$/)).toBeOnTheScreen();
});

it('logs an exit from the detail of its entry', async () => {
  await openOnSite([{ plate: 'KLM4821' }]);
  await pressButton(/^KLM4821/);
  await screen.findByText('Still on site');

  await pressButton('Exit KLM4821');
  await pressButton('Save exit');

  await screen.findByText('Exit saved: KLM4821');
  await waitFor(() => expect(screen.queryByText('Still on site')).toBeNull());
});

it('shares a roll call of everyone, without document ids', async () => {
  const { device } = await openOnSite([
    { plate: 'KLM4821' },
    { name: 'Courier', docId: '99887766', destination: 'Lobby' },
  ]);

  await pressButton('Share roll call');

  const { text } = await waitForSharedItem(device);
  expect(text).toMatch(
    /^Roll call: Harbour View Towers\n.+\n\n1\sperson\n1\. Courier · Lobby · Entered .+\n\n1\svehicle\n1\. KLM4821/,
  );
});

describe('a past instant', () => {
  const DOWNLOAD_PAGE_SIZE = 500;
  const getClockOffsetMs = () => Date.parse('2024-03-20T12:00:00+01:00') - Date.now();

  /** Picks 02:00 on the 3rd of the current month. */
  async function pickPastInstant() {
    await pressButton('Who was here at…');
    await pressText('3');
    await enterTime('02', '00');
  }

  /** A full page of later records ends the first sync before it reaches the entry. */
  async function launchWithUndownloadedEntry(isOnline: boolean) {
    const team = await createTeam();
    await putRecord(team.supervisor, 'access', {
      plate: 'KLM4821',
      occurredAt: '2024-02-10T09:00:00+01:00',
    });
    const laterExit = { direction: 'out', occurredAt: '2024-02-15T09:00:00+01:00' };
    for (let index = 0; index < DOWNLOAD_PAGE_SIZE; index++) {
      await putRecord(team.supervisor, 'access', laterExit);
    }
    const app = await launchApp({ team, isOnline, clockOffsetMs: getClockOffsetMs() });
    await pressButton(/^On site now/);
    return app;
  }

  it('lists who was on site at 02:00 on the 3rd, with no Exit button', async () => {
    const visit = [
      { plate: 'KLM4821', occurredAt: '2024-03-03T00:30:00+01:00' },
      { plate: 'KLM4821', direction: 'out', occurredAt: '2024-03-03T02:30:00+01:00' },
    ];
    await openOnSite(visit, { clockOffsetMs: getClockOffsetMs() });

    await pickPastInstant();

    expect(await screen.findByText('Entered 00:30')).toBeOnTheScreen();
    expect(listExitButtons()).toEqual([]);
  });

  it('downloads the 30 days before the instant', async () => {
    await launchWithUndownloadedEntry(true);

    await pickPastInstant();

    expect(await screen.findByText('Entered 10 Feb, 09:00')).toBeOnTheScreen();
  });

  it('keeps the time being typed when the list finishes loading', async () => {
    const { device } = await launchWithUndownloadedEntry(true);
    const download = createHold('request');
    device.network.addInterceptor(download.interceptor, { match: /\/history\?/ });
    await pickPastInstant();
    await download.reached;
    await pressButton('Who was here at…');
    await fillField('Hour', '05');

    download.release();

    await screen.findByText('Entered 10 Feb, 09:00', { includeHiddenElements: true });
    expect(screen.getByLabelText('Hour')).toHaveDisplayValue('05');
  });

  it('warns offline when those days are not on the phone', async () => {
    await launchWithUndownloadedEntry(false);

    await pickPastInstant();

    expect(await screen.findByText(/^This list may be incomplete/)).toBeOnTheScreen();
  });
});
