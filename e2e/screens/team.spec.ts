import {
  addFacility,
  addMember,
  captureScreen,
  createEmail,
  createTeam,
  expect,
  fillField,
  lapsePlan,
  openFromMore,
  openTab,
  pressButton,
  putRecord,
  queryDatabase,
  test,
  updateMember,
  waitForText,
} from '../support/playwright';

test('members', async ({ openPhone }) => {
  const team = await createTeam();
  const depot = await addFacility(team, 'Riverside Logistics Park, Depot 4');
  await addMember(team, 'guard');
  await addMember(team, 'client');
  await addMember(team, 'guard', { displayName: 'Weekend relief', facilityIds: [] });
  await addMember(team, 'guard', {
    displayName: 'Mobile patrol for the northern and eastern districts',
    facilityIds: [team.facilityId, depot.id],
  });
  const formerGuard = await addMember(team, 'guard', { displayName: 'Loading dock' });
  await updateMember(team, formerGuard, { active: false });
  const phone = await openPhone({ member: team.supervisor });

  await openFromMore(phone, 'Members');
  await waitForText(phone, 'North gate');
  await captureScreen(phone, 'team-members');

  await pressButton(phone, /^North gate/);
  await captureScreen(phone, 'team-editor');
  await pressButton(phone, 'Deactivate member');
  await captureScreen(phone, 'team-deactivation');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Back');

  await pressButton(phone, /^Loading dock/);
  await captureScreen(phone, 'team-editor-deactivated');
});

test('first invitation', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, isOnline: false });
  await openFromMore(phone, 'Members');
  await waitForText(phone, "The team couldn't be loaded");
  await captureScreen(phone, 'team-members-offline');

  await phone.setOnline(true);
  await waitForText(phone, 'Just you so far');
  await captureScreen(phone, 'team-members-alone');

  await pressButton(phone, 'Invite member');
  const emailField = phone.page.getByRole('textbox', { name: 'E-mail' });
  await emailField.fill('north.gate@');
  await pressButton(phone, 'Send invitation');
  await captureScreen(phone, 'team-invite-invalid');

  await emailField.fill(createEmail('guard'));
  await fillField(phone, 'Name', 'North gate');
  await pressButton(phone, 'Send invitation');
  await waitForText(phone, /^Invitation sent/);
  await expect(emailField).toBeFocused();
  await captureScreen(phone, 'team-invite-sent');
});

test('trial and purchase', async ({ openPhone }) => {
  const team = await createTeam();
  await queryDatabase(
    "update organizations set trial_ends_at = now() + interval '9 days' where id = $1",
    [team.orgId],
  );
  const phone = await openPhone({ member: team.supervisor, purchaseStatus: 'pending' });
  await openTab(phone, 'More');
  await captureScreen(phone, 'team-plan-card');
  await pressButton(phone, /Subscription$/);
  await captureScreen(phone, 'team-subscription-trial');

  await pressButton(phone, 'Subscribe');
  await captureScreen(phone, 'team-subscription-pending');

  await phone.updateSettings({ purchaseStatus: 'purchased' });
  await pressButton(phone, 'Subscribe');
  await waitForText(phone, /^Paid until/);
  await captureScreen(phone, 'team-subscription-active');
});

test('trial ended offline', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, isOnline: false });
  await phone.advanceClockBy(15 * 24 * 3_600_000);
  await openFromMore(phone, /Subscription$/);
  await waitForText(phone, "The app store can't be reached.");
  await captureScreen(phone, 'team-subscription-trial-ended');
});

test('lapsed plan', async ({ openPhone }) => {
  const team = await createTeam();
  const guard = await addMember(team, 'guard');
  await lapsePlan(team);

  const supervisorPhone = await openPhone({ member: team.supervisor, hasBilling: false });
  await openFromMore(supervisorPhone, /Subscription$/);
  await captureScreen(supervisorPhone, 'team-subscription-contact');

  const guardPhone = await openPhone({ member: guard, language: 'pt-BR' });
  await openFromMore(guardPhone, /Assinatura$/);
  await captureScreen(guardPhone, 'team-subscription-guard-pt');
});

test('export', async ({ openPhone }) => {
  const team = await createTeam();
  await addFacility(team, 'Riverside Logistics Park, Depot 4');
  await putRecord(team.supervisor, 'log-note');
  const phone = await openPhone({ member: team.supervisor });
  await openFromMore(phone, 'Export');
  await captureScreen(phone, 'team-export');

  await pressButton(phone, /^Facility, Harbour View Towers$/);
  await captureScreen(phone, 'team-export-facility');
  await pressButton(phone, 'Close');

  await phone.runOnDevice((device) => {
    device.network.addInterceptor(() => new Promise(() => {}), { match: /checkpoints/ });
  });
  await pressButton(phone, 'Share CSV');
  await captureScreen(phone, 'team-export-progress');
  await pressButton(phone, 'Cancel');

  await phone.setOnline(false);
  await pressButton(phone, 'Share CSV');
  await waitForText(phone, '1 record exported.');
  await captureScreen(phone, 'team-export-offline');
});

test('empty export in Portuguese', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, language: 'pt-BR' });
  await openFromMore(phone, 'Exportar');
  await pressButton(phone, 'Compartilhar CSV');
  await waitForText(phone, /^Nenhum registro neste período/);
  await captureScreen(phone, 'team-export-empty-pt');
});
