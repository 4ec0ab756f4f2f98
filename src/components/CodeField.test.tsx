import { fireEvent, render, screen } from '@testing-library/react-native';
import { CodeField } from './CodeField';

function renderCodeField(value = '') {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  render(<CodeField label="Code" value={value} {...handlers} />);
  return handlers;
}

test.each(['123456', '123 456', ' 123-456\n', 'Valid for 10 minutes: 123456.'])(
  'completes with the code in the pasted text %j',
  (text) => {
    const { onComplete } = renderCodeField();

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onComplete).toHaveBeenCalledWith('123456');
  },
);

test('replaces typed digits with a pasted code', () => {
  const { onChangeText } = renderCodeField('99');

  fireEvent.changeText(screen.getByLabelText('Code'), '99123 456');

  expect(onChangeText).toHaveBeenCalledWith('123456');
});

test('does not complete again when a seventh digit is typed', () => {
  const { onComplete } = renderCodeField('123456');

  fireEvent.changeText(screen.getByLabelText('Code'), '1234567');

  expect(onComplete).not.toHaveBeenCalled();
});
