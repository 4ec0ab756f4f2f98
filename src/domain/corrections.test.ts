import { buildEntry, buildExit } from '../../e2e/support/accessRecords';
import {
  findChanges,
  findTimeErrors,
  getCorrectedAccessFields,
  getRecordTimes,
} from './corrections';
import { HOUR_MS, toIsoTime } from './time';
import type { Shift } from './types';

const NOW_MS = 20 * HOUR_MS;
const shift = { kind: 'shift', startAt: toIsoTime(8 * HOUR_MS), endAt: null } as Shift;

describe('findTimeErrors', () => {
  it.each([
    [7, { endAtMs: 'endBeforeStart' }],
    [8, {}],
    [21, { endAtMs: 'inFuture' }],
  ])('checks an end at hour %d of a shift from 8, at 20', (endHour, expected) => {
    const times = { eventAtMs: 8 * HOUR_MS, endAtMs: endHour * HOUR_MS };

    expect(findTimeErrors(shift, times, NOW_MS)).toEqual(expected);
  });

  it('accepts an unchanged time from a clock that runs ahead', () => {
    const entry = buildEntry(NOW_MS + HOUR_MS);

    expect(findTimeErrors(entry, getRecordTimes(entry), NOW_MS)).toEqual({});
  });
});

describe('findChanges', () => {
  it('returns only the fields that differ', () => {
    const entry = buildEntry(0, { name: 'Courier', destination: 'Lobby' });

    expect(
      findChanges(entry, { name: 'Courier', destination: null }, getRecordTimes(entry)),
    ).toEqual({ destination: null });
  });

  it('returns only the time that differs', () => {
    const times = { ...getRecordTimes(shift), endAtMs: NOW_MS };

    expect(findChanges(shift, {}, times)).toEqual({ endAt: toIsoTime(NOW_MS) });
  });
});

describe('getCorrectedAccessFields', () => {
  const exit = buildExit(0, { subject: 'vehicle', plate: 'ABC123', entryId: 'entry' });

  it.each([
    [{ destination: 'Lobby' }, 'entry'],
    [{ plate: 'KLM4821' }, null],
    [{ direction: 'in' as const }, null],
  ])('after %j an exit has the entryId %p', (changes, expected) => {
    expect(getCorrectedAccessFields(exit, { ...exit, ...changes }).entryId).toBe(expected);
  });
});
