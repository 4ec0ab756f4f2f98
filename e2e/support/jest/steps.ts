import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Presses the last enabled button with `name`, which is the dialog's when one is open. */
export async function pressButton(name: Name): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1)!);
}

/** Presses the row or the calendar day that shows `text`. */
export async function pressText(text: Name): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseOption(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function openTab(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Opens the More tab, then presses each of `rowNames` in turn. */
export async function openFromMore(...rowNames: Name[]): Promise<void> {
  await openTab('More');
  for (const name of rowNames) await pressButton(name);
}

/** Types a time into the open picker and confirms it. */
export async function enterTime(hour: string, minute: string): Promise<void> {
  await fillField('Hour', hour);
  await fillField('Minute', minute);
  await pressButton('Done');
}
