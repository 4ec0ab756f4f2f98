import {
  addFacility,
  addMember,
  captureOnceVisible,
  captureScreen,
  createEmail,
  createTeam,
  expect,
  fillField,
  openFromMore,
  pressButton,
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
  await captureOnceVisible(phone, 'Enter an address like', 'team-invite-invalid');

  await emailField.fill(createEmail('guard'));
  await fillField(phone, 'Name', 'North gate');
  await pressButton(phone, 'Send invitation');
  await waitForText(phone, /^Invitation sent/);
  await expect(emailField).toBeFocused();
  await captureScreen(phone, 'team-invite-sent');
});

test('first load and a search with no match', async ({ openPhone }) => {
  const team = await createTeam();
  for (let number = 1; number <= 8; number++) {
    await addMember(team, 'guard', { displayName: `Gate ${number}` });
  }
  const phone = await openPhone({ member: team.supervisor });
  await openFromMore(phone, 'Members');
  await phone.page.getByRole('searchbox').fill('roof');
  await captureOnceVisible(phone, 'No member matches', 'team-members-no-match');

  await phone.reload();
  await phone.runOnDevice((device) => {
    device.network.addInterceptor(() => new Promise(() => {}), { match: /members/ });
  });
  await openFromMore(phone, 'Members');
  await captureScreen(phone, 'team-members-loading');
});
