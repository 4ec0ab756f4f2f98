import Papa from 'papaparse';
import {
  chooseOption,
  createEmail,
  createTeam,
  expect,
  fillField,
  getInboxMessages,
  getLatestCode,
  getServerRecords,
  openFromMore,
  pressButton,
  test,
} from '../support/playwright';

test('a supervisor exports the record of a guard whom they invited', async ({ openPhone }) => {
  const team = await createTeam();
  const email = createEmail('guard');
  const supervisorPhone = await openPhone({ member: team.supervisor });
  const guardPhone = await openPhone();

  await test.step('the supervisor sends the invitation', async () => {
    await openFromMore(supervisorPhone, 'Invite member');
    await fillField(supervisorPhone, 'E-mail', email);
    await fillField(supervisorPhone, 'Name', 'East gate');
    await pressButton(supervisorPhone, 'Send invitation');
    await expect(supervisorPhone.page.getByText(`Invitation sent to ${email}`)).toBeVisible();
    expect((await getInboxMessages(email))[0]?.text).toContain('Harbour Security');
  });

  await test.step('the guard signs in with the e-mailed code', async () => {
    await pressButton(guardPhone, 'Sign in');
    await fillField(guardPhone, 'E-mail', email);
    await pressButton(guardPhone, 'Send code');
    const codeField = guardPhone.page.getByRole('textbox', { name: '6-digit code' });
    await codeField.waitFor();
    await codeField.fill(await getLatestCode(email));
    await pressButton(guardPhone, 'Accept');
    await pressButton(guardPhone, /Harbour View Towers/);
  });

  await test.step('the guard records an entry', async () => {
    await pressButton(guardPhone, 'New entry');
    await fillField(guardPhone, 'Plate', 'klm 4821');
    await pressButton(guardPhone, /^Save/);
    await expect.poll(() => getServerRecords(team, 'access')).toHaveLength(1);
  });

  await test.step('the supervisor exports it', async () => {
    await pressButton(supervisorPhone, 'Back');
    await pressButton(supervisorPhone, 'Export');
    await chooseOption(supervisorPhone, 'All time');
    await pressButton(supervisorPhone, 'Share CSV');
    const { text } = await supervisorPhone.readSharedFile();
    expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
      { Type: 'Entry', Plate: 'KLM4821', 'Recorded by': 'East gate', 'Sync state': 'Synced' },
    ]);
  });
});
