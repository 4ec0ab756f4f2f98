import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  countListedDays,
  createTeam,
  fillField,
  getTimeDaysAgo,
  openRecords,
  pressButton,
  pressText,
  putNotes,
  putRecord,
} from '../../../e2e/support/jest';

const searchFor = (query: string) => fireEvent.changeText(screen.getByRole('searchbox'), query);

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
