import { fireEvent, screen } from '@testing-library/react-native';
import type { Device } from '../../../src/device';
import { toIsoTime } from '../../../src/domain/time';
import { restoreSession } from '../../../src/store/authentication';
import { updateConnection } from '../../../src/store/slices/connection';
import { createRecord } from '../../../src/store/thunks/records';
import { getLatestCode } from '../api';
import { getServerAddresses } from '../serverLauncher';
import { buildEnvironment } from '../signIn';

/** Presses the last enabled button with `name`, which is the dialog's when one is open. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1)!);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the More tab, then presses each of `rowNames` in turn. */
export async function openFromMore(...rowNames: (string | RegExp)[]) {
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  for (const name of rowNames) await pressButton(name);
}

/** Goes from Welcome to the code screen. */
export async function requestCode(email: string) {
  await pressButton('Sign in');
  await fillField('E-mail', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
}

export async function enterLatestCode(email: string) {
  const codeField = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeField, await getLatestCode(email));
}

/** Saves `count` log notes in the signed-in user's outbox. Call it before the app starts. */
export async function queueNotes(device: Device, count: number) {
  const { apiUrl } = await getServerAddresses();
  const session = await restoreSession(buildEnvironment(device, apiUrl));
  if (!session) throw new Error('queueNotes requires a signed-in user on the device');
  session.store.dispatch(updateConnection({ isOnline: false }));
  for (let index = 1; index <= count; index++) {
    const occurredAt = toIsoTime(device.clock.getTimeMs());
    await session.store.dispatch(createRecord('log-note', { text: `Note ${index}`, occurredAt }));
  }
  await session.closeSession();
}
