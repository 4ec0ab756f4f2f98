import { getNoteTimeBounds, getValidNoteTimeMs } from './noteTime';
import { HOUR_MS, toIsoTime } from './time';
import type { Shift } from './types';

const shift = { startAt: toIsoTime(10 * HOUR_MS) } as Shift;
const NOW_MS = 12 * HOUR_MS;

it('keeps a time within the open shift', () => {
  expect(getValidNoteTimeMs(11 * HOUR_MS, shift, NOW_MS)).toBe(11 * HOUR_MS);
});

it.each([
  ['from before the shift', 9 * HOUR_MS, shift],
  ['in the future', 13 * HOUR_MS, shift],
  ['without a shift', 11 * HOUR_MS, undefined],
])('drops a time %s', (_name, chosenMs, openShift) => {
  expect(getValidNoteTimeMs(chosenMs, openShift, NOW_MS)).toBeNull();
});

it('allows the current time after the clock moved back past the start', () => {
  expect(getNoteTimeBounds(shift, HOUR_MS)).toEqual({ minMs: HOUR_MS, maxMs: HOUR_MS });
});
