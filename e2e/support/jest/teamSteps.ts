import { fillField, pressButton } from './steps';

/** Fills the open invitation form and sends it. */
export async function submitInvitation(email: string, name = 'East gate') {
  await fillField('E-mail', email);
  await fillField('Name', name);
  await pressButton('Send invitation');
}
