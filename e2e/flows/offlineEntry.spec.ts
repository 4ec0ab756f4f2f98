import type { Page } from '@playwright/test';
import {
  createEmail,
  expect,
  getLatestCode,
  getServerAddresses,
  queryDatabase,
  signInMember,
  test,
} from '../support/playwright';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name });

async function createAccountAndFacility(page: Page, email: string) {
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('North gate');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getLatestCode(email));
  await getButton(page, 'Accept').click();
  await getButton(page, 'Create facility').click();
  await getField(page, 'Facility name').fill('Harbour View Towers');
  await getButton(page, 'Create facility').last().click();
}

async function saveVehicleEntryWithPhoto(page: Page, plate: string) {
  await getButton(page, 'New entry').click();
  await getField(page, 'Plate').fill(plate);
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Save entry').click();
}

test('an entry saved offline survives a restart and syncs once, with its photo', async ({
  openPhone,
}) => {
  const email = createEmail();
  const phone = await openPhone({
    permissions: { camera: 'requestable', location: 'requestable' },
  });
  const { page } = phone;

  await test.step('create an account and a facility, and clock in', async () => {
    await createAccountAndFacility(page, email);
    await getButton(page, 'Clock in').click();
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Clock out')).toBeVisible();
    await expect(getButton(page, 'Synced')).toBeVisible();
  });

  await test.step('save an entry in airplane mode, restart and go online', async () => {
    await phone.setOnline(false);
    await saveVehicleEntryWithPhoto(page, 'ab 12 cde');
    await expect(page.getByText('Entry saved: AB12CDE')).toBeVisible();
    await phone.reload();
    await getButton(page, '1 pending').click();
    await expect(page.getByText('No connection')).toBeVisible();
    await phone.setOnline(true);
    await expect(page.getByText('Everything is synced')).toBeVisible();
  });

  const member = await signInMember(email);
  const [facility] = await queryDatabase('select id from facilities where org_id = $1', [
    member.orgId,
  ]);

  await test.step('the server holds one access record and serves its photo', async () => {
    const rows = await queryDatabase(
      "select fields from records where facility_id = $1 and kind = 'access'",
      [facility?.id],
    );
    expect(rows).toMatchObject([{ fields: { plate: 'AB12CDE', loc: { accuracyM: 8 } } }]);
    const { apiUrl } = await getServerAddresses();
    const response = await fetch(`${apiUrl}/media/${rows[0]?.fields.photoKey}`, {
      headers: { Authorization: `Bearer ${member.token}` },
    });
    expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
  });

  await test.step('a second phone shows the entry and its photo', async () => {
    const secondPhone = await openPhone({ member, facilityId: facility?.id });
    await getButton(secondPhone.page, /^AB12CDE/).click();
    await expect(
      getButton(secondPhone.page, 'View photo full screen').locator('img'),
    ).toHaveJSProperty('naturalHeight', 1600);
  });
});
