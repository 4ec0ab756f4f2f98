import { screen } from '@testing-library/react-native';

import {
  addFacility,
  addMember,
  createEmail,
  createTeam,
  dropRequest,
  launchApp,
  launchWithCheckpoints,
  pressButton,
  submitInvitation,
} from '../../../e2e/support/jest';

const TITLE = 'Set up this facility';

it('leads a new supervisor to the checkpoints', async () => {
  await launchApp();

  await pressButton(/Plan the round/);

  expect(await screen.findByRole('button', { name: 'Add checkpoints' })).toBeOnTheScreen();
});

it('omits the round once the facility has checkpoints', async () => {
  await launchWithCheckpoints();

  await screen.findByText(TITLE);

  expect(screen.queryByText('Plan the round')).toBeNull();
});

it('omits the invitation once one is sent', async () => {
  await launchApp();
  await pressButton(/Invite your guards/);
  await submitInvitation(createEmail());
  await screen.findByText(/^Invitation sent/);

  await pressButton('Back');

  await screen.findByText(TITLE);
  expect(screen.queryByText('Invite your guards')).toBeNull();
});

it('disappears on Hide', async () => {
  await launchApp();

  await pressButton('Hide');

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('is not shown to a guard', async () => {
  await launchApp({ member: await addMember(await createTeam()) });

  await screen.findByRole('button', { name: 'Clock in' });

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('is not shown before the facility’s checkpoints are downloaded', async () => {
  const { device, team } = await launchApp();
  device.network.addInterceptor(dropRequest, { match: /checkpoints/ });
  await addFacility(team, 'Depot');
  await pressButton(/^Facility/);

  await pressButton(/^Depot/);

  await screen.findByRole('button', { name: /^Facility.*Depot/ });
  expect(screen.queryByText(TITLE)).toBeNull();
});
