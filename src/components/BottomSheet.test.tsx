import { act, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { BottomSheet } from './BottomSheet';
import { renderWithProviders } from './testing/renderWithProviders';
import { TextField } from './TextField';

afterEach(() => jest.useRealTimers());

test('focuses an autoFocus field only after the sheet has opened', () => {
  jest.useFakeTimers();
  const inputRef = createRef();
  renderWithProviders(
    <BottomSheet title="Rename" onClose={jest.fn()}>
      <TextField ref={inputRef} label="Name" autoFocus />
    </BottomSheet>,
  );
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);

  act(() => jest.runOnlyPendingTimers());

  expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
});
