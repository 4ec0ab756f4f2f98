import { HOUR_MS } from './time';
import type { Shift } from './types';

/** Shifts that end within this period of each other belong to one change of shift. */
const SHIFT_CHANGE_PERIOD_MS = 2 * HOUR_MS;
/** Bounds the search, so that its cost does not grow with the history. */
const MAX_SEARCHED_SHIFT_COUNT = 100;
const MAX_HANDOVER_COUNT = 3;
/** Matches the first two paragraphs of a text, each up to about two lines on a phone. */
const PREVIEW_PATTERN = /^.{0,100}(\n.{0,40})?/u;
const LAST_WORD = /\s+\S*$/;

export interface Handover {
  shiftId: string;
  authorName: string;
  endMs: number;
  note: string;
}

/**
 * Lists the notes left for `openShift`, latest first: those of the last change of shift before it,
 * and those of colleagues who have clocked out since it began.
 */
export function listHandovers(shiftsNewestFirst: readonly Shift[], openShift: Shift): Handover[] {
  const closedShifts = shiftsNewestFirst
    .slice(0, MAX_SEARCHED_SHIFT_COUNT)
    .flatMap((shift) =>
      shift.endAt === null || shift.isVoided ? [] : [{ shift, endMs: Date.parse(shift.endAt) }],
    )
    .sort((first, second) => second.endMs - first.endMs);
  const startMs = Date.parse(openShift.startAt);
  const lastChangeMs = closedShifts.find(({ endMs }) => endMs <= startMs)?.endMs ?? startMs;

  return closedShifts
    .filter(({ endMs }) => endMs >= lastChangeMs - SHIFT_CHANGE_PERIOD_MS)
    .flatMap(({ shift: { id, authorName, handoverNote }, endMs }) =>
      handoverNote ? [{ shiftId: id, authorName, endMs, note: handoverNote }] : [],
    )
    .slice(0, MAX_HANDOVER_COUNT);
}

/** Returns the start of a long note, cut between words where it has any, with an ellipsis. */
export function getNotePreview(note: string): string {
  const preview = PREVIEW_PATTERN.exec(note)?.[0] ?? note;
  if (preview === note) {
    return note;
  }
  const isInsideWord = /\S/.test(note.charAt(preview.length));
  return `${isInsideWord ? preview.replace(LAST_WORD, '') : preview.trimEnd()} …`;
}
