import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button } from './Button';
import { renderWithProviders } from './testing/renderWithProviders';
import { useToast } from './ToastProvider';

function SaveButton({ onRender }) {
  const { showToast } = useToast();
  onRender();
  return <Button label="Save" onPress={() => showToast({ message: 'Entry saved' })} />;
}

function showSavedToast() {
  const onRender = jest.fn();
  renderWithProviders(<SaveButton onRender={onRender} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onRender;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a toast without re-rendering its caller', () => {
  const onRender = showSavedToast();

  expect(screen.getByRole('alert')).toHaveTextContent('Entry saved');
  expect(onRender).toHaveBeenCalledTimes(1);
});

test('announces a toast to the screen reader', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();

  showSavedToast();

  expect(announce).toHaveBeenCalledWith('Entry saved', { queue: true });
});

test('removes a toast after its timeout', () => {
  showSavedToast();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByRole('alert')).toBeNull();
});
