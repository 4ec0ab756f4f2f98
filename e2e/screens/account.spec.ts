import {
  addFacility,
  addMember,
  callApi,
  captureOnceVisible,
  captureScreen,
  createEmail,
  createTeam,
  expect,
  fillField,
  getLatestCode,
  openFromMore,
  pressButton,
  registerSupervisor,
  test,
  updateMember,
  waitForText,
} from '../support/playwright';

test('sign-in with a new address', async ({ openPhone }) => {
  const email = createEmail('gate');
  const phone = await openPhone();
  await captureOnceVisible(phone, 'Every shift on record', 'auth-welcome');
  await pressButton(phone, 'Sign in');
  await fillField(phone, 'E-mail', email);
  await captureScreen(phone, 'auth-sign-in');
  await pressButton(phone, 'Send code');
  await fillField(phone, '6-digit code', '0000');
  await captureScreen(phone, 'auth-code');
  const code = await getLatestCode(email);
  await fillField(phone, '6-digit code', code === '000000' ? '111111' : '000000');
  await captureOnceVisible(phone, 'That code is wrong', 'auth-code-wrong');
  await phone.setOnline(false);
  await fillField(phone, '6-digit code', code);
  await captureOnceVisible(phone, 'No connection', 'auth-code-offline');
  await phone.setOnline(true);
  await pressButton(phone, 'Retry');
  await captureOnceVisible(phone, "You're new here", 'auth-create-account-verified');
});

test('create account with missing fields', async ({ openPhone }) => {
  const phone = await openPhone();
  await pressButton(phone, 'Create account');
  await pressButton(phone, 'Send code');
  await captureOnceVisible(phone, 'Enter a name', 'auth-create-account');
});

test('consent and the first facility', async ({ openPhone }) => {
  const phone = await openPhone({ member: await registerSupervisor(), hasConsented: false });
  await captureOnceVisible(phone, 'Before you start', 'auth-consent');
  await pressButton(phone, 'Accept');
  await captureOnceVisible(phone, 'Add your first facility', 'facility-picker-supervisor');
  await pressButton(phone, 'Create facility');
  await captureOnceVisible(phone, 'Where do you work?', 'facility-new');
});

test('an account that fails to download after sign-in', async ({ openPhone }) => {
  const { email } = await registerSupervisor();
  const phone = await openPhone();
  await phone.page.route('**/facilities', (route) => route.abort());
  await pressButton(phone, 'Sign in');
  await fillField(phone, 'E-mail', email);
  await pressButton(phone, 'Send code');
  await expect(phone.page.getByText('Check your e-mail')).toBeVisible();
  await fillField(phone, '6-digit code', await getLatestCode(email));
  await pressButton(phone, 'Accept');
  await captureOnceVisible(phone, "Couldn't load your facilities", 'facility-picker-error');
});

test('client notice', async ({ openPhone }) => {
  const phone = await openPhone({ member: 'client', facilityId: null });
  await captureOnceVisible(phone, 'through the web panel', 'auth-client-notice');
});

test('a guard with no facility', async ({ openPhone }) => {
  const team = await createTeam();
  const guard = await addMember(team, 'guard', { facilityIds: [] });
  const phone = await openPhone({ member: guard });
  await captureOnceVisible(phone, 'Ask your supervisor to add you', 'facility-picker-guard');
  await updateMember(team, guard, { active: false });
  await pressButton(phone, 'Check again');
  await captureOnceVisible(phone, 'Account deactivated', 'facility-picker-deactivated');
  await pressButton(phone, 'Start my own organization');
  await captureOnceVisible(phone, 'Keep a log of your own', 'account-new-organization');
});

