import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
  addCheckpoints,
  addMember,
  callApi,
  chooseOption,
  createTeam,
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressText,
  putRecord,
  type SignedInLaunchOptions,
  type TestMember,
} from '../../../e2e/support/jest';

const NOW_MS = Date.parse('2026-10-28T12:00:00+01:00');

/** Returns the ISO time of `time` in Berlin, `dayCount` days before the test's today. */
function getTimeDaysAgo(dayCount: number, time = '10:00') {
  const date = new Date(`2026-10-28T${time}`);
  date.setDate(date.getDate() - dayCount);
  return date.toISOString();
}

/** Stores `noteCount` notes, `notesPerDay` on each day back from today. "Note 0" is the newest. */
async function putNotes(author: TestMember, noteCount: number, notesPerDay: number) {
  const records = Array.from({ length: noteCount }, (_, index) => ({
    kind: 'log-note',
    id: randomUUID(),
    facilityId: author.facilityId,
    text: `Note ${index}`,
    occurredAt: new Date(
      Date.parse(getTimeDaysAgo(Math.floor(index / notesPerDay))) - index * 1_000,
    ).toISOString(),
  }));
  for (let index = 0; index < noteCount; index += 100) {
    await callApi(author, 'POST /records/batch', { records: records.slice(index, index + 100) });
  }
}

async function openRecords(options: SignedInLaunchOptions) {
  const app = await launchApp({ clockOffsetMs: NOW_MS - Date.now(), ...options });
  await openTab('Records');
  await screen.findByRole('searchbox');
  return app;
}

const searchFor = (query: string) => fireEvent.changeText(screen.getByRole('searchbox'), query);

/** The test renderer has no layout, so the list's data stands for what scrolling would draw. */
const countListedDays = () => screen.getByTestId('record-list').props.data.length;

const scrollToEnd = () => fireEvent(screen.getByTestId('record-list'), 'endReached');

