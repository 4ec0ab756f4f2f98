import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from './steps';

/** Waits until the badge on Home reports an empty outbox. */
export async function waitForSyncedBadge(): Promise<void> {
  await screen.findByText('Synced');
}

/** Takes a photo for the open form and waits until it is attached. */
export async function attachPhoto(): Promise<void> {
  await pressButton(/^(Add|Replace) photo$/);
  await pressButton('Take photo');
  await pressButton('Use photo');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Use photo' })).toBeNull());
}

/** Saves the open access form and waits until it has closed. */
export async function saveAccessForm(): Promise<void> {
  await pressButton(/^Save (entry|exit)$/);
  await waitForHome();
}

export async function waitForHome(): Promise<void> {
  await screen.findByRole('button', { name: 'New exit' });
  await waitFor(() => expect(screen.queryByText('New access')).toBeNull());
}

/** Records a vehicle's entry from Home. */
export async function recordVehicleEntry(plate: string, { hasPhoto = false } = {}): Promise<void> {
  await pressButton('New entry');
  await fillField('Plate', plate);
  if (hasPhoto) await attachPhoto();
  await saveAccessForm();
}
