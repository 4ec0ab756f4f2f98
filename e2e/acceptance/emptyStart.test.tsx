import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../support/jest';

it('shows a new account an empty Records tab, with no sample data', async () => {
  await launchApp();

  fireEvent.press(await screen.findByRole('tab', { name: 'Records' }));

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^\d+ records?$/)).toBeNull();
});
