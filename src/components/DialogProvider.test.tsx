import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from './Button';
import { useConfirm } from './DialogProvider';
import { renderWithProviders } from './testing/renderWithProviders';

const OPTIONS = { title: 'Discard it?', message: 'It is not synced.', confirmLabel: 'Discard' };

function Opener({ onResult }) {
  const confirmAction = useConfirm();
  return <Button label="Open" onPress={() => void confirmAction(OPTIONS).then(onResult)} />;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openDialog() {
  const onResult = jest.fn();
  renderWithProviders(<Opener onResult={onResult} />);
  pressButton('Open');
  return onResult;
}

test.each([
  ['Discard', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const onResult = openDialog();

  pressButton(label);

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expected));
});

test("resolves to false on Android's back button", async () => {
  const onResult = openDialog();

  fireEvent(screen.getByText(OPTIONS.title), 'requestClose');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
});

test('confirms only once after a double tap on the opener', async () => {
  const onResult = openDialog();
  pressButton('Open');

  pressButton('Discard');

  await waitFor(() => expect(onResult.mock.calls).toEqual([[false], [true]]));
});
