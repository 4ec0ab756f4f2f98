import {
  addFacility,
  captureOnceVisible,
  captureScreen,
  createTeam,
  openFromMore,
  pressButton,
  putRecord,
  test,
  waitForText,
  type Phone,
} from '../support/playwright';
import { toUtc } from '../support/shifts';

// The default period is the phone's current month, so the note and the clock are both fixed.
const NOTE_FIELDS = { occurredAt: toUtc('2026-10-24T21:52') };
const setClock = (phone: Phone) => phone.setTime(new Date('2026-10-27T12:00'));

test('export', async ({ openPhone }) => {
  const team = await createTeam();
  await addFacility(team, 'Riverside Logistics Park, Depot 4');
  await putRecord(team.supervisor, 'log-note', NOTE_FIELDS);
  const phone = await openPhone({ member: team.supervisor, preparePhone: setClock });
  await openFromMore(phone, 'Export');
  await captureScreen(phone, 'export');

  await pressButton(phone, /^Facility, Harbour View Towers$/);
  await captureScreen(phone, 'export-facility');
  await pressButton(phone, 'Close');

  await phone.runOnDevice((device) => {
    device.network.addInterceptor(() => new Promise(() => {}), { match: /checkpoints/ });
  });
  await pressButton(phone, 'Share CSV');
  await captureScreen(phone, 'export-progress');
  await pressButton(phone, 'Cancel');

  await phone.setOnline(false);
  await pressButton(phone, 'Share CSV');
  await waitForText(phone, '1 record exported.');
  await captureScreen(phone, 'export-offline');
});

test('empty export in Portuguese', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, language: 'pt-BR' });
  await openFromMore(phone, 'Exportar');
  await pressButton(phone, 'Compartilhar CSV');
  await waitForText(phone, /^Nenhum registro neste período/);
  await captureScreen(phone, 'export-empty-pt');
});

test('export whose download fails', async ({ openPhone }) => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'log-note', NOTE_FIELDS);
  const phone = await openPhone({ member: team.supervisor, preparePhone: setClock });
  await phone.page.route('**/checkpoints', (route) => route.abort());
  await openFromMore(phone, 'Export', 'Share CSV');
  await captureOnceVisible(phone, 'Some records may be missing', 'export-incomplete');
});
