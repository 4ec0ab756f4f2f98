import { fireEvent, render, screen } from '@testing-library/react-native';
import { CodeField } from './CodeField';

function renderCodeField(value = '') {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  render(<CodeField label="Code" value={value} {...handlers} />);
  return handlers;
}

test.each([
  '123456',
  '123 456',
  ' 123-456\n',
  'Valid for 10 minutes: 123456.',
  '19:05 Your code: 123456. It expires in 10 minutes.',
])('completes with the code in the pasted text %j', (text) => {
  const { onComplete } = renderCodeField();

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onComplete).toHaveBeenCalledWith('123456');
});

test.each(['123456', '123 456', '123456\nIt expires in 10 minutes.'])(
  'replaces typed digits with the code in the pasted text %j',
  (text) => {
    const { onChangeText } = renderCodeField('99');

    fireEvent.changeText(screen.getByLabelText('Code'), `99${text}`);

    expect(onChangeText).toHaveBeenCalledWith('123456');
  },
);

test('takes an autofilled code that starts with the typed digits', () => {
  const { onComplete } = renderCodeField('12');

  fireEvent.changeText(screen.getByLabelText('Code'), '123456');

  expect(onComplete).toHaveBeenCalledWith('123456');
});

test('does not complete again when a seventh digit is typed', () => {
  const { onComplete } = renderCodeField('123456');

  fireEvent.changeText(screen.getByLabelText('Code'), '1234567');

  expect(onComplete).not.toHaveBeenCalled();
});
