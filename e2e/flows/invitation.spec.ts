import Papa from 'papaparse';
import {
  createEmail,
  createTeam,
  expect,
  getInboxMessages,
  getLatestCode,
  getServerRecords,
  test,
} from '../support/playwright';

test('a supervisor exports the record of a guard whom they invited', async ({ openPhone }) => {
  const team = await createTeam();
  const email = createEmail('guard');
  const supervisorPhone = await openPhone({ member: team.supervisor });
  const supervisorPage = supervisorPhone.page;
  const { page: guardPage } = await openPhone();

  await test.step('the supervisor sends the invitation', async () => {
    await supervisorPage.getByRole('tab', { name: 'More' }).click();
    await supervisorPage.getByRole('button', { name: 'Invite member' }).click();
    await supervisorPage.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await supervisorPage.getByRole('textbox', { name: 'Name' }).fill('East gate');
    await supervisorPage.getByRole('button', { name: 'Send invitation' }).click();
    await expect(supervisorPage.getByText(`Invitation sent to ${email}`)).toBeVisible();
    expect((await getInboxMessages(email))[0]?.text).toContain('Harbour Security');
  });

  await test.step('the guard signs in with the e-mailed code', async () => {
    await guardPage.getByRole('button', { name: 'Sign in' }).click();
    await guardPage.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await guardPage.getByRole('button', { name: 'Send code' }).click();
    const codeField = guardPage.getByRole('textbox', { name: '6-digit code' });
    await codeField.waitFor();
    await codeField.fill(await getLatestCode(email));
    await guardPage.getByRole('button', { name: 'Accept' }).click();
    await guardPage.getByRole('button', { name: /Harbour View Towers/ }).click();
  });

  await test.step('the guard records an entry', async () => {
    await guardPage.getByRole('button', { name: 'New entry' }).click();
    await guardPage.getByRole('textbox', { name: 'Plate' }).fill('klm 4821');
    await guardPage.getByRole('button', { name: /^Save/ }).click();
    await expect.poll(() => getServerRecords(team, 'access')).toHaveLength(1);
  });

  await test.step('the supervisor exports it', async () => {
    await supervisorPage.getByRole('button', { name: 'Back' }).click();
    await supervisorPage.getByRole('button', { name: 'Export' }).click();
    await supervisorPage.getByRole('radio', { name: 'All time' }).click();
    await supervisorPage.getByRole('button', { name: 'Share CSV' }).click();
    const { text } = await supervisorPhone.readSharedFile();
    expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
      { Type: 'Entry', Plate: 'KLM4821', 'Recorded by': 'East gate', 'Sync state': 'Synced' },
    ]);
  });
});
