import { isRecordOfShift, summarizeShift, type ActivityRecord } from './shiftActivity';
import type { Checkpoint, Shift } from './types';

const shift = {
  id: 'shift',
  userId: 'guard',
  startAt: '2026-10-02T08:00:00.000Z',
  endAt: '2026-10-02T16:00:00.000Z',
} as Shift;
const gate = { id: 'gate', active: true } as Checkpoint;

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
  expect(summarizeShift([buildEntry(), buildEntry({ isVoided: true })], []).entryCount).toBe(1);
});

test('a shift with no scan missed every active checkpoint', () => {
  const retired = { id: 'retired', active: false } as Checkpoint;

  expect(summarizeShift([], [gate, retired]).missedCheckpoints).toEqual([gate]);
});
