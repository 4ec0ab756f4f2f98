import type { Page } from '@playwright/test';
import {
  createEmail,
  expect,
  fillField,
  getLatestCode,
  getServerAddresses,
  pressButton,
  queryDatabase,
  signInMember,
  test,
  waitForText,
  type Phone,
} from '../support/playwright';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function createAccountAndFacility(phone: Phone, email: string) {
  await pressButton(phone, 'Create account');
  await fillField(phone, 'Your name', 'North gate');
  await fillField(phone, 'E-mail', email);
  await pressButton(phone, 'Send code');
  await waitForText(phone, 'Check your e-mail');
  await fillField(phone, '6-digit code', await getLatestCode(email));
  await pressButton(phone, 'Accept');
  await pressButton(phone, 'Create facility');
  await fillField(phone, 'Facility name', 'Harbour View Towers');
  await pressButton(phone, 'Create facility');
}

async function saveVehicleEntryWithPhoto(phone: Phone, plate: string) {
  await pressButton(phone, 'New entry');
  await fillField(phone, 'Plate', plate);
  await pressButton(phone, 'Add photo');
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Take photo');
  await pressButton(phone, 'Use photo');
  await pressButton(phone, 'Save entry');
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
    await createAccountAndFacility(phone, email);
    await pressButton(phone, 'Clock in');
    await pressButton(phone, 'Continue');
    await expect(getButton(page, 'Clock out')).toBeVisible();
    await expect(getButton(page, 'Synced')).toBeVisible();
  });

  await test.step('save an entry in airplane mode, restart and go online', async () => {
    await phone.setOnline(false);
    await saveVehicleEntryWithPhoto(phone, 'ab 12 cde');
    await expect(page.getByText('Entry saved: AB12CDE')).toBeVisible();
    await phone.reload();
    await pressButton(phone, '1 pending');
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
    await pressButton(secondPhone, /^AB12CDE/);
    await expect(
      getButton(secondPhone.page, 'View photo full screen').locator('img'),
    ).toHaveJSProperty('naturalHeight', 1600);
  });
});
