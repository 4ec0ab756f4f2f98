import { screen } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  chooseOption,
  createTeam,
  dropRequest,
  launchApp,
  launchAt,
  openFromMore,
  pressButton,
  putRecord,
  respondWith,
  shareDocument,
  updateMember,
  uploadPhoto,
} from '../../../e2e/support/jest';
import {
  putNightShift,
  putShift,
  putShiftCorrectedWhileOpen,
  toUtc,
} from '../../../e2e/support/shifts';

async function openNightShift(addRecords?) {
  const team = await createTeam({ facilityName: '<b>Dock</b> & yard' });
  const shift = await putNightShift(team, team.supervisor, { handoverNote: 'Lift 2 is out' });
  await addRecords?.(team, { shiftId: shift.id, occurredAt: toUtc('2026-10-24T22:00') });
  const app = await launchAt('2026-10-27T12:00', { team });
  await openFromMore('Shift history');
  await pressButton(/Saturday 24 October/);
  await screen.findByText('Round 2');
  return app;
}

async function addPhotoNote({ supervisor }, fields) {
  await putRecord(supervisor, 'log-note', { ...fields, photoKey: await uploadPhoto(supervisor) });
}

it('names the checkpoints that the last round missed', async () => {
  await openNightShift();

  expect(screen.getByText('Not scanned: Loading dock · Roof door')).toBeOnTheScreen();
});

it('lists only the records of its author in the timeline', async () => {
  await openNightShift(async (team, { occurredAt }) =>
    putRecord(await addMember(team), 'log-note', { occurredAt, text: 'By a colleague' }),
  );

  await chooseOption('Timeline');

  expect(await screen.findByText('Gate light out')).toBeOnTheScreen();
  expect(screen.queryByText('By a colleague')).toBeNull();
});

it('shares a report offline', async () => {
  const { device } = await openNightShift();
  device.network.setOnline(false);

  const { fileName, text } = await shareDocument(device, 'Share report');

  expect(fileName).toBe('shift-report-2026-10-24.pdf');
  expect(text).toMatch(
    /13 h 00 min.*2 Entries 1 Exit.*Lift 2 is out.*Round 2.*KLM4821.*Gate light out/,
  );
});

it('keeps markup in a facility name as text in the report', async () => {
  const { device } = await openNightShift();

  const { source } = await shareDocument(device, 'Share report');

  expect(source).toContain('&lt;b&gt;Dock&lt;/b&gt; &amp; yard');
});

it('embeds a scaled-down photo in the report', async () => {
  const { device } = await openNightShift(addPhotoNote);

  const { source } = await shareDocument(device, 'Share report');

  expect(source).toContain('src="data:image/jpeg;base64,');
  expect(device.imageResizer.calls).toMatchObject([{ maxSidePx: 640 }]);
});

it('says in the report that a photo is missing offline', async () => {
  const { device } = await openNightShift(addPhotoNote);
  device.network.setOnline(false);

  const { text } = await shareDocument(device, 'Share report');

  expect(text).toContain('1 photo could not be loaded');
});

it('leaves records made at another facility out of the report', async () => {
  const { device } = await openNightShift(async (team, fields) => {
    const { id: facilityId } = await addFacility(team, 'Depot');
    await putRecord(team.supervisor, 'log-note', { ...fields, facilityId, text: 'At the depot' });
  });

  const { text } = await shareDocument(device, 'Share report');

  expect(text).not.toContain('At the depot');
});

it('marks in the report a shift that was corrected before its clock-out', async () => {
  const team = await createTeam();
  await putShiftCorrectedWhileOpen(team.supervisor);
  const { device } = await launchAt('2026-10-27T12:00', { team });
  await openFromMore('Shift history', /Saturday 24 October/);

  const { text } = await shareDocument(device, 'Share report');

  expect(text).toContain('Corrected');
});

it('counts an open shift’s unscanned checkpoints as left, not missed', async () => {
  const team = await createTeam();
  await putNightShift(team, team.supervisor, { endAt: null });
  await launchAt('2026-10-24T23:30', { team });

  await openFromMore('Shift history', /In progress/);

  expect(await screen.findByLabelText('2 Left to scan')).toBeOnTheScreen();
});

it('leads a supervisor from a guard’s forgotten shift to its correction', async () => {
  const team = await createTeam();
  await putShift(await addMember(team), '2026-10-25T07:00', null);
  await launchAt('2026-10-27T12:00', { team });
  await pressButton(/North gate/);

  await pressButton('Set end time');

  expect(await screen.findByRole('heading', { name: 'Correct shift times' })).toBeOnTheScreen();
});

it('says in the report of a colleague’s open shift that its latest records did not download', async () => {
  const team = await createTeam();
  await putShift(await addMember(team), '2026-10-27T07:00', null);
  const { device } = await launchAt('2026-10-27T12:00', { team });
  await pressButton(/North gate/);
  device.network.addInterceptor(dropRequest, { match: /^GET \/facilities\/.*\/records/ });

  const { text } = await shareDocument(device, 'Share report');

  expect(text).toContain('may be incomplete');
});

it('closes the detail of a clock-in that was discarded in Pending sync', async () => {
  const { device } = await launchApp();
  const refusal = respondWith(422, { code: 'shift_already_open', message: 'Shift already open' });
  device.network.addInterceptor(refusal, { match: /^PUT \/records/ });
  await pressButton('Clock in');
  await screen.findByRole('button', { name: 'Clock out' });
  await openFromMore('Shift history', /In progress/, /Not accepted/, /^Discard: /, 'Discard');
  await screen.findByText('Everything is synced');

  await pressButton('Back');

  expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
});

it('opens an entry of a past shift for a guard who has no facility left', async () => {
  const team = await createTeam();
  const member = await addMember(team);
  const { id: shiftId } = await putShift(member, '2026-10-24T07:00', '2026-10-24T15:00');
  const occurredAt = toUtc('2026-10-24T08:00');
  await putRecord(member, 'access', { shiftId, occurredAt, plate: 'KLM4821' });
  const { restartApp } = await launchAt('2026-10-27T12:00', { member });
  await updateMember(team, member, { facilityIds: [] });
  await restartApp();
  await screen.findByText('Ask your supervisor to add you');
  await pressButton('Shift history');
  await pressButton(/Saturday 24 October/);
  await chooseOption('Timeline');

  await pressButton(/^KLM4821/);

  expect(await screen.findByRole('heading', { name: 'Entry' })).toBeOnTheScreen();
});
