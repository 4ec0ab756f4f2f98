import { isRecordOfShift, summarizeShift, type ActivityRecord } from './shiftActivity';
import type { Checkpoint, Shift } from './types';

const shift = {
  id: 'shift',
  userId: 'guard',
  startAt: '2026-10-02T08:00:00.000Z',
  endAt: '2026-10-02T16:00:00.000Z',
} as Shift;
const gate = {
  id: 'gate',
  active: true,
  createdAt: '2026-09-01T08:00:00.000Z',
  retiredAt: null,
} as Checkpoint;

function buildEntry(fields = {}) {
  const defaults = { kind: 'access', direction: 'in', userId: 'guard', shiftId: 'shift' };
  return { ...defaults, occurredAt: '2026-10-02T09:00:00.000Z', ...fields } as ActivityRecord;
}

test.each([
  ['dated before it by a clock that moved back', { occurredAt: '2026-10-02T07:30:00.000Z' }],
  ['made off shift within its corrected times', { shiftId: null }],
])('a shift includes a record %s', (_name, fields) => {
  expect(isRecordOfShift(buildEntry(fields), shift)).toBe(true);
});

test.each([
  ['of a colleague', { userId: 'colleague', shiftId: null }],
  ['of another shift', { shiftId: 'other' }],
  ['made off shift after its end', { shiftId: null, occurredAt: '2026-10-02T16:01:00.000Z' }],
])('a shift excludes a record %s', (_name, fields) => {
  expect(isRecordOfShift(buildEntry(fields), shift)).toBe(false);
});

test('a voided record counts in no total', () => {
  expect(summarizeShift(shift, [buildEntry(), buildEntry({ isVoided: true })], []).entryCount).toBe(
    1,
  );
});

test('a shift with no scan missed every checkpoint', () => {
  expect(summarizeShift(shift, [], [gate]).missedCheckpoints).toEqual([gate]);
});

test.each([
  ['added after it', { createdAt: '2026-10-03T08:00:00.000Z' }],
  ['retired before it', { active: false, retiredAt: '2026-10-01T08:00:00.000Z' }],
])('a shift did not miss a checkpoint %s', (_name, fields) => {
  expect(summarizeShift(shift, [], [{ ...gate, ...fields }]).missedCheckpoints).toEqual([]);
});

test('retiring a checkpoint does not change an earlier shift', () => {
  const retired = { ...gate, active: false, retiredAt: '2026-10-03T08:00:00.000Z' };

  expect(summarizeShift(shift, [], [retired]).missedCheckpoints).toEqual([retired]);
});
