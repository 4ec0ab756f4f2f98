import {
  addCheckpoints,
  addMember,
  callApi,
  createTeam,
  expect,
  fillField,
  getServerRecords,
  openFromMore,
  pressButton,
  test,
} from '../support/playwright';
import { printSharedDocument } from '../support/playwright/printPdf';

const RESOLUTION_DPI = 30;
const HANDOVER_NOTE = 'Lift 2 is out of order.';
const INSTRUCTIONS = 'Lock the dock at 22:00.';

test('a guard works a whole shift offline and hands over to the next', async ({ openPhone }) => {
  const team = await createTeam();
  const [dock] = await addCheckpoints(team, ['Loading dock', 'Roof door']);
  await callApi(team.supervisor, `PATCH /facilities/${team.facilityId}`, {
    instructions: INSTRUCTIONS,
  });
  const phone = await openPhone({ member: await addMember(team), isOnline: false });
  const { page } = phone;

  await test.step('clock in', async () => {
    await pressButton(phone, 'Clock in');
    await expect(page.getByText(INSTRUCTIONS)).toBeVisible();
  });

  await test.step('log an entry', async () => {
    await pressButton(phone, 'New entry');
    await fillField(phone, 'Plate', 'klm 4821');
    await fillField(phone, 'Destination', 'Tower B');
    await pressButton(phone, 'Save entry');
    await expect(page.getByText('Entry saved: KLM4821')).toBeVisible();
  });

  await test.step('log its exit from On site', async () => {
    await pressButton(phone, /^On site now/);
    await pressButton(phone, 'Exit KLM4821');
    await pressButton(phone, 'Save exit');
    await expect(page.getByText('Nobody is on site')).toBeVisible();
    await pressButton(phone, 'Back');
  });

  await test.step('log the repeat visitor from a suggestion', async () => {
    await pressButton(phone, 'New entry');
    await fillField(phone, 'Plate', 'klm');
    await pressButton(phone, /^KLM4821/);
    await expect(page.getByRole('textbox', { name: 'Destination' })).toHaveValue('Tower B');
    await pressButton(phone, 'Save entry');
  });

  await test.step('scan a checkpoint', async () => {
    await phone.showQrCode(dock?.qrContent ?? '');
    await pressButton(phone, 'Scan checkpoint');
    await expect(page.getByText('1 of 2 this round')).toBeVisible();
    await pressButton(phone, 'Done');
  });

  await test.step('write a note and correct it', async () => {
    await pressButton(phone, 'Add log note');
    await fillField(phone, 'What happened', 'North gate light out');
    await pressButton(phone, 'Save note');
    await pressButton(phone, /^North gate light out/);
    await pressButton(phone, 'Correct');
    await fillField(phone, 'What happened', 'South gate light out');
    await fillField(phone, 'Reason', 'Wrong gate named');
    await pressButton(phone, 'Save correction');
    await expect(page.getByText('Correction saved')).toBeVisible();
    await pressButton(phone, 'Back');
  });

  await test.step('clock out with a handover note', async () => {
    await pressButton(phone, 'Clock out');
    for (const label of ['2 Entries', '1 Exit', '1 Still on site', '1 Checkpoint missed']) {
      await expect(page.getByLabel(label)).toBeVisible();
    }
    await fillField(phone, 'Handover note', HANDOVER_NOTE);
    await pressButton(phone, 'Clock out');
    await expect(page.getByText('Off shift')).toBeVisible();
  });

  await test.step('everything syncs once', async () => {
    await phone.setOnline(true);
    await expect(page.getByRole('button', { name: 'Synced', exact: true })).toBeVisible();
    const kinds = (await getServerRecords(team)).map(({ kind }) => kind).sort();
    expect(kinds).toEqual(['access', 'access', 'access', 'log-note', 'patrol-scan', 'shift']);
  });

  await test.step('the next guard sees the note at clock-in', async () => {
    const nextPhone = await openPhone({
      member: await addMember(team, 'guard', { displayName: 'Day gate' }),
    });
    await pressButton(nextPhone, 'Clock in');
    await expect(nextPhone.page.getByText(HANDOVER_NOTE)).toBeVisible();
  });

  await test.step('share the shift report', async () => {
    await openFromMore(phone, 'Shift history');
    await pressButton(phone, /^(Today|Yesterday)/);
    await pressButton(phone, 'Share report');
    const { text } = await printSharedDocument(
      phone,
      test.info().outputPath('report'),
      RESOLUTION_DPI,
    );
    for (const expectedText of [
      HANDOVER_NOTE,
      'KLM4821',
      'Not scanned: Roof door',
      'South gate light out',
      'Corrected: Wrong gate named',
    ]) {
      expect(text).toContain(expectedText);
    }
  });
});