test('facilities of several organizations', async ({ openPhone }) => {
  const team = await createTeam();
  await addFacility(team, 'Riverside Logistics Park, north and west vehicle gates');
  const instructions = 'Lock the loading dock at 22:00. Escort every contractor to the plant room.';
  await callApi(team.supervisor, `PATCH /facilities/${team.facilityId}`, { instructions });
  const employer = await createTeam({ organizationName: 'Night Watch', facilityName: 'Depot' });
  await addMember(employer, 'guard', { email: team.supervisor.email });
  const phone = await openPhone({ member: team.supervisor });
  await pressButton(phone, /^Facility/);
  await captureOnceVisible(phone, 'Night Watch', 'facility-picker');
  await pressButton(phone, 'Close');
  await openFromMore(phone, 'Facilities');
  await captureOnceVisible(phone, 'No standing instructions', 'facility-list');
  await phone.setOnline(false);
  await pressButton(phone, /Riverside/);
  await captureOnceVisible(phone, 'Switch to this facility', 'facility-editor-offline');
});

test('More and its settings', async ({ openPhone }) => {
  const phone = await openPhone({
    member: 'supervisor',
    permissions: { camera: 'requestable', location: 'blocked' },
  });
  await openFromMore(phone);
  await captureOnceVisible(phone, 'My work', 'more');
  for (const [rowName, text] of [
    ['Permissions', 'Off in Settings'],
    ['Appearance', 'Match the phone'],
    ['Privacy', 'What is stored'],
  ] as const) {
    await pressButton(phone, rowName);
    await captureOnceVisible(phone, text, `more-${rowName.toLowerCase()}`);
    await pressButton(phone, 'Back');
  }
});

test('account and its deletion by the last supervisor', async ({ openPhone }) => {
  const team = await createTeam();
  await addMember(team);
  await addMember(team, 'guard', { displayName: 'South gate' });
  const phone = await openPhone({ member: team.supervisor });
  await openFromMore(phone, 'Account');
  await captureOnceVisible(phone, 'Organizations', 'account');
  await pressButton(phone, 'Delete account');
  await captureOnceVisible(phone, 'Who takes over?', 'account-deletion-successor');
});

test('sign-out and deletion with an unsynced item', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await openFromMore(phone, 'Account', 'Delete account');
  await captureOnceVisible(phone, 'Export records first', 'account-deletion-sole-member');
  await phone.setOnline(false);
  await phone.reload();
  await pressButton(phone, 'Clock in');
  await waitForText(phone, '1 pending');
  await openFromMore(phone, 'Sign out');
  await captureOnceVisible(phone, '1 item has not synced', 'account-sign-out');
  await pressButton(phone, 'Cancel');
  await openFromMore(phone, 'Account', 'Delete account');
  await captureOnceVisible(phone, "Couldn't check your account", 'account-deletion-offline');
  await phone.page.route('**/records/**', (route) => route.abort());
  await phone.setOnline(true);
  await pressButton(phone, 'Retry');
  await captureOnceVisible(phone, 'will be lost', 'account-deletion-unsynced');
});

test('a failed read at start-up', async ({ openPhone }) => {
  const phone = await openPhone({
    member: 'guard',
    preparePhone: ({ runOnDevice }) => runOnDevice(({ storage }) => storage.setUnreadable(true)),
  });
  await captureOnceVisible(phone, "Couldn't open your records", 'startup-failure');
});

test('Portuguese', async ({ openPhone }) => {
  await captureOnceVisible(
    await openPhone({ language: 'pt-BR' }),
    'Criar conta',
    'auth-welcome-pt',
  );
  const phone = await openPhone({ member: 'supervisor', language: 'pt-BR' });
  await openFromMore(phone);
  await captureOnceVisible(phone, 'Meu trabalho', 'more-pt');
});

test('a new supervisor’s next steps', async ({ openPhone }) => {
  const team = await createTeam();
  await addFacility(team, 'Depot');
  const phone = await openPhone({ member: team.supervisor });
  await captureOnceVisible(phone, 'Set up this facility', 'facility-setup');
  await pressButton(phone, /^Plan the round/);
  await captureOnceVisible(phone, 'No checkpoints yet', 'checkpoints-empty');
});
