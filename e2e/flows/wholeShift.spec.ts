import type { Page } from '@playwright/test';
import {
  addCheckpoints,
  addMember,
  callApi,
  createTeam,
  expect,
  getServerRecords,
  test,
} from '../support/playwright';
import { printSharedDocument } from '../support/playwright/printPdf';

const RESOLUTION_DPI = 30;
const HANDOVER_NOTE = 'Lift 2 is out of order.';
const INSTRUCTIONS = 'Lock the dock at 22:00.';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

test('a guard works a whole shift offline and hands over to the next', async ({ openPhone }) => {
  const team = await createTeam();
  const [dock] = await addCheckpoints(team, ['Loading dock', 'Roof door']);
  await callApi(team.supervisor, `PATCH /facilities/${team.facilityId}`, {
    instructions: INSTRUCTIONS,
  });
  const phone = await openPhone({ member: await addMember(team), isOnline: false });
  const { page } = phone;

  await test.step('clock in', async () => {
    await pressButton(page, 'Clock in');
    await expect(page.getByText(INSTRUCTIONS)).toBeVisible();
  });

  await test.step('log an entry', async () => {
    await pressButton(page, 'New entry');
    await fillField(page, 'Plate', 'klm 4821');
    await fillField(page, 'Destination', 'Tower B');
    await pressButton(page, 'Save entry');
    await expect(page.getByText('Entry saved: KLM4821')).toBeVisible();
  });

  await test.step('log its exit from On site', async () => {
    await pressButton(page, /^On site now/);
    await pressButton(page, 'Exit KLM4821');
    await pressButton(page, 'Save exit');
    await expect(page.getByText('Nobody is on site')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('log the repeat visitor from a suggestion', async () => {
    await pressButton(page, 'New entry');
    await fillField(page, 'Plate', 'klm');
    await pressButton(page, /^KLM4821/);
    await expect(page.getByRole('textbox', { name: 'Destination' })).toHaveValue('Tower B');
    await pressButton(page, 'Save entry');
  });

  await test.step('scan a checkpoint', async () => {
    await phone.showQrCode(dock?.qrContent ?? '');
    await pressButton(page, 'Scan checkpoint');
    await expect(page.getByText('1 of 2 this round')).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('write a note and correct it', async () => {
    await pressButton(page, 'Add log note');
    await fillField(page, 'What happened', 'North gate light out');
    await pressButton(page, 'Save note');
    await pressButton(page, /^North gate light out/);
    await pressButton(page, 'Correct');
    await fillField(page, 'What happened', 'South gate light out');
    await fillField(page, 'Reason', 'Wrong gate named');
    await pressButton(page, 'Save correction');
    await expect(page.getByText('Correction saved')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('clock out with a handover note', async () => {
    await pressButton(page, 'Clock out');
    for (const label of ['2 Entries', '1 Exits', '1 Still on site', '1 Checkpoints missed']) {
      await expect(page.getByLabel(label)).toBeVisible();
    }
    await fillField(page, 'Handover note', HANDOVER_NOTE);
    await pressButton(page, 'Clock out');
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
    await pressButton(nextPhone.page, 'Clock in');
    await expect(nextPhone.page.getByText(HANDOVER_NOTE)).toBeVisible();
  });

  await test.step('share the shift report', async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await pressButton(page, 'Shift history');
    await pressButton(page, /^(Today|Yesterday)/);
    await pressButton(page, 'Share report');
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
