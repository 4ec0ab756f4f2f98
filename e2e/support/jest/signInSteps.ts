import { screen } from '@testing-library/react-native';
import { getLatestCode } from '../api';
import { fillField, pressButton } from './steps';

/** Goes from Welcome to the code screen. */
export async function requestCode(email: string) {
  await pressButton('Sign in');
  await fillField('E-mail', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
}

export async function enterLatestCode(email: string) {
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await getLatestCode(email));
}
