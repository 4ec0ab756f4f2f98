import { screen } from '@testing-library/react-native';

import {
  addFacility,
  chooseOption,
  createTeam,
  launchAt,
  openFromMore,
  openHandover,
  pressButton,
  shareDocument,
  toggleCheckbox,
} from '../../../e2e/support/jest';
import { putShift, putShiftCorrectedWhileOpen, VOIDED_FIELDS } from '../../../e2e/support/shifts';

async function openLastMonth() {
  const team = await createTeam();
  const { id: facilityId } = await addFacility(team, 'Depot');
  await putShift(team.supervisor, '2026-08-31T23:59', '2026-09-01T08:00');
  await putShift(team.supervisor, '2026-09-01T00:00', '2026-09-01T07:45');
  await putShift(team.supervisor, '2026-09-30T23:59', '2026-10-01T02:29', { facilityId });
  await putShift(team.supervisor, '2026-09-20T08:00', '2026-09-20T09:00', VOIDED_FIELDS);
  const app = await launchAt('2026-10-27T12:00', { team });
  await openFromMore('Shift history');
  await screen.findByText('Wednesday 30 September');
  await pressButton('Hours statement');
  await chooseOption('Last month');
  await screen.findByRole('checkbox', { name: 'Depot' });
  return app;
}

it('totals the shifts that started in the period by facility, offline', async () => {
  const { device } = await openLastMonth();
  device.network.setOnline(false);

  const { fileName, text } = await shareDocument(device, 'Share PDF');

  expect(fileName).toBe('hours-2026-09-01-to-2026-09-30.pdf');
  expect(text).toMatch(
    /Depot.*Subtotal 2 h 30 min 2\.50 .*Subtotal 7 h 45 min 7\.75 Total 10 h 15 min 10\.25/,
  );
});

it('offers nothing to share for a period with no shift', async () => {
  await openLastMonth();

  await chooseOption('Last week');

  expect(await screen.findByText('No hours in this period')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('leaves out an unchecked facility', async () => {
  const { device } = await openLastMonth();

  await toggleCheckbox('Depot');

  const { text } = await shareDocument(device, 'Share PDF');
  expect(text).not.toContain('Depot');
  expect(text).toContain('Total 7 h 45 min');
});

it('says that it is incomplete and holds an unsynced shift', async () => {
  const team = await createTeam();
  await addFacility(team, 'Depot');
  const { device } = await launchAt('2026-10-27T12:00', { team, isOnline: false });
  await pressButton('Clock in');
  await openHandover();
  await pressButton('Clock out');
  await openFromMore('Shift history');
  await pressButton('Hours statement');
  await screen.findByText('Total worked');

  const { text } = await shareDocument(device, 'Share PDF');

  expect(text).toMatch(/may be incomplete.*1 record had not reached the server/);
});

it('marks in the PDF a shift that was corrected before its clock-out', async () => {
  const team = await createTeam();
  await putShiftCorrectedWhileOpen(team.supervisor);
  const { device } = await launchAt('2026-10-27T12:00', { team });
  await openFromMore('Shift history', 'Hours statement');

  const { text } = await shareDocument(device, 'Share PDF');

  expect(text).toContain('Corrected');
});

describe('with overlapping shifts', () => {
  async function openStatement() {
    const team = await createTeam();
    await putShift(team.supervisor, '2026-10-24T07:00', '2026-10-24T15:00');
    await putShift(team.supervisor, '2026-10-24T14:00', '2026-10-24T18:00');
    const app = await launchAt('2026-10-27T12:00', { team });
    await openFromMore('Shift history', 'Hours statement');
    return app;
  }

  it('names the day before anything is shared', async () => {
    await openStatement();

    expect(await screen.findByText(/^Shifts overlap on 24 Oct 2026/)).toBeOnTheScreen();
  });

  it('says in the document that time is counted twice', async () => {
    const { device } = await openStatement();

    const { text } = await shareDocument(device, 'Share PDF');

    expect(text).toMatch(/counted twice.*Overlaps 07:00.*Overlaps 14:00/);
  });
});

it('drops the error of one period when another is chosen', async () => {
  const { device } = await openLastMonth();
  await chooseOption('Last week');
  await screen.findByText('No hours in this period');
  device.storage.setUnreadable(true);
  await chooseOption('Last month');
  await screen.findByText(/That didn't work/);
  device.storage.setUnreadable(false);

  await chooseOption('Last week');

  await screen.findByText('No hours in this period');
  expect(screen.queryByText(/That didn't work/)).toBeNull();
});
