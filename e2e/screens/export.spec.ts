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
} from '../support/playwright';

test('export', async ({ openPhone }) => {
  const team = await createTeam();
  await addFacility(team, 'Riverside Logistics Park, Depot 4');
  await putRecord(team.supervisor, 'log-note');
  const phone = await openPhone({ member: team.supervisor });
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
  await putRecord(team.supervisor, 'log-note');
  const phone = await openPhone({ member: team.supervisor });
  await phone.page.route('**/checkpoints', (route) => route.abort());
  await openFromMore(phone, 'Export', 'Share CSV');
  await captureOnceVisible(phone, 'Some records may be missing', 'export-incomplete');
});
