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

function openRangePicker(props = {}) {
  return openPicker(DateRangeField, { range: { fromMs: NOW_MS, toMs: NOW_MS + 1 }, ...props });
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
  pressButtons('Tuesday 3 March', 'Done');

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
  const onChange = openRangePicker();

  pressButtons(...days.map((day) => new RegExp(`day ${day} March`)), 'Done');

  expect(onChange).toHaveBeenCalledWith({
    fromMs: parseLocalMs(`2026-03-${firstDay}T00:00`),
    toMs: parseLocalMs(`2026-03-${lastDay}T23:59:59.999`) + 1,
  });
});

test('selects a range that spans two months', () => {
  const onChange = openRangePicker();

  pressButtons('Monday 2 March', 'Previous month', 'Friday 27 February', 'Done');

  expect(onChange).toHaveBeenCalledWith({
    fromMs: parseLocalMs('2026-02-27T00:00'),
    toMs: parseLocalMs('2026-03-03T00:00'),
  });
});

test('tells screen readers which days are selected', () => {
  openRangePicker();

  pressButtons('Monday 2 March', 'Wednesday 4 March');

  const selectedDays = screen.getAllByRole('button', { name: /selected$/ });
  expect(selectedDays.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Monday 2 March, selected',
    'Tuesday 3 March, selected',
    'Wednesday 4 March, selected',
  ]);
});

test('enables only the days from minMs to maxMs', () => {
  openRangePicker({ minMs: parseLocalMs('2026-03-10T19:00') });

  const enabledDays = screen.getAllByRole('button', { name: /day \d+ March/, disabled: false });

  expect(enabledDays.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Tuesday 10 March',
    'Wednesday 11 March, selected',
  ]);
});

test('offers no month after that of maxMs', () => {
  openRangePicker();

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('stops a step of one year at the month of minMs', () => {
  openRangePicker({ minMs: parseLocalMs('2025-11-20T08:00') });

  pressButtons('Previous year');

  expect(screen.getByRole('heading', { name: 'November 2025' })).toBeOnTheScreen();
});
