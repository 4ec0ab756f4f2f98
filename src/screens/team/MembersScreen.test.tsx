import { screen, waitFor } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  chooseOption,
  createEmail,
  createHold,
  createTeam,
  fillField,
  getMember,
  launchApp,
  openFromMore,
  pressButton,
  submitInvitation,
  toggleCheckbox,
  updateMember,
  type TestTeam,
} from '../../../e2e/support/jest';

const LAST_SUPERVISOR_MESSAGE = /^The team needs at least one active supervisor/;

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
    const { device } = await launchApp({ team });
    await openFromMore('Members', /^North gate/);
    return { device, depot, getGuard: () => getMember(team, guard.email) };
  }

  it('changes the role', async () => {
    await openGuard();

    await chooseOption('Client');
    await pressButton('Save');

    expect(await screen.findByText('Client · Harbour View Towers')).toBeOnTheScreen();
  });

  it('changes the facilities', async () => {
    const { depot, getGuard } = await openGuard();

    await toggleCheckbox('Depot');
    await toggleCheckbox('Harbour View Towers');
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

  it('asks before deactivating', async () => {
    const { getGuard } = await openGuard();

    await pressButton('Deactivate member');

    await screen.findByText('Deactivate North gate?');
    expect(await getGuard()).toMatchObject({ active: true });
  });

  it('deactivates after the confirmation', async () => {
    const { getGuard } = await openGuard();
    await pressButton('Deactivate member');

    await pressButton('Deactivate');

    await screen.findByText('North gate deactivated');
    expect(await getGuard()).toMatchObject({ active: false });
  });

  it('leaves the list open when a slow save ends after Back', async () => {
    const { device } = await openGuard({ active: false });
    const hold = createHold('request');
    device.network.addInterceptor(hold.interceptor, { match: /^PATCH / });
    await pressButton('Reactivate');
    await hold.reached;
    await pressButton('Back');

    hold.release();

    await screen.findByText('North gate reactivated');
    expect(screen.getByRole('heading', { name: 'Members' })).toBeOnTheScreen();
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

describe('making a supervisor a client', () => {
  async function chooseClientRole() {
    const team = await createTeam();
    await addMember(team, 'supervisor', { displayName: 'Night lead' });
    await launchApp({ team });
    await openFromMore('Members', /Night lead/);
    await chooseOption('Client');
  }

  it('preselects no facility', async () => {
    await chooseClientRole();

    expect(await screen.findByRole('checkbox', { name: 'Harbour View Towers' })).not.toBeChecked();
  });

  it('keeps the chosen facilities when Client is pressed again', async () => {
    await chooseClientRole();
    await toggleCheckbox('Harbour View Towers');

    await chooseOption('Client');

    expect(screen.getByRole('checkbox', { name: 'Harbour View Towers' })).toBeChecked();
  });
});
