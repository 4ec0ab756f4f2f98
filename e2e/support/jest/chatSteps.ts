import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTab } from './steps';

export const findComposer = () => screen.findByLabelText('Message the team');

export async function openChat(): Promise<void> {
  await openTab(/^Chat/);
}

/** Types `text` and presses Send. */
export async function submitMessage(text: string): Promise<void> {
  fireEvent.changeText(await findComposer(), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

/** Submits `text` and waits until it is saved, which empties the composer. */
export async function sendMessage(text: string): Promise<void> {
  await submitMessage(text);
  await waitFor(async () => expect(await findComposer()).toHaveDisplayValue(''));
}
