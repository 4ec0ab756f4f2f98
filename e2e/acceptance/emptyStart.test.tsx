import { screen } from '@testing-library/react-native';

import { launchApp, openTab } from '../support/jest';

it('shows a new account an empty Records tab, with no sample data', async () => {
  await launchApp();

  await openTab('Records');

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^\d+ records?$/)).toBeNull();
});
