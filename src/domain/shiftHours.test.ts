import {
  getShiftDurationMs,
  groupShiftsByPeriod,
  listOverlappingShifts,
  sumShifts,
} from './shiftHours';
import { HOUR_MS, MINUTE_MS } from './time';
import type { Shift } from './types';

function buildShift(start: string, end: string | null, isVoided = false) {
  const endAt = end && new Date(end).toISOString();
  return { startAt: new Date(start).toISOString(), endAt, isVoided } as Shift;
}

test.each([
  ['ends', '2026-10-24T19:00', '2026-10-25T07:00', 13],
  ['begins', '2026-03-28T19:00', '2026-03-29T07:00', 11],
])('a shift counts elapsed time when summer time %s', (_name, start, end, expectedHours) => {
  expect(getShiftDurationMs(buildShift(start, end))).toBe(expectedHours * HOUR_MS);
});

test('a duration agrees with the displayed minutes', () => {
  const shift = buildShift('2026-10-01T09:00:50', '2026-10-01T09:30:10');

  expect(getShiftDurationMs(shift)).toBe(30 * MINUTE_MS);
});

test('an open shift has no negative duration after the clock moves back', () => {
  const shift = buildShift('2026-10-01T09:00', null);

  expect(getShiftDurationMs(shift, Date.parse('2026-10-01T08:10'))).toBe(0);
});

test('a total leaves out voided and open shifts', () => {
  const total = sumShifts([
    buildShift('2026-10-03T09:00', null),
    buildShift('2026-10-02T09:00', '2026-10-02T17:00', true),
    buildShift('2026-10-01T09:00', '2026-10-01T12:00'),
  ]);

  expect(total).toEqual({ shiftCount: 1, durationMs: 3 * HOUR_MS });
});

test('a shift belongs to the local month in which it started', () => {
  const shifts = [
    buildShift('2026-10-01T00:30', '2026-10-01T02:30'),
    buildShift('2026-09-30T23:00', '2026-10-01T00:00'),
  ];

  expect(groupShiftsByPeriod(shifts, 'month', 1)).toMatchObject([
    { key: Date.parse('2026-10-01T00:00'), durationMs: 2 * HOUR_MS },
    { key: Date.parse('2026-09-01T00:00'), durationMs: HOUR_MS },
  ]);
});

test.each([
  [0, '2026-10-04T00:00'],
  [1, '2026-09-28T00:00'],
] as const)('with weekStartsOn %d, a Sunday shift is in the week of %s', (weekStartsOn, start) => {
  const shifts = [buildShift('2026-10-04T09:00', '2026-10-04T17:00')];

  expect(groupShiftsByPeriod(shifts, 'week', weekStartsOn)[0].key).toBe(Date.parse(start));
});

test('lists a long shift and each shift inside it as overlapping', () => {
  const shifts = [
    buildShift('2026-10-01T07:00', '2026-10-01T19:00'),
    buildShift('2026-10-01T08:00', '2026-10-01T09:00'),
    buildShift('2026-10-01T12:00', '2026-10-01T13:00'),
  ];
  const laterShift = buildShift('2026-10-02T07:00', '2026-10-02T19:00');

  expect(listOverlappingShifts([laterShift, ...shifts])).toEqual(shifts);
});

test.each([
  ['starts in the minute of its end', buildShift('2026-10-01T15:00:10', '2026-10-01T19:00')],
  ['is voided', buildShift('2026-10-01T08:00', '2026-10-01T09:00', true)],
])('a shift does not overlap another that %s', (_name, otherShift) => {
  const shift = buildShift('2026-10-01T07:00', '2026-10-01T15:00:40');

  expect(listOverlappingShifts([shift, otherShift])).toEqual([]);
});
