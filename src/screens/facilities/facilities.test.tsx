import { fireEvent, screen } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  callApi,
  createTeam,
  dropRequest,
  dropResponse,
  enterLatestCode,
  fillField,
  launchApp,
  launchSignedOutApp,
  openFromMore,
  pressButton,
  registerSupervisor,
  requestCode,
  updateMember,
  type Schemas,
  type TestMember,
} from '../../../e2e/support/jest';

const INSTRUCTIONS_LABEL = 'Standing instructions (optional)';

async function getFacilities(member: TestMember) {
  return (await callApi<{ facilities: Schemas['Facility'][] }>(member, 'GET /facilities'))
    .facilities;
}

const findHomeOf = (name: string) =>
  screen.findByRole('button', { name: new RegExp(`^Facility.*${name}`) });

async function submitNewFacility(name: string) {
  await pressButton('Create facility');
  await fillField('Facility name', name);
  await pressButton('Create facility');
}

describe('Facility picker', () => {
  it('opens Home at the picked facility while offline', async () => {
    await launchApp({ facilityId: null, isOnline: false });

    await pressButton(/Harbour View Towers/);

    expect(await findHomeOf('Harbour View Towers')).toBeOnTheScreen();
  });

  it('selects the first facility that a supervisor creates', async () => {
    await launchApp({ member: await registerSupervisor() });

    await submitNewFacility('<b>Dock</b> & yard');

    expect(await findHomeOf('<b>Dock</b> & yard')).toBeOnTheScreen();
  });

  it('lists a newly assigned facility when an unassigned guard checks again', async () => {
    const team = await createTeam();
    const guard = await addMember(team, 'guard', { facilityIds: [] });
    await launchApp({ member: guard });
    await screen.findByText('Ask your supervisor to add you');
    const refreshButton = await screen.findByRole('button', { name: 'Check again', busy: false });
    await updateMember(team, guard, { facilityIds: [team.facilityId] });

    fireEvent.press(refreshButton);

    expect(await screen.findByText('Harbour View Towers')).toBeOnTheScreen();
  });

  it('tells a deactivated guard with no facility what happened', async () => {
    const team = await createTeam();
    const guard = await addMember(team);
    await updateMember(team, guard, { active: false });

    await launchApp({ member: guard, facilityId: null });

    expect(await screen.findByText('Account deactivated')).toBeOnTheScreen();
  });

  it('offers Retry when the account could not be downloaded after sign-in', async () => {
    const { email } = (await createTeam()).supervisor;
    const { device } = await launchSignedOutApp();
    const removeFault = device.network.addInterceptor(dropRequest, { match: /^GET \/facilities/ });
    await requestCode(email);
    await enterLatestCode(email);
    await pressButton('Accept');
    await screen.findByText("Couldn't load your facilities");
    removeFault();

    await pressButton('Retry');

    expect(await screen.findByText('Harbour View Towers')).toBeOnTheScreen();
  });

  it('groups facilities by organization for a member of several', async () => {
    const { supervisor } = await createTeam({ organizationName: 'Harbour Security' });
    const employer = await createTeam({ organizationName: 'Night Watch', facilityName: 'Depot' });
    await addMember(employer, 'guard', { email: supervisor.email });

    await launchApp({ member: supervisor, facilityId: null });

    expect(await screen.findByRole('heading', { name: 'Harbour Security' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Night Watch' })).toBeOnTheScreen();
  });

  it('filters a long list by name', async () => {
    const team = await createTeam();
    await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map((index) => addFacility(team, `Gate ${index}`)));
    await launchApp({ team, facilityId: null });

    await fillField('Search facilities', 'harbour');

    expect(await screen.findByText('Harbour View Towers')).toBeOnTheScreen();
    expect(screen.queryByText('Gate 1')).not.toBeOnTheScreen();
  });
});

describe('Facility editor', () => {
  it('keeps the draft of a new facility when the form is closed', async () => {
    await launchApp();
    await openFromMore('Facilities', 'Create facility');
    await fillField('Facility name', 'Depot');

    await pressButton('Close');
    await pressButton('Create facility');

    expect(await screen.findByLabelText('Facility name')).toHaveDisplayValue('Depot');
  });

  async function openEditor() {
    const app = await launchApp();
    await openFromMore('Facilities', /Harbour View Towers/);
    return app;
  }

  it('lists the new name after a rename', async () => {
    await openEditor();
    await fillField('Facility name', 'Harbour East');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Harbour East/ })).toBeOnTheScreen();
  });

  it('saves standing instructions without undoing a rename made meanwhile', async () => {
    const { member } = await openEditor();
    await fillField(INSTRUCTIONS_LABEL, 'Lock the dock at 22:00.');
    await callApi(member, `PATCH /facilities/${member.facilityId}`, { name: 'Harbour East' });

    await pressButton('Save');

    await screen.findByText('Facility saved');
    expect(await getFacilities(member)).toMatchObject([
      { name: 'Harbour East', instructions: 'Lock the dock at 22:00.' },
    ]);
  });

  it('keeps unsaved instructions after leaving the form', async () => {
    await openEditor();
    await fillField(INSTRUCTIONS_LABEL, 'Lock the dock');
    await pressButton('Back');

    await pressButton(/Harbour View Towers/);

    expect(await screen.findByLabelText(INSTRUCTIONS_LABEL)).toHaveDisplayValue('Lock the dock');
  });

  it('keeps no draft of an edit that was undone', async () => {
    await openEditor();
    await fillField('Facility name', 'Harbour View Tower');
    await fillField('Facility name', 'Harbour View Towers');
    await pressButton('Back');

    await pressButton(/Harbour View Towers/);

    await screen.findByLabelText('Facility name');
    expect(screen.queryByText('These changes are not saved yet.')).not.toBeOnTheScreen();
  });

  it('offers no switch that would leave unsaved instructions behind', async () => {
    const team = await createTeam();
    await addFacility(team, 'Depot');
    await launchApp({ team });
    await openFromMore('Facilities', /Depot/);
    await screen.findByText('Switch to this facility');

    await fillField(INSTRUCTIONS_LABEL, 'Lock the dock');

    expect(screen.queryByText('Switch to this facility')).not.toBeOnTheScreen();
  });

  it('refuses a name of only spaces', async () => {
    await openEditor();
    await fillField('Facility name', '   ');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('creates no duplicate on a retry after a lost response', async () => {
    const { device, member } = await launchApp();
    device.network.addInterceptor(dropResponse, { match: /^POST \/facilities/, maxCount: 1 });
    await openFromMore('Facilities');
    await submitNewFacility('Depot');
    await screen.findByText('No connection');

    await pressButton('Create facility');

    await screen.findByText('Another facility already has this name');
    expect(await getFacilities(member)).toHaveLength(2);
  });

  it('switches to a facility created beside the current one', async () => {
    await launchApp();
    await openFromMore('Facilities');
    await submitNewFacility('Depot');
    await pressButton(/Depot/);

    await pressButton('Switch to this facility');

    expect(await findHomeOf('Depot')).toBeOnTheScreen();
  });
});
