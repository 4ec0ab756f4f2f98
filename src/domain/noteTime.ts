import type { Shift } from './types';

/** Returns the inclusive limits of a note's time: the open shift so far, or just `nowMs`. */
export function getNoteTimeBounds(openShift: Shift | undefined, nowMs: number) {
  // The phone's clock may have moved back past the start of the shift.
  const minMs = openShift ? Math.min(Date.parse(openShift.startAt), nowMs) : nowMs;
  return { minMs, maxMs: nowMs };
}

/** Returns `chosenMs`, or null when it is out of bounds, as in a draft from an earlier shift. */
export function getValidNoteTimeMs(
  chosenMs: number | null,
  openShift: Shift | undefined,
  nowMs: number,
): number | null {
  const { minMs, maxMs } = getNoteTimeBounds(openShift, nowMs);
  return chosenMs !== null && chosenMs >= minMs && chosenMs <= maxMs ? chosenMs : null;
}
