import { screen, waitFor } from '@testing-library/react-native';

import {
  addMember,
  chooseOption,
  createTeam,
  dropRequest,
  dropResponse,
  fillField,
  getMemberships,
  getServerRecords,
  launchApp,
  openFromMore,
  pressButton,
  putRecord,
  queryDatabase,
  queueNotes,
  updateMember,
} from '../../../e2e/support/jest';

const findWelcomeScreen = () => screen.findByRole('button', { name: 'Create account' });

describe('Display name', () => {
  it('is saved on the server', async () => {
    const { member } = await launchApp();
    await openFromMore('Account');
    await fillField('Display name', ' Night lead ');

    await pressButton('Save');

    await screen.findByText('Name saved');
    expect(await getMemberships(member)).toMatchObject([{ displayName: 'Night lead' }]);
  });

  it('keeps its draft when the screen is left', async () => {
    await launchApp();
    await openFromMore('Account');
    await fillField('Display name', 'Night lead');

    await pressButton('Back');
    await pressButton('Account');

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Night lead');
  });

  it('stays in the field when the save fails offline', async () => {
    await launchApp({ isOnline: false });
    await openFromMore('Account');
    await fillField('Display name', 'Night lead');

    await pressButton('Save');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Night lead');
  });
});

describe('Own organization', () => {
  it('keeps the draft of its name when the screen is left', async () => {
    await launchApp({ member: await addMember(await createTeam()) });
    await openFromMore('Account', 'Start my own organization');
    await fillField('Organization name', 'Night Watch');

    await pressButton('Back');
    await pressButton('Start my own organization');

    expect(await screen.findByLabelText('Organization name')).toHaveDisplayValue('Night Watch');
  });

  it('takes a guard to its first facility', async () => {
    await launchApp({ member: await addMember(await createTeam()) });
    await openFromMore('Account', 'Start my own organization', 'Start free trial');
    await fillField('Facility name', 'Corner shop');

    await pressButton('Create facility');

    expect(await screen.findByRole('button', { name: /^Facility.*Corner shop/ })).toBeOnTheScreen();
  });

  it('takes a client from the notice to creating a facility', async () => {
    await launchApp({ member: await addMember(await createTeam(), 'client'), facilityId: null });
    await pressButton('Account');
    await pressButton('Start my own organization');

    await pressButton('Start free trial');

    expect(await screen.findByText('Add your first facility')).toBeOnTheScreen();
  });
});

