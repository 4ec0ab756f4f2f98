import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../testing/renderWithProviders';
import { DateRangeField } from './DateRangeField';
import { DateTimeField } from './DateTimeField';
import { TimeField } from './TimeField';

const parseLocalMs = (dateTime: string) => new Date(dateTime).getTime();
const NOW_MS = parseLocalMs('2026-03-11T22:41');

function pressButtons(...names: (string | RegExp)[]) {
  names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
}

function openPicker(Field, props = {}) {
  const onChange = jest.fn();
  renderWithProviders(<Field label="When" maxMs={NOW_MS} onChange={onChange} {...props} />);
  pressButtons(/^When/);
  return onChange;
}

function typeTime(hourText: string, minuteText: string) {
  fireEvent.changeText(screen.getByLabelText('Hour'), hourText);
  fireEvent.changeText(screen.getByLabelText('Minute'), minuteText);
}

test('steps a time back with one tap', () => {
  const onChange = openPicker(TimeField, { valueMs: NOW_MS });

  pressButtons('−30 min', 'Done');

  expect(onChange).toHaveBeenCalledWith(parseLocalMs('2026-03-11T22:11'));
});

test('combines a tapped day with a typed time', () => {
  const onChange = openPicker(DateTimeField, { valueMs: NOW_MS });

  typeTime('02', '00');
  pressButtons('3', 'Done');

  expect(onChange).toHaveBeenCalledWith(parseLocalMs('2026-03-03T02:00'));
});

test('names the limit when the time is after maxMs', () => {
  const onChange = openPicker(DateTimeField, { valueMs: NOW_MS });

  typeTime('23', '00');
  pressButtons('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/11 Mar 2026, 22:41/);
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  [['2', '6'], '02', '06'],
  [['6', '2'], '02', '06'],
  [['4'], '04', '04'],
  [['4', '4'], '04', '04'],
  [['9', '11'], '09', '11'],
])('tapping days %j selects whole days from %s to %s', (days, firstDay, lastDay) => {
  const onChange = openPicker(DateRangeField, { range: { fromMs: NOW_MS, toMs: NOW_MS + 1 } });

  pressButtons(...days, 'Done');

  expect(onChange).toHaveBeenCalledWith({
    fromMs: parseLocalMs(`2026-03-${firstDay}T00:00`),
    toMs: parseLocalMs(`2026-03-${lastDay}T23:59:59.999`) + 1,
  });
});
