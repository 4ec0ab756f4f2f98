import { screen, waitFor } from '@testing-library/react-native';

import {
  addCheckpoints,
  addFacility,
  callApi,
  createTeam,
  dropRequest,
  dropResponse,
  fillField,
  launchApp,
  launchWithCheckpoints,
  openFromMore,
  pressButton,
  respondWith,
  type Schemas,
  type TestTeam,
} from '../../../e2e/support/jest';

async function launchCheckpoints(options: Parameters<typeof launchWithCheckpoints>[0] = {}) {
  const app = await launchWithCheckpoints(options);
  await openFromMore(/^Checkpoints/);
  return app;
}

async function typeNames(text: string) {
  await pressButton('Add checkpoints');
  await fillField('Checkpoint names', text);
}

async function getServerCheckpoints({ supervisor, facilityId }: TestTeam) {
  const requestLine = `GET /facilities/${facilityId}/checkpoints`;
  return (await callApi<{ checkpoints: Schemas['Checkpoint'][] }>(supervisor, requestLine))
    .checkpoints;
}

const getServerNames = async (team: TestTeam) =>
  (await getServerCheckpoints(team)).map(({ name }) => name);

it('names the facility for a supervisor of several', async () => {
  const team = await createTeam();
  await addFacility(team, 'Depot');
  await launchApp({ team });

  await openFromMore('Checkpoints');

  expect(
    await screen.findByRole('button', { name: 'Harbour View Towers, Switch' }),
  ).toBeOnTheScreen();
});

