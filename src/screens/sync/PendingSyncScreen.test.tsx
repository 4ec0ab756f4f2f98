import { screen } from '@testing-library/react-native';

import type { Interceptor } from '../../../dev/fakes/interceptors';
import {
  addMember,
  createHold,
  createTeam,
  fillDisk,
  getServerRecords,
  launchApp,
  pressButton,
  queueNotes,
  recordVehicleEntry,
  respondWith,
  updateMember,
} from '../../../e2e/support/jest';

const RECORD_UPLOAD = /^(PUT|POST) \/records/;
const PHOTO_UPLOAD = /^POST \/media/;

const refuseWith = (status: number, code: string) => respondWith(status, { code, message: code });

/** Saves one entry while `interceptor` answers the requests that match, and opens Pending sync. */
async function openPendingEntry(interceptor: Interceptor, match = RECORD_UPLOAD) {
  const team = await createTeam();
  const { device } = await launchApp({ team });
  const removeInterceptor = device.network.addInterceptor(interceptor, { match });
  await recordVehicleEntry('KLM4821', { hasPhoto: match === PHOTO_UPLOAD });
  await pressButton('1 pending');
  return { device, team, removeInterceptor };
}

it.each([
  ['No connection', respondWith(500)],
  ['Server rejected: Account deactivated', refuseWith(403, 'account_deactivated')],
  ['Subscription inactive', refuseWith(403, 'subscription_inactive')],
  ['Sign in again', refuseWith(401, 'unauthorized')],
])('shows the reason "%s"', async (reason, interceptor) => {
  await openPendingEntry(interceptor);

  expect(await screen.findByRole('group', { name: reason })).toHaveTextContent(/KLM4821/);
});

it('shows the reason "Photo uploading"', async () => {
  await openPendingEntry(createHold('request').interceptor, PHOTO_UPLOAD);

  expect(await screen.findByText('Photo uploading')).toBeOnTheScreen();
});

it('names a full disk as the reason when an acknowledgement cannot be stored', async () => {
  // The request is held, so that the feed cannot store the record before the disk is full.
  const hold = createHold('request');
  const { device } = await openPendingEntry(hold.interceptor);
  await hold.reached;

  fillDisk(device);
  hold.release();

  expect(await screen.findByText('Phone storage is full')).toBeOnTheScreen();
});

it('shows the time of the next attempt after a failure', async () => {
  await openPendingEntry(respondWith(500));

  expect(await screen.findByText(/^Next attempt at \d\d:\d\d$/)).toBeOnTheScreen();
});

it('offers no Discard for an item that is only waiting', async () => {
  await openPendingEntry(respondWith(500));

  await screen.findByText('No connection');
  expect(screen.queryByRole('button', { name: /Discard/ })).toBeNull();
});

it.each(['Retry', 'Retry: KLM4821'])('sends a rejected item again on "%s"', async (label) => {
  const { team, removeInterceptor } = await openPendingEntry(refuseWith(403, 'forbidden'));
  await screen.findByText('Needs attention');
  removeInterceptor();

  await pressButton(new RegExp(`^${label}$`));

  await screen.findByText('Everything is synced');
  expect(await getServerRecords(team)).toHaveLength(1);
});

it('discards a rejected item after a confirmation', async () => {
  await openPendingEntry(refuseWith(403, 'forbidden'));
  await pressButton('Discard: KLM4821');

  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('sends a record without its refused photo', async () => {
  const { team } = await openPendingEntry(refuseWith(422, 'invalid_photo'), PHOTO_UPLOAD);

  await pressButton('Send without photo: KLM4821');

  await screen.findByText('Everything is synced');
  expect(await getServerRecords(team)).toMatchObject([{ plate: 'KLM4821', photoKey: null }]);
});

it('opens Sign in with the user’s address after the token has expired', async () => {
  const { team } = await openPendingEntry(refuseWith(401, 'unauthorized'));

  await pressButton('Sign in again');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(team.supervisor.email);
});

it('draws only the first rows of 1,000 items', async () => {
  await launchApp({ isOnline: false, prepareDevice: (device) => queueNotes(device, 1_000) });

  await pressButton('1,000 pending');

  await screen.findByText('1,000 items are saved on this phone');
  expect(screen.getAllByText('No connection').length).toBeLessThan(200);
});

it('lists the items of a guard who no longer has a facility', async () => {
  const team = await createTeam();
  const member = await addMember(team, 'guard');
  const { device } = await launchApp({ member, isOnline: false });
  await recordVehicleEntry('KLM4821');
  await updateMember(team, member, { facilityIds: [] });
  device.network.setOnline(true);
  await screen.findByText('Ask your supervisor to add you');

  await pressButton(/^Pending sync/);

  expect(await screen.findByRole('group', { name: 'KLM4821' })).toHaveTextContent(
    /Server rejected/,
  );
});
