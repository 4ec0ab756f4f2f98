import { startOfMinute, startOfMonth, startOfWeek } from 'date-fns';

import { HOUR_MS, MINUTE_MS } from './time';
import type { Shift } from './types';

/** An open shift longer than this suggests a forgotten clock-out. */
export const MAX_PLAUSIBLE_SHIFT_MS = 16 * HOUR_MS;
const USUAL_SHIFT_MS = 8 * HOUR_MS;

export type TotalsPeriod = 'week' | 'month';

export interface ShiftTotal {
  shiftCount: number;
  durationMs: number;
}

export interface ShiftGroup<Key> extends ShiftTotal {
  key: Key;
  /** Includes the shifts that the total leaves out. */
  shifts: Shift[];
}

/** Returns the end of `shift`; for an open one `nowMs`, but never a time before its start. */
export function getShiftEndMs(shift: Shift, nowMs: number): number {
  return Math.max(
    shift.endAt === null ? nowMs : Date.parse(shift.endAt),
    Date.parse(shift.startAt),
  );
}

/**
 * Returns the elapsed time of `shift`, up to `nowMs` while it is open. Seconds are dropped from both
 * ends, so that the result agrees with the displayed times and rows add up to their total.
 */
export function getShiftDurationMs(shift: Shift, nowMs = 0): number {
  const startMinute = Math.floor(Date.parse(shift.startAt) / MINUTE_MS);
  const endMinute = Math.floor(getShiftEndMs(shift, nowMs) / MINUTE_MS);
  return (endMinute - startMinute) * MINUTE_MS;
}

/** Tells whether `shift` counts in totals: it is closed and not voided. */
export function isCountedShift(shift: Shift): boolean {
  return shift.endAt !== null && !shift.isVoided;
}

export function sumShifts(shifts: readonly Shift[]): ShiftTotal {
  const countedShifts = shifts.filter(isCountedShift);
  return {
    shiftCount: countedShifts.length,
    durationMs: countedShifts.reduce((sumMs, shift) => sumMs + getShiftDurationMs(shift), 0),
  };
}

/**
 * Returns the counted shifts that share a minute with another, oldest first. A correction or a
 * second offline phone can cause that, and each total then holds those minutes twice.
 */
export function listOverlappingShifts(shifts: readonly Shift[]): Shift[] {
  const spans = shifts
    .filter((shift) => isCountedShift(shift) && getShiftDurationMs(shift) > 0)
    .map((shift) => {
      const startMs = startOfMinute(shift.startAt).getTime();
      return { shift, startMs, endMs: startMs + getShiftDurationMs(shift) };
    })
    .sort((first, second) => first.startMs - second.startMs);
  const overlappingShifts: Shift[] = [];
  let latestEndMs = -Infinity;
  for (const [index, { shift, startMs, endMs }] of spans.entries()) {
    if (startMs < latestEndMs || endMs > (spans[index + 1]?.startMs ?? Infinity)) {
      overlappingShifts.push(shift);
    }
    latestEndMs = Math.max(latestEndMs, endMs);
  }
  return overlappingShifts;
}

/** Tells whether `shift` has been open for so long that its clock-out was probably forgotten. */
export function isForgottenShift(shift: Shift, nowMs: number): boolean {
  return shift.endAt === null && getShiftDurationMs(shift, nowMs) > MAX_PLAUSIBLE_SHIFT_MS;
}

/** Returns the end to propose for an open `shift`: `nowMs`, or a usual length if it was forgotten. */
export function suggestShiftEndMs(shift: Shift, nowMs: number): number {
  return isForgottenShift(shift, nowMs) ? Date.parse(shift.startAt) + USUAL_SHIFT_MS : nowMs;
}

/** Groups `shifts` by `getKey`. Groups and their shifts keep the order of `shifts`. */
export function groupShifts<Key>(
  shifts: readonly Shift[],
  getKey: (shift: Shift) => Key,
): ShiftGroup<Key>[] {
  const shiftsByKey = new Map<Key, Shift[]>();
  for (const shift of shifts) {
    const key = getKey(shift);
    const group = shiftsByKey.get(key) ?? [];
    group.push(shift);
    shiftsByKey.set(key, group);
  }
  return [...shiftsByKey].map(([key, group]) => ({ key, shifts: group, ...sumShifts(group) }));
}

/** Returns the start of the local week or month that holds `timeMs`. */
export function getPeriodStartMs(
  timeMs: number,
  period: TotalsPeriod,
  weekStartsOn: 0 | 1,
): number {
  return (
    period === 'week' ? startOfWeek(timeMs, { weekStartsOn }) : startOfMonth(timeMs)
  ).getTime();
}

/** Groups `shifts` by the local week or month in which each started. A key is that period's start. */
export function groupShiftsByPeriod(
  shifts: readonly Shift[],
  period: TotalsPeriod,
  weekStartsOn: 0 | 1,
): ShiftGroup<number>[] {
  return groupShifts(shifts, ({ startAt }) =>
    getPeriodStartMs(Date.parse(startAt), period, weekStartsOn),
  );
}