describe('Sign-out', () => {
  it('warns of unsynced items, and stays signed in on Cancel', async () => {
    await launchApp({ isOnline: false, prepareDevice: (device) => queueNotes(device, 2) });
    await openFromMore('Sign out');
    await screen.findByText('2 items have not synced');

    await pressButton('Cancel');

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  it('says that an open shift stays open', async () => {
    const team = await createTeam();
    await putRecord(team.supervisor, 'shift');
    await launchApp({ team });

    await openFromMore('Sign out');

    expect(await screen.findByText(/You are still clocked in/)).toBeOnTheScreen();
  });
});

describe('Deletion', () => {
  async function openDeletion() {
    await openFromMore('Account', 'Delete account');
    await screen.findByText('Deleting is permanent');
  }

  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete for good');
  }

  async function launchLastSupervisor() {
    const team = await createTeam();
    const guard = await addMember(team);
    await launchApp({ team });
    await openDeletion();
    return guard;
  }

  it('warns of unsynced items', async () => {
    await launchApp({
      async prepareDevice(device) {
        await queueNotes(device, 1);
        device.network.addInterceptor(dropRequest, { match: /^(PUT|POST) \/records/ });
      },
    });

    await openDeletion();

    expect(screen.getByText('1 item has not synced and will be lost.')).toBeOnTheScreen();
  });

  it("leaves a guard's records with the employer, under the author's name", async () => {
    const team = await createTeam();
    const guard = await addMember(team);
    await putRecord(guard, 'log-note');
    await launchApp({ member: guard });
    await openDeletion();
    await screen.findByText('Your records stay with this employer, under your name.');

    await confirmDeletion();

    await findWelcomeScreen();
    expect(await getServerRecords(team)).toMatchObject([{ authorName: guard.displayName }]);
  });

  it('asks the last supervisor for a successor', async () => {
    await launchLastSupervisor();

    await pressButton('Delete account');

    expect(await screen.findByText('Choose who takes over as supervisor')).toBeOnTheScreen();
  });

  it('promotes the chosen successor', async () => {
    const guard = await launchLastSupervisor();
    await chooseOption(guard.displayName);

    await confirmDeletion();

    await findWelcomeScreen();
    expect(await getMemberships(guard)).toMatchObject([{ role: 'supervisor' }]);
  });

  it('names the successor in the confirmation', async () => {
    const guard = await launchLastSupervisor();
    await chooseOption(guard.displayName);

    await pressButton('Delete account');

    expect(await screen.findByText(/^North gate becomes the supervisor/)).toBeOnTheScreen();
  });

  it('asks for another successor when the chosen one was deactivated meanwhile', async () => {
    const team = await createTeam();
    const guard = await addMember(team);
    await addMember(team, 'guard', { displayName: 'South gate' });
    await launchApp({ team });
    await openDeletion();
    await chooseOption(guard.displayName);
    await updateMember(team, guard, { active: false });
    await confirmDeletion();
    await waitFor(() => expect(screen.queryByText(guard.displayName)).not.toBeOnTheScreen());

    await pressButton('Delete account');

    await screen.findByText('Choose who takes over as supervisor');
    expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen();
  });

  it('offers the export to a member whose team stays', async () => {
    await launchLastSupervisor();

    expect(screen.getByRole('button', { name: 'Export records first' })).toBeOnTheScreen();
  });

  it('offers a sole member the export first', async () => {
    await launchApp();
    await openDeletion();

    await pressButton('Export records first');

    expect(await screen.findByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });

  it("deletes a sole member's organization", async () => {
    const { member } = await launchApp();
    await openDeletion();

    await confirmDeletion();

    await findWelcomeScreen();
    const rows = await queryDatabase('select id from organizations where id = $1', [member.orgId]);
    expect(rows).toEqual([]);
  });

  it("wipes the user's store from the phone", async () => {
    const { device, member } = await launchApp();
    const userStore = device.storage.openStore(`dutybook-user-${member.userId}`);
    const getStoredAccount = async () =>
      (await userStore.getMany(['persist:account']))['persist:account'];
    await openDeletion();
    expect(await getStoredAccount()).toContain(member.email);

    await confirmDeletion();

    await findWelcomeScreen();
    expect(await getStoredAccount()).toBeNull();
  });

  it('finishes on a retry after a lost response', async () => {
    const { device } = await launchApp();
    device.network.addInterceptor(dropResponse, { match: /^DELETE \/me/, maxCount: 1 });
    await openDeletion();
    await confirmDeletion();
    await screen.findByText('No connection');

    await confirmDeletion();

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  });

  it('offers Retry when it is opened offline', async () => {
    const { device } = await launchApp({ isOnline: false });
    await openFromMore('Account', 'Delete account');
    await screen.findByText("Couldn't check your account");
    device.network.setOnline(true);

    await pressButton('Retry');

    expect(await screen.findByText('Deleting is permanent')).toBeOnTheScreen();
  });
});

describe('With no facility selected', () => {
  it('lists the unsynced items of a guard who was unassigned', async () => {
    const team = await createTeam();
    const guard = await addMember(team);
    await launchApp({
      member: guard,
      async prepareDevice(device) {
        await queueNotes(device, 1);
        await updateMember(team, guard, { facilityIds: [] });
      },
    });
    await screen.findByText('Ask your supervisor to add you');

    await pressButton('Pending sync, 1');

    expect(await screen.findByText('Note 1')).toBeOnTheScreen();
  });

  it('opens the export from the deletion screen', async () => {
    await launchApp({ facilityId: null });
    await pressButton('Account');
    await pressButton('Delete account');

    await pressButton('Export records first');

    expect(await screen.findByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });
});
