import {
  addFacility,
  addMember,
  callApi,
  captureOnceVisible,
  captureScreen,
  chooseOption,
  createTeam,
  expect,
  openFromMore,
  pressButton,
  putRecord,
  test,
  updateMember,
  waitForText,
  type Phone,
} from '../support/playwright';
import { putNightShift, putShift } from '../support/shifts';

const HANDOVER_NOTE = 'Lift 2 is out of order until Monday. The dock key is in the safe.';

const setClock = (localTime: string) => (phone: Phone) => phone.setTime(new Date(localTime));

async function createTeamWithShifts() {
  const team = await createTeam();
  const { supervisor } = team;
  const { id: facilityId } = await addFacility(team, 'Riverside Logistics Park, north entrance');
  const loc = { lat: 52.52001, lng: 13.40495, accuracyM: 8, capturedAt: '2026-10-24T17:00:00Z' };
  await putNightShift(team, supervisor, { handoverNote: HANDOVER_NOTE, startLoc: loc });
  await putShift(supervisor, '2026-10-27T07:00', null);
  await putShift(supervisor, '2026-10-26T07:02', '2026-10-26T15:10', { facilityId });
  await putShift(supervisor, '2026-10-22T07:00', '2026-10-22T19:00', {
    revision: 2,
    correctionReason: 'Forgot to clock out',
  });
  await putShift(supervisor, '2026-10-21T09:00', '2026-10-21T09:02', {
    revision: 2,
    correctionReason: 'Wrong day',
    isVoided: true,
  });
  for (const day of [
    '09-08',
    '09-09',
    '09-15',
    '09-16',
    '09-17',
    '09-29',
    '10-06',
    '10-07',
    '10-14',
  ]) {
    await putShift(supervisor, `2026-${day}T07:00`, `2026-${day}T19:00`);
  }
  return team;
}

test('history, detail and hours statement', async ({ openPhone }) => {
  const team = await createTeamWithShifts();
  const phone = await openPhone({
    member: team.supervisor,
    preparePhone: setClock('2026-10-27T12:00'),
  });
  const { page } = phone;
  await openFromMore(phone, 'Shift history');
  await expect(page.getByText('Riverside Logistics Park')).toBeVisible();
  await captureScreen(phone, 'shift-history');

  await pressButton(phone, /Saturday 24 October/);
  await expect(page.getByText('Round 2')).toBeVisible();
  await captureScreen(phone, 'shift-detail');
  await page.getByRole('button', { name: 'Void' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'shift-detail-end');
  await chooseOption(phone, 'Timeline');
  await captureScreen(phone, 'shift-timeline');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'Hours statement');
  await expect(page.getByText('Total worked')).toBeVisible();
  await captureScreen(phone, 'hours-statement');
  await chooseOption(phone, 'This week');
  await page.getByRole('checkbox').click();
  await captureScreen(phone, 'hours-statement-nothing-selected');
});

test('empty history while offline', async ({ openPhone }) => {
  const team = await createTeam();
  await addFacility(team, 'Depot');
  const phone = await openPhone({ member: team.supervisor, isOnline: false });
  await openFromMore(phone, 'Shift history');
  await expect(phone.page.getByText('No shifts yet')).toBeVisible();
  await captureScreen(phone, 'shift-history-empty-offline');
});

for (const [name, language, buttonName, localTime] of [
  ['clock-out', 'en-GB', 'Clock out', '2026-10-25T07:00'],
  ['clock-out-forgotten-pt', 'pt-BR', 'Encerrar turno', '2026-10-25T19:00'],
] as const) {
  test(name, async ({ openPhone }) => {
    const team = await createTeam();
    await putNightShift(team, team.supervisor, { endAt: null });
    const phone = await openPhone({
      member: team.supervisor,
      language,
      preparePhone: setClock(localTime),
    });
    await pressButton(phone, buttonName);
    await expect(phone.page.getByText(/Loading dock · Roof door/)).toBeVisible();
    await captureScreen(phone, name);
  });
}

test('handover card', async ({ openPhone }) => {
  const team = await createTeam();
  const guard = await addMember(team);
  const instructions =
    '1. Lock the dock at 22:00.\n2. Check every visitor’s ID.\n3. Walk a round every two hours.';
  await callApi(team.supervisor, `PATCH /facilities/${team.facilityId}`, { instructions });
  await putShift(team.supervisor, '2026-10-24T07:00', '2026-10-24T18:58', {
    handoverNote: HANDOVER_NOTE,
  });
  await putShift(guard, '2026-10-24T19:00', null);
  const phone = await openPhone({ member: guard, preparePhone: setClock('2026-10-24T19:01') });
  await expect(phone.page.getByText(HANDOVER_NOTE)).toBeVisible();
  await phone.page.getByRole('button', { name: 'Show all' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'handover-card');
});

test('overlapping and forgotten shifts', async ({ openPhone }) => {
  const { supervisor } = await createTeam();
  await putShift(supervisor, '2026-10-20T07:00', '2026-10-20T15:00');
  await putShift(supervisor, '2026-10-20T14:00', '2026-10-20T18:00');
  await putShift(supervisor, '2026-10-25T07:00', null);
  const phone = await openPhone({ member: supervisor, preparePhone: setClock('2026-10-27T12:00') });
  await openFromMore(phone, 'Shift history');
  await captureOnceVisible(phone, 'Overlaps', 'shift-history-overlap');
  await pressButton(phone, /In progress/);
  await captureOnceVisible(phone, 'clock-out forgotten', 'shift-detail-forgotten');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Hours statement');
  await captureOnceVisible(phone, 'Shifts overlap', 'hours-statement-overlap');
  await chooseOption(phone, 'Last month');
  await captureOnceVisible(phone, 'No hours in this period', 'hours-statement-empty');
});

test('history during its first load and after a failed read', async ({ openPhone }) => {
  const { supervisor } = await createTeam();
  const phone = await openPhone({ member: supervisor });
  await phone.runOnDevice((device) => {
    device.network.addInterceptor(() => new Promise(() => {}), { match: /records/ });
  });
  await openFromMore(phone, 'Shift history');
  await captureScreen(phone, 'shift-history-loading');

  await putRecord(supervisor, 'shift');
  await phone.reload();
  await waitForText(phone, 'On shift since');
  await phone.setOnline(false);
  await openFromMore(phone);
  await phone.runOnDevice(({ storage }) => storage.setUnreadable(true));
  await pressButton(phone, 'Shift history');
  await captureOnceVisible(phone, "That didn't work", 'shift-history-error');
});

test('a shift at a former facility', async ({ openPhone }) => {
  const team = await createTeam();
  const { id: facilityId } = await addFacility(team, 'Depot');
  const guard = await addMember(team);
  await putShift(guard, '2026-10-24T07:00', '2026-10-24T15:00');
  await updateMember(team, guard, { facilityIds: [facilityId] });
  const phone = await openPhone({
    member: guard,
    facilityId,
    preparePhone: setClock('2026-10-27T12:00'),
  });
  await openFromMore(phone, 'Shift history', /Saturday 24 October/);
  await captureOnceVisible(phone, 'You no longer have access', 'shift-detail-former-facility');
});
