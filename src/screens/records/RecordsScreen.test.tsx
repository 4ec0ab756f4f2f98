import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addCheckpoints,
  addMember,
  chooseOption,
  countListedDays,
  createTeam,
  fillField,
  getTimeDaysAgo,
  openRecords,
  openTab,
  pressButton,
  putNotes,
  putRecord,
} from '../../../e2e/support/jest';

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
