import sharp from 'sharp';

import { MINUTE_MS } from '../../src/domain/time';
import {
  addCheckpoints,
  addMember,
  captureScreen,
  createTeam,
  fillField,
  openTab,
  pressButton,
  putRecord,
  scrollRecordsTo,
  test,
  uploadPhoto,
  waitForText,
} from '../support/playwright';

const getTimeAgo = (minuteCount: number) =>
  new Date(Date.now() - minuteCount * MINUTE_MS).toISOString();

async function createBusyTeam() {
  const team = await createTeam();
  const { supervisor } = team;
  const guard = await addMember(team);
  const [checkpoint] = await addCheckpoints(team, ['Loading dock']);
  const jpeg = await sharp('dev/preview/gate.svg').jpeg().toBuffer();
  const loc = { lat: 53.54132, lng: 9.98414, accuracyM: 8, capturedAt: getTimeAgo(5) };

  const entry = await putRecord(guard, 'access', {
    plate: 'KLM4827',
    name: 'Lift technician',
    destination: 'Tower B, 1204',
    photoKey: await uploadPhoto(guard, new Uint8Array(jpeg)),
    loc,
    occurredAt: getTimeAgo(25),
  });
  await putRecord(supervisor, 'access', {
    ...entry,
    plate: 'KLM4821',
    docId: '00123',
    revision: 2,
    correctionReason: 'Plate mistyped',
  });
  await putRecord(supervisor, 'patrol-scan', {
    checkpointId: checkpoint?.id,
    method: 'manual',
    occurredAt: getTimeAgo(30),
  });
  await putRecord(supervisor, 'log-note', {
    text: 'Gate light out, reported to the building manager.\nThe electrician comes at 08:00 and needs the key to the plant room.',
    loc,
    occurredAt: getTimeAgo(40),
  });
  const courier = { name: 'Parcel courier', destination: 'Lobby' };
  await putRecord(supervisor, 'access', {
    ...courier,
    direction: 'out',
    occurredAt: getTimeAgo(50),
  });
  await putRecord(supervisor, 'access', { ...courier, occurredAt: getTimeAgo(64) });
  await putRecord(supervisor, 'shift', { startAt: getTimeAgo(120) });
  const duplicate = await putRecord(guard, 'access', {
    plate: 'RTX9034',
    occurredAt: getTimeAgo(1_500),
  });
  await putRecord(guard, 'access', {
    ...duplicate,
    revision: 2,
    isVoided: true,
    correctionReason: 'Recorded twice',
  });
  await putRecord(guard, 'shift', { startAt: getTimeAgo(1_700), endAt: getTimeAgo(1_200) });
  return team;
}

test('records of a new team', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await openTab(phone, 'Records');
  await waitForText(phone, 'No records yet');
  await captureScreen(phone, 'records-empty');
});

test('records of a busy team', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createBusyTeam()).supervisor });
  await openTab(phone, 'Records');
  await waitForText(phone, 'RTX9034');
  await captureScreen(phone, 'records');
});

test('search in a long history', async ({ openPhone }) => {
  const { supervisor } = await createBusyTeam();
  for (let dayCount = 2; dayCount < 45; dayCount += 1) {
    await putRecord(supervisor, 'log-note', { occurredAt: getTimeAgo(dayCount * 720) });
  }
  const phone = await openPhone({ member: supervisor });
  await openTab(phone, 'Records');
  await phone.page.getByRole('searchbox').fill('courier');
  await waitForText(phone, '2 matches');
  await captureScreen(phone, 'records-search');

  await phone.setOnline(false);
  await phone.page.getByRole('searchbox').fill('crane');
  await waitForText(phone, 'No matches');
  await captureScreen(phone, 'records-search-empty-offline');
});

test('the end of a long history', async ({ openPhone }) => {
  const { supervisor } = await createTeam();
  for (let dayCount = 0; dayCount < 90; dayCount += 1) {
    await putRecord(supervisor, 'log-note', { occurredAt: getTimeAgo(dayCount * 1_440) });
  }
  const text = 'Keys handed over.';
  await putRecord(supervisor, 'log-note', { text, occurredAt: getTimeAgo(90 * 1_440) });
  const phone = await openPhone({ member: supervisor });
  await openTab(phone, 'Records');
  // The list draws its footer before its last rows, which then push the footer out of view.
  await scrollRecordsTo(phone, phone.page.getByText(text));
  await scrollRecordsTo(phone, phone.page.getByText('No earlier records'));
  await captureScreen(phone, 'records-end');
});

test('record detail', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createBusyTeam()).supervisor });
  await openTab(phone, 'Records');
  await phone.setOnline(false);
  await pressButton(phone, /KLM4821/);
  await waitForText(phone, "This photo isn't on this phone yet");
  await captureScreen(phone, 'record-detail-offline');

  await phone.setOnline(true);
  await waitForText(phone, 'Recorded by North gate');
  await captureScreen(phone, 'record-detail');
  await pressButton(phone, 'View photo full screen');
  await captureScreen(phone, 'record-photo');
  await pressButton(phone, 'Close');
  await phone.page.getByText('Recorded by North gate').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'record-history');
});

test('voiding a note offline', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createBusyTeam()).supervisor });
  await openTab(phone, 'Records');
  await phone.setOnline(false);
  await pressButton(phone, /Gate light out/);
  await pressButton(phone, 'Void');
  await captureScreen(phone, 'record-void');

  await fillField(phone, 'Reason', 'Recorded twice');
  await pressButton(phone, 'Void record');
  await waitForText(phone, 'Voided: Recorded twice');
  await captureScreen(phone, 'record-voided');
});

test('corrections', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createBusyTeam()).supervisor });
  await openTab(phone, 'Records');
  await pressButton(phone, /Parcel courier/);
  await pressButton(phone, 'Correct');
  await pressButton(phone, 'Save correction');
  await waitForText(phone, 'Give a reason');
  await captureScreen(phone, 'correction-access');

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');
  await pressButton(phone, /Clocked in/);
  await pressButton(phone, 'Correct');
  await pressButton(phone, 'Add the end time');
  await captureScreen(phone, 'correction-shift');
});

test('correcting a note, with a restored draft', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createBusyTeam()).supervisor });
  await openTab(phone, 'Records');
  await pressButton(phone, /Gate light out/);
  await pressButton(phone, /^Correct$/);
  await fillField(phone, 'Reason', 'Wrong time for the electrician');
  await pressButton(phone, 'Close');
  await pressButton(phone, /^Correct$/);
  await waitForText(phone, 'Unsaved draft restored');
  await captureScreen(phone, 'correction-note');
});

test('note editor', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createBusyTeam()).supervisor });
  await pressButton(phone, 'Add log note');
  await fillField(phone, 'What happened', 'Side gate found unlocked. Locked it again.');
  await captureScreen(phone, 'note-editor');
});

test('note editor without a shift', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await pressButton(phone, 'Add log note');
  await pressButton(phone, 'Save note');
  await waitForText(phone, 'Write what happened');
  await captureScreen(phone, 'note-editor-error');
});

test('records in Portuguese', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createBusyTeam()).supervisor, language: 'pt-BR' });
  await openTab(phone, 'Registros');
  await waitForText(phone, 'RTX9034');
  await captureScreen(phone, 'records-portuguese');
});
