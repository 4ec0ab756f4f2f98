import { screen } from '@testing-library/react-native';

import {
  addFacility,
  chooseOption,
  createEmail,
  createHold,
  createTeam,
  fillField,
  getInboxMessages,
  getMember,
  launchApp,
  openFromMore,
  pressButton,
  submitInvitation,
  toggleCheckbox,
  type TestTeam,
} from '../../../e2e/support/jest';

async function openInvitation(team?: TestTeam) {
  const app = await launchApp({ team });
  await openFromMore('Invite member');
  return app;
}

it('e-mails an address that was pasted with spaces and capitals', async () => {
  const email = createEmail();
  await openInvitation();

  await submitInvitation(` ${email.toUpperCase()} `);

  await screen.findByText(/^Invitation sent/);
  expect(await getInboxMessages(email)).toHaveLength(1);
});

it('keeps the role and facilities for the next person', async () => {
  const team = await createTeam();
  const depot = await addFacility(team, 'Depot');
  const secondEmail = createEmail();
  await openInvitation(team);
  await chooseOption('Client');
  await toggleCheckbox('Depot');
  await submitInvitation(createEmail());
  await screen.findByText(/^Invitation sent/);

  await submitInvitation(secondEmail, 'Tenant office');

  await screen.findByText(`Invitation sent to ${secondEmail}`);
  expect(await getMember(team, secondEmail)).toMatchObject({
    displayName: 'Tenant office',
    role: 'client',
    facilityIds: expect.arrayContaining([team.facilityId, depot.id]),
  });
});

it('shows no error while the next address is being typed', async () => {
  await openInvitation();
  await submitInvitation(createEmail());
  await screen.findByText(/^Invitation sent/);

  await fillField('E-mail', 'south');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.queryByText(/^Enter an address/)).not.toBeOnTheScreen();
});

it('leaves no draft of a sent invitation', async () => {
  await openInvitation();
  await submitInvitation(createEmail());
  await screen.findByText(/^Invitation sent/);

  await pressButton('Back');
  await pressButton('Invite member');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
});

it('leaves no draft of an invitation whose request ends after Back', async () => {
  const { device } = await openInvitation();
  const hold = createHold('request');
  device.network.addInterceptor(hold.interceptor, { match: /^POST .+\/members/ });
  await submitInvitation(createEmail());
  await hold.reached;
  await pressButton('Back');

  hold.release();

  await screen.findByText(/^Invitation sent/);
  await pressButton('Invite member');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
});

it('names a malformed address', async () => {
  await openInvitation();

  await submitInvitation('east.gate@');

  expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
});

it('says when the person is already a member', async () => {
  const { member } = await openInvitation();

  await submitInvitation(member.email);

  expect(await screen.findByText('This person is already on the team')).toBeOnTheScreen();
});

it('keeps an invitation that failed offline as a draft', async () => {
  const email = createEmail();
  const { device } = await openInvitation();
  device.network.setOnline(false);
  await submitInvitation(email);
  await screen.findByRole('alert', { name: 'No connection' });

  await pressButton('Back');
  await pressButton('Invite member');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
});
