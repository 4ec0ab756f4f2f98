import { getNotePreview, listHandovers } from './handover';
import type { Shift } from './types';

const openShift = { startAt: '2026-10-02T19:00:00Z', endAt: null } as Shift;

function buildShift(endAt: string, handoverNote: string | null, isVoided = false) {
  return { endAt, handoverNote, isVoided } as Shift;
}

const listNotes = (shifts: Shift[]) =>
  listHandovers([openShift, ...shifts], openShift).map(({ note }) => note);

test('lists the notes of all guards who left at the last change of shift', () => {
  const shifts = [
    buildShift('2026-10-02T18:50:00Z', 'Gate'),
    buildShift('2026-10-02T18:58:00Z', null),
    buildShift('2026-10-02T18:55:00Z', 'Lobby'),
  ];

  expect(listNotes(shifts)).toEqual(['Lobby', 'Gate']);
});

test('lists the note of a guard who left after the next one clocked in', () => {
  expect(listNotes([buildShift('2026-10-02T19:10:00Z', 'Gate')])).toEqual(['Gate']);
});

test('leaves out an older note when the previous shift left none', () => {
  const shifts = [
    buildShift('2026-10-02T19:00:00Z', null),
    buildShift('2026-10-02T07:00:00Z', 'Old'),
  ];

  expect(listNotes(shifts)).toEqual([]);
});

test('skips a voided shift', () => {
  const shifts = [
    buildShift('2026-10-02T18:00:00Z', 'Voided', true),
    buildShift('2026-10-02T07:00:00Z', 'Kept'),
  ];

  expect(listNotes(shifts)).toEqual(['Kept']);
});

test('cuts the preview of a long note between words', () => {
  expect(getNotePreview('Contractors '.repeat(20))).toBe(`${'Contractors '.repeat(8)}…`);
});
