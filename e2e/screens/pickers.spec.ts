import {
  captureScreen,
  createTeam,
  openFromMore,
  pressButton,
  test,
  waitForText,
} from '../support/playwright';

test('date range picker', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await openFromMore(phone, 'Export');
  await pressButton(phone, /^Dates/);
  await captureScreen(phone, 'picker-range');

  await pressButton(phone, 'Previous month');
  await pressButton(phone, /day.* 10\b/);
  await pressButton(phone, /day.* 22\b/);
  await captureScreen(phone, 'picker-range-selected');
});

test('date range picker in Portuguese', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, language: 'pt-BR' });
  await openFromMore(phone, 'Exportar');
  await pressButton(phone, /^Datas/);
  await pressButton(phone, 'Mês anterior');
  await pressButton(phone, /, 10 de /);
  await captureScreen(phone, 'picker-range-pt');
});

test('time picker', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await pressButton(phone, 'Clock in');
  await waitForText(phone, 'On shift since');
  await pressButton(phone, 'Add log note');
  await pressButton(phone, /^Time, /);
  await captureScreen(phone, 'picker-time');
});

test('date and time picker', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await pressButton(phone, /^On site/);
  await pressButton(phone, /^Who was here/);
  await captureScreen(phone, 'picker-date-time');
});
