import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from './Button';
import { Screen } from './Screen';
import { findEscapeHandlerView } from './testing/findEscapeHandlerView';
import { renderWithProviders } from './testing/renderWithProviders';
import { useToast } from './ToastProvider';

function ToastThenForm({ tone }) {
  const { showToast } = useToast();
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      <Button label="Show toast" onPress={() => showToast({ message: 'Result', tone })} />
      <Button label="Open form" onPress={() => setIsFormOpen(true)} />
      {isFormOpen && <Screen title="Form" backdrop="surface" onClose={jest.fn()} />}
    </>
  );
}

function openFormAfterToast(tone: string) {
  renderWithProviders(<ToastThenForm tone={tone} />);
  fireEvent.press(screen.getByRole('button', { name: 'Show toast' }));
  fireEvent.press(screen.getByRole('button', { name: 'Open form' }));
}

test('hides a success toast when a form opens', () => {
  openFormAfterToast('success');

  expect(screen.queryByText('Result')).not.toBeOnTheScreen();
});

test('keeps an error toast when a form opens', () => {
  openFormAfterToast('danger');

  expect(screen.getByText('Result')).toBeOnTheScreen();
});

test("goes back on VoiceOver's escape gesture", () => {
  const onBack = jest.fn();
  renderWithProviders(<Screen title="Details" onBack={onBack} />);

  fireEvent(screen.getByText('Details'), 'accessibilityEscape');

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('keeps the view that handles the escape gesture from being flattened', () => {
  renderWithProviders(<Screen title="Details" onBack={jest.fn()} />);

  expect(findEscapeHandlerView()).toHaveProp('collapsable', false);
});