describe('adding', () => {
  it('adds the new names of a pasted list, in order', async () => {
    const { team } = await launchCheckpoints();
    await typeNames('1. <b>Dock</b> & yard\r\n2. lobby\r\n\r\n3. Garage\r\n4. garage');

    await pressButton('Add 2 checkpoints');

    expect(await screen.findByRole('button', { name: /<b>Dock<\/b> & yard/ })).toBeOnTheScreen();
    expect(await getServerNames(team)).toEqual([
      'Lobby',
      'Roof door',
      '<b>Dock</b> & yard',
      'Garage',
    ]);
  });

  it('shows a pasted heading as skipped', async () => {
    await launchCheckpoints();

    await typeNames('Tower A:\nGarage');

    expect(await screen.findByText('Looks like a heading')).toBeOnTheScreen();
  });

  it('says why a name will be skipped', async () => {
    await launchCheckpoints();

    await typeNames('lobby');

    expect(await screen.findByText('Already a checkpoint')).toBeOnTheScreen();
  });

  it.each([
    ['Enter a name', '  \n'],
    ['Use at most 200 characters', `Garage\n${'x'.repeat(201)}`],
    ['Add at most 200 checkpoints at a time', 'Door\n'.repeat(201)],
  ])('refuses with “%s”', async (expectedError, text) => {
    await launchCheckpoints();
    await typeNames(text);

    await pressButton('Add checkpoint');

    expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  it('keeps the text when there is no connection', async () => {
    await launchCheckpoints({ isOnline: false });
    await typeNames('Garage');

    await pressButton('Add checkpoint');

    expect(await screen.findByRole('alert', { name: 'No connection' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Checkpoint names')).toHaveDisplayValue('Garage');
  });

  it('adds nothing twice when a lost response is retried', async () => {
    const { device, team } = await launchCheckpoints({
      // A sync would download Garage before the retry, and the form would then have nothing to send.
      prepareDevice: ({ network }) => network.addInterceptor(dropRequest, { match: /^GET \/me$/ }),
    });
    device.network.addInterceptor(dropResponse, { match: /checkpoints\/batch/, maxCount: 1 });
    await typeNames('Garage');
    await pressButton('Add checkpoint');
    await screen.findByRole('alert', { name: 'No connection' });

    await pressButton('Add checkpoint');

    await screen.findByText('Checkpoint added');
    expect(await getServerNames(team)).toEqual(['Lobby', 'Roof door', 'Garage']);
  });
});

describe('reordering', () => {
  it('moves a checkpoint to any position with two taps', async () => {
    const team = await createTeam();
    await addCheckpoints(team, ['Lobby', 'Garage', 'Yard', 'Roof door']);
    await launchApp({ team });
    await openFromMore(/^Checkpoints/);
    await pressButton('Reorder');

    await pressButton(/Roof door/);
    await pressButton(/Garage/);
    await pressButton('Save order');

    await screen.findByText('Order saved');
    expect(await getServerNames(team)).toEqual(['Lobby', 'Roof door', 'Garage', 'Yard']);
  });

  it('asks before discarding a changed order', async () => {
    await launchCheckpoints();
    await pressButton('Reorder');
    await pressButton(/Lobby/);
    await pressButton('Move down');

    await pressButton('Close');

    expect(await screen.findByText('Discard the new order?')).toBeOnTheScreen();
  });
});

describe('one checkpoint', () => {
  it('keeps the draft of a new name when the sheet is closed', async () => {
    await launchCheckpoints();
    await pressButton(/Lobby/);
    await pressButton('Rename');
    await fillField('Name', 'Front desk');

    await pressButton('Close');
    await pressButton('Rename');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Front desk');
  });

  async function renameLobby(name: string) {
    await pressButton(/Lobby/);
    await pressButton('Rename');
    await fillField('Name', name);
    await pressButton('Save');
  }

  it('is renamed', async () => {
    await launchCheckpoints();

    await renameLobby(' Main lobby ');

    expect(await screen.findByRole('img', { name: 'QR code of Main lobby' })).toBeOnTheScreen();
  });

  it('cannot take the name of another', async () => {
    await launchCheckpoints();

    await renameLobby('roof DOOR');

    expect(await screen.findByText('Another checkpoint has this name')).toBeOnTheScreen();
  });

  it('gets a new code after a confirmation', async () => {
    const { team, lobby } = await launchCheckpoints();
    await pressButton(/Lobby/);
    await pressButton('Replace code');

    await pressButton('Replace');

    await screen.findByText(/^Code replaced/);
    expect((await getServerCheckpoints(team))[0]?.code).not.toBe(lobby.code);
  });

  it('moves to the retired section', async () => {
    await launchCheckpoints();
    await pressButton(/Lobby/);
    await pressButton('Retire checkpoint');

    await pressButton('Retire');

    await screen.findByText('Checkpoint retired');
    await pressButton('Back');
    expect(await screen.findByRole('heading', { name: 'Retired' })).toBeOnTheScreen();
  });

  it('is restored', async () => {
    const team = await createTeam();
    const [lobby] = await addCheckpoints(team, ['Lobby']);
    await callApi(team.supervisor, `PATCH /checkpoints/${lobby!.id}`, { active: false });
    await launchApp({ team });
    await openFromMore(/^Checkpoints/);
    await pressButton(/Lobby/);

    await pressButton('Restore checkpoint');

    expect(await screen.findByRole('img', { name: 'QR code of Lobby' })).toBeOnTheScreen();
  });

  it('has its label shared alone, offline too', async () => {
    const { device } = await launchCheckpoints({ isOnline: false });
    await pressButton(/Lobby/);

    await pressButton('Share label');

    await waitFor(() => expect(device.shareSheet.getSharedItems()[0]?.text).toContain('Lobby'));
    expect(device.shareSheet.getSharedItems()[0]?.text).not.toContain('Roof door');
  });
});

it('shares the labels of all checkpoints', async () => {
  const { device } = await launchCheckpoints();

  await pressButton('Share all 2 labels');

  await waitFor(() =>
    expect(device.shareSheet.getSharedItems()[0]?.text).toMatch(/Lobby[^]*Roof door/),
  );
});

it('offers Sign in again when the token has expired', async () => {
  const { device } = await launchCheckpoints();
  device.network.addInterceptor(respondWith(401, { code: 'unauthorized', message: '' }));
  await typeNames('Garage');

  await pressButton('Add checkpoint');

  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});
