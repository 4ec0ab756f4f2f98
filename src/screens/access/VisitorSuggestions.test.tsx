import { screen } from '@testing-library/react-native';

import {
  createTeam,
  fillField,
  launchApp,
  pressButton,
  putRecord,
  saveAccessForm,
} from '../../../e2e/support/jest';

async function typeWithVehicleOnSite(buttonName: string, typedPlate: string) {
  const team = await createTeam();
  await putRecord(team.supervisor, 'access', { plate: 'KLM4821', name: 'Courier' });
  await launchApp({ team, isOnline: false });
  await pressButton(buttonName);
  await fillField('Plate', typedPlate);
}

it('says that the plate of an exit is not on site', async () => {
  await typeWithVehicleOnSite('New exit', 'XYZ789');

  expect(await screen.findByText(/^Not listed as on site/)).toBeOnTheScreen();
});

it('offers the vehicle on site for an exit with one wrong character', async () => {
  await typeWithVehicleOnSite('New exit', 'KLM4827');

  await pressButton(/^KLM4821/);

  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KLM4821');
});

it('turns the entry of a vehicle that is on site into its exit', async () => {
  await typeWithVehicleOnSite('New entry', 'KLM');
  await pressButton(/^KLM4821/);

  await pressButton('Make it an exit');
  await saveAccessForm();

  expect(await screen.findByText('0 people · 0 vehicles')).toBeOnTheScreen();
});

it('clears the filled driver when the plate becomes another vehicle’s', async () => {
  await typeWithVehicleOnSite('New entry', 'KLM');
  await pressButton(/^KLM4821/);

  await fillField('Plate', 'KLM4822');

  expect(screen.getByLabelText('Driver name (optional)')).toHaveDisplayValue('');
});
