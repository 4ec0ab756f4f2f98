import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  callApi,
  createEmail,
  createTeam,
  getInboxMessages,
  launchApp,
  putRecord,
  updateMember,
  type TestTeam,
} from '../../../e2e/support/jest';
import {
  fillField,
  openFromMore,
  pressButton,
  queueNotes,
} from '../../../e2e/support/jest/accountSteps';
import { chooseOption } from '../../../e2e/support/jest/exportSteps';
import type { Member } from '../../domain/types';

const LAST_SUPERVISOR_MESSAGE = /^The team needs at least one active supervisor/;

async function getMember({ supervisor, orgId }: TestTeam, email: string) {
  const requestLine = `GET /organizations/${orgId}/members`;
  const { members } = await callApi<{ members: Member[] }>(supervisor, requestLine);
  return members.find((member) => member.email === email);
}

async function submitInvitation(email: string, name = 'East gate') {
  await fillField('E-mail', email);
  await fillField('Name', name);
  await pressButton('Send invitation');
}

async function toggleFacility(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('inviting', () => {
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
    await toggleFacility('Depot');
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
});

describe('the member list', () => {
  it('shows a member who was just invited', async () => {
    await launchApp();
    await openFromMore('Members');
    await screen.findByText('Just you so far');

    await pressButton('Invite member');
    await submitInvitation(createEmail());
    await screen.findByText(/^Invitation sent/);
    await pressButton('Back');

    expect(await screen.findByText('Guard · Harbour View Towers')).toBeOnTheScreen();
  });

  it('can be searched in a large team', async () => {
    const team = await createTeam();
    const names = ['Portão', 'Gate 1', 'Gate 2', 'Gate 3', 'Gate 4', 'Gate 5', 'Gate 6'];
    for (const displayName of names) await addMember(team, 'guard', { displayName });
    await launchApp({ team });
    await openFromMore('Members');

    await fillField('Search members', 'portao');

    await waitFor(() => expect(screen.queryByText('Gate 1')).toBeNull());
    expect(screen.getByText('Portão')).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    const { device } = await launchApp({ isOnline: false });
    await openFromMore('Members');
    await screen.findByText("The team couldn't be loaded");

    device.network.setOnline(true);

    expect(await screen.findByText('Site supervisor')).toBeOnTheScreen();
  });
});

describe('editing a guard', () => {
  async function openGuard({ active = true } = {}) {
    const team = await createTeam();
    const depot = await addFacility(team, 'Depot');
    const guard = await addMember(team, 'guard');
    await updateMember(team, guard, { active });
    await launchApp({ team });
    await openFromMore('Members', /^North gate/);
    return { depot, getGuard: () => getMember(team, guard.email) };
  }

  it('changes the role', async () => {
    await openGuard();

    await chooseOption('Client');
    await pressButton('Save');

    expect(await screen.findByText('Client · Harbour View Towers')).toBeOnTheScreen();
  });

  it('changes the facilities', async () => {
    const { depot, getGuard } = await openGuard();

    await toggleFacility('Depot');
    await toggleFacility('Harbour View Towers');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(await getGuard()).toMatchObject({ facilityIds: [depot.id] });
  });

  it('asks before dropping unsaved changes', async () => {
    await openGuard();
    await chooseOption('Client');
    await screen.findByRole('button', { name: 'Save', disabled: false });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deactivates only after a confirmation', async () => {
    const { getGuard } = await openGuard();

    await pressButton('Deactivate member');
    await screen.findByText('Deactivate North gate?');
    expect(await getGuard()).toMatchObject({ active: true });
    await pressButton('Deactivate');

    await screen.findByText('North gate deactivated');
    expect(await getGuard()).toMatchObject({ active: false });
  });

  it('reactivates', async () => {
    const { getGuard } = await openGuard({ active: false });

    await pressButton('Reactivate');

    await screen.findByText('North gate reactivated');
    expect(await getGuard()).toMatchObject({ active: true });
  });
});

describe('editing oneself', () => {
  async function openSelf(team?: TestTeam) {
    await launchApp({ team });
    await openFromMore('Members', /^Site supervisor/);
  }

  async function becomeGuard() {
    await chooseOption('Guard');
    await pressButton('Save');
    await pressButton('Change my role');
  }

  it('refuses to demote the last supervisor', async () => {
    await openSelf();

    await becomeGuard();

    expect(await screen.findByText(LAST_SUPERVISOR_MESSAGE)).toBeOnTheScreen();
  });

  it('refuses to deactivate the last supervisor', async () => {
    await openSelf();

    await pressButton('Deactivate member');
    await pressButton('Deactivate');

    expect(await screen.findByText(LAST_SUPERVISOR_MESSAGE)).toBeOnTheScreen();
  });

  it('returns to More without the supervisor’s rows after stepping down', async () => {
    const team = await createTeam();
    await addMember(team, 'supervisor', { displayName: 'Night supervisor' });
    await openSelf(team);

    await becomeGuard();

    await screen.findByRole('button', { name: 'Shift history' });
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Members' })).toBeNull());
  });
});

describe('a deactivated guard', () => {
  async function launchDeactivatedGuard() {
    const team = await createTeam();
    const guard = await addMember(team, 'guard');
    await putRecord(guard, 'log-note', { text: 'Dock door jammed' });
    await launchApp({
      member: guard,
      prepareDevice: async (device) => {
        await queueNotes(device, 1);
        await updateMember(team, guard, { active: false });
      },
    });
    await screen.findByText(/^Your account is deactivated/);
  }

  it('sees why the queued item was rejected', async () => {
    await launchDeactivatedGuard();

    await openFromMore(/^Pending sync/);

    expect(await screen.findByText('Server rejected: Account deactivated')).toBeOnTheScreen();
  });

  it('still sees the synced and the queued records', async () => {
    await launchDeactivatedGuard();

    fireEvent.press(screen.getByRole('tab', { name: 'Records' }));

    expect(await screen.findByRole('button', { name: /Dock door jammed/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Note 1/ })).toBeOnTheScreen();
  });
});

it('shows only the notice to a guard who was made a client', async () => {
  const team = await createTeam();
  const guard = await addMember(team, 'guard');

  await launchApp({
    member: guard,
    prepareDevice: () => updateMember(team, guard, { role: 'client' }),
  });

  expect(await screen.findByText('Your access is through the web panel')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});