describe('the list', () => {
  it('lists all four kinds under their day, offline', async () => {
    const team = await createTeam();
    const { supervisor } = team;
    const [checkpoint] = await addCheckpoints(team, ['Loading dock']);
    const occurredAt = getTimeDaysAgo(0);
    await putRecord(supervisor, 'access', { plate: 'KLM4821', occurredAt });
    await putRecord(supervisor, 'log-note', { text: 'Gate light out', occurredAt });
    await putRecord(supervisor, 'patrol-scan', { checkpointId: checkpoint?.id, occurredAt });
    await putRecord(supervisor, 'shift', { startAt: occurredAt });

    await openRecords({ team, isOnline: false });

    expect(await screen.findByText('4 records')).toBeOnTheScreen();
    for (const title of ['Today', 'KLM4821', 'Gate light out', 'Loading dock', 'Clocked in']) {
      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });

  it('shows only the chosen type', async () => {
    const team = await createTeam();
    const occurredAt = getTimeDaysAgo(0);
    await putRecord(team.supervisor, 'access', { plate: 'KLM4821', occurredAt });
    await putRecord(team.supervisor, 'log-note', { text: 'Gate light out', occurredAt });
    await openRecords({ team });

    await chooseOption('Notes');

    expect(await screen.findByText('Gate light out')).toBeOnTheScreen();
    expect(screen.queryByText('KLM4821')).toBeNull();
  });

  it('names the colleague who made a record', async () => {
    const team = await createTeam();
    await putRecord(await addMember(team), 'log-note', { occurredAt: getTimeDaysAgo(0) });

    await openRecords({ team });

    expect(await screen.findByText('North gate')).toBeOnTheScreen();
  });

  it('shows the time on site of an exit', async () => {
    const team = await createTeam();
    await putRecord(team.supervisor, 'access', { occurredAt: getTimeDaysAgo(0, '09:00') });
    await putRecord(team.supervisor, 'access', {
      direction: 'out',
      occurredAt: getTimeDaysAgo(0, '09:14'),
    });

    await openRecords({ team });

    expect(await screen.findByText('Exit · on site 14 min')).toBeOnTheScreen();
  });

  it('lists the overnight shift at the end of summer time under its first day, as 13 hours', async () => {
    const team = await createTeam();
    await putRecord(team.supervisor, 'shift', {
      startAt: '2026-10-24T17:00:00.000Z',
      endAt: '2026-10-25T06:00:00.000Z',
    });

    await openRecords({ team });

    expect(await screen.findByText('Saturday 24 October')).toBeOnTheScreen();
    expect(screen.getByText('19:00 – 07:00 (+1)')).toBeOnTheScreen();
    expect(screen.getByText('Shift · 13 h 00 min')).toBeOnTheScreen();
  });

  it('keeps a voided record listed and marked, and out of the count', async () => {
    const team = await createTeam();
    const occurredAt = getTimeDaysAgo(0);
    await putRecord(team.supervisor, 'log-note', { occurredAt });
    const entry = await putRecord(team.supervisor, 'access', { occurredAt });
    await putRecord(team.supervisor, 'access', {
      ...entry,
      revision: 2,
      isVoided: true,
      correctionReason: 'Recorded twice',
    });

    await openRecords({ team });

    expect(await screen.findByText('Voided · Entry')).toBeOnTheScreen();
    expect(screen.getByText('1 record')).toBeOnTheScreen();
  });

  it('downloads new records on a pull', async () => {
    const team = await createTeam();
    await putRecord(team.supervisor, 'access', { occurredAt: getTimeDaysAgo(0) });
    const { device } = await openRecords({ team });
    // In the background the socket is closed, so nothing but the pull downloads.
    device.system.setForeground(false);
    await putRecord(team.supervisor, 'log-note', {
      text: 'Lift stuck',
      occurredAt: getTimeDaysAgo(0),
    });

    screen.getByTestId('record-list').props.refreshControl.props.onRefresh();

    expect(await screen.findByText('Lift stuck')).toBeOnTheScreen();
  });

  it('renders no unchanged row again when a record is saved and synced', async () => {
    const team = await createTeam();
    await putNotes(team.supervisor, 3, 3);
    await putRecord(team.supervisor, 'access', { plate: 'KLM4821', occurredAt: getTimeDaysAgo(1) });
    await openRecords({ team });
    await screen.findByText('No earlier records');
    // Each render of a row gives its title a new style array.
    const getTitleStyle = (title: string) => screen.getByText(title).props.style;
    const stylesBefore = ['Note 0', 'Note 1', 'KLM4821'].map(getTitleStyle);

    await openTab('Home');
    await pressButton('Add log note');
    await fillField('What happened', 'Lift stuck');
    await pressButton('Save note');
    await openTab('Records');
    await screen.findByText('4 records');
    await waitFor(() => expect(screen.queryByLabelText('Waiting to sync')).toBeNull());

    // The former first row loses its rounded corners, which shows that a render is detected.
    expect(getTitleStyle('Note 0')).not.toBe(stylesBefore[0]);
    expect(getTitleStyle('Note 1')).toBe(stylesBefore[1]);
    expect(getTitleStyle('KLM4821')).toBe(stylesBefore[2]);
  });
});

describe('older days', () => {
  it('adds days as the list is scrolled', async () => {
    const team = await createTeam();
    await putNotes(team.supervisor, 200, 20);
    await openRecords({ team });
    await waitFor(() => expect(countListedDays()).toBe(2));

    scrollToEnd();

    await waitFor(() => expect(countListedDays()).toBe(4));
  });

  it('loads days from before the last 30', async () => {
    const team = await createTeam();
    await putRecord(team.supervisor, 'log-note', {
      text: 'Old leak',
      occurredAt: getTimeDaysAgo(200),
    });

    await openRecords({ team });

    expect(await screen.findByText('Old leak')).toBeOnTheScreen();
    expect(await screen.findByText('No earlier records')).toBeOnTheScreen();
  });

  /** The first sync downloads one page of 500 notes, which leaves the oldest day on the server. */
  async function openIncompleteHistoryOffline() {
    const team = await createTeam();
    await putNotes(team.supervisor, 500, 500);
    await putRecord(team.supervisor, 'log-note', {
      text: 'Old leak',
      occurredAt: getTimeDaysAgo(90),
    });
    const app = await openRecords({ team, isOnline: false });
    await screen.findByText('500 records');
    scrollToEnd();
    return app;
  }

  it('says that older records need a connection', async () => {
    await openIncompleteHistoryOffline();

    expect(await screen.findByText(/This is everything on this phone/)).toBeOnTheScreen();
  });

  it('downloads the older records on reconnecting', async () => {
    const { device } = await openIncompleteHistoryOffline();
    await screen.findByText(/This is everything on this phone/);

    device.network.setOnline(true);

    expect(await screen.findByText('No earlier records')).toBeOnTheScreen();
    expect(countListedDays()).toBe(2);
  });
});

describe('search', () => {
  it('finds Müller for "muller", offline', async () => {
    const team = await createTeam();
    const occurredAt = getTimeDaysAgo(0);
    await putRecord(team.supervisor, 'access', { name: 'Müller', occurredAt });
    await putRecord(team.supervisor, 'access', { name: 'Courier', occurredAt });
    await openRecords({ team, isOnline: false });

    searchFor('muller');

    expect(await screen.findByText(/^1 match · /)).toBeOnTheScreen();
    expect(screen.getByText('Müller')).toBeOnTheScreen();
    expect(screen.queryByText('Courier')).toBeNull();
  });

  /**
   * The notes fill the list and span more days than one load of older records, so the entry of
   * 100 days ago is not in memory. Resolves once the search covers the last 30 days.
   */
  async function searchForOldEntry() {
    const team = await createTeam();
    await putNotes(team.supervisor, 200, 20);
    await putRecord(team.supervisor, 'access', {
      plate: 'ABC-123',
      occurredAt: getTimeDaysAgo(100),
    });
    const app = await openRecords({ team });
    await waitFor(() => expect(countListedDays()).toBe(2));
    searchFor('abc 123');
    await screen.findByRole('button', { name: /^Search before \d+ Sept? 2026$/ });
    return app;
  }

  it('says which period it covered', async () => {
    await searchForOldEntry();

    expect(screen.getByText('No matches')).toBeOnTheScreen();
    expect(screen.getByText(/^Searched from \d+ Sept? 2026 to today$/)).toBeOnTheScreen();
  });

  it('goes further back on request', async () => {
    await searchForOldEntry();

    await pressButton(/^Search before /);

    expect(await screen.findByText('ABC-123')).toBeOnTheScreen();
    expect(screen.getByText('1 match · Searched all records')).toBeOnTheScreen();
  });

  it('shows the synced correction of a match from an older period', async () => {
    await searchForOldEntry();
    await pressButton(/^Search before /);
    await pressText('ABC-123');
    await pressButton('Void');
    await fillField('Reason', 'Recorded twice');
    await pressButton('Void record');
    await screen.findByText('Record voided');
    await screen.findByText('Stored on the server');

    await pressButton('Back');

    expect(await screen.findByText('Voided · Entry')).toBeOnTheScreen();
  });

  it('drops a match from an older period once an unsent correction no longer matches', async () => {
    const { device } = await searchForOldEntry();
    await pressButton(/^Search before /);
    await pressText('ABC-123');
    device.network.setOnline(false);
    await pressButton('Correct');
    await fillField('Plate', 'XYZ789');
    await fillField('Reason', 'Wrong vehicle');
    await pressButton('Save correction');
    await screen.findByText('Correction saved');

    await pressButton('Back');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});
