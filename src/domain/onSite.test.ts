import { buildEntry, buildExit } from '../../e2e/support/accessRecords';
import { isLongStay, listOnSite, listOnSiteNow } from './onSite';
import { compareNewestFirst } from './records';
import { DAY_MS, HOUR_MS } from './time';
import type { AccessRecord } from './types';

const NOW_MS = Date.parse('2027-01-20T22:00:00Z');

const getPastMs = (ageHours: number) => NOW_MS - ageHours * HOUR_MS;
const listNow = (...records: AccessRecord[]) =>
  listOnSiteNow(records.sort(compareNewestFirst), NOW_MS);

describe('vehicles', () => {
  it('lists entries newest first', () => {
    const earlier = buildEntry(getPastMs(2), { plate: 'AAA111' });
    const later = buildEntry(getPastMs(1), { plate: 'BBB222' });

    expect(listNow(earlier, later)).toEqual([later, earlier]);
  });

  it('matches an exit by plate, ignoring separators', () => {
    expect(
      listNow(
        buildEntry(getPastMs(2), { plate: 'ABC-123' }),
        buildExit(getPastMs(1), { plate: 'ABC123' }),
      ),
    ).toEqual([]);
  });

  it('keeps only the latest of two entries of one plate', () => {
    const later = buildEntry(getPastMs(1), { plate: 'ABC123' });

    expect(listNow(buildEntry(getPastMs(2), { plate: 'ABC123' }), later)).toEqual([later]);
  });

  it('lists a vehicle that returns after its exit', () => {
    const entry = buildEntry(getPastMs(1), { plate: 'ABC123' });

    expect(listNow(buildExit(getPastMs(2), { plate: 'ABC123' }), entry)).toEqual([entry]);
  });

  it('clears a vehicle whose exit names an entry that a later one replaced', () => {
    const replaced = buildEntry(getPastMs(3), { plate: 'ABC123' });
    const exit = buildExit(getPastMs(1), { plate: 'ABC123', entryId: replaced.id });

    expect(listNow(replaced, buildEntry(getPastMs(2), { plate: 'ABC123' }), exit)).toEqual([]);
  });

  it('follows entryId when the plate of the entry was corrected', () => {
    const corrected = buildEntry(getPastMs(3), { plate: 'ABC128' });
    const other = buildEntry(getPastMs(2), { plate: 'ABC123' });
    const exit = buildExit(getPastMs(1), { plate: 'ABC123', entryId: corrected.id });

    expect(listNow(corrected, other, exit)).toEqual([other]);
  });

  it('keeps a vehicle whose driver leaves on foot', () => {
    const entry = buildEntry(getPastMs(2), { plate: 'ABC123', name: 'Courier' });

    expect(listNow(entry, buildExit(getPastMs(1), { name: 'Courier' }))).toEqual([entry]);
  });
});

describe('people', () => {
  it.each([
    ['name, ignoring case and accents', { name: 'Müller' }, { name: 'muller' }],
    [
      'document, whatever the name',
      { name: 'Müller', docId: '12.345-6' },
      { name: 'M.', docId: '123456' },
    ],
    ['name when only the entry has a document', { docId: '123456' }, {}],
    ['name when only the exit has a document', {}, { docId: '123456' }],
  ])('matches an exit by %s', (_rule, entryFields, exitFields) => {
    expect(
      listNow(buildEntry(getPastMs(2), entryFields), buildExit(getPastMs(1), exitFields)),
    ).toEqual([]);
  });

  it('does not match an exit of the same name with another document', () => {
    const entry = buildEntry(getPastMs(2), { docId: '111' });

    expect(listNow(entry, buildExit(getPastMs(1), { docId: '222' }))).toEqual([entry]);
  });

  it('does not merge people whose document is "n/a"', () => {
    const courier = buildEntry(getPastMs(2), { name: 'Courier', docId: 'n/a' });
    const cleaner = buildEntry(getPastMs(1), { name: 'Cleaner', docId: 'N/A' });

    expect(listNow(courier, cleaner)).toHaveLength(2);
  });

  it('lists two people of one name', () => {
    expect(listNow(buildEntry(getPastMs(2)), buildEntry(getPastMs(1)))).toHaveLength(2);
  });

  it('clears the one of two namesakes that entryId names', () => {
    const earlier = buildEntry(getPastMs(3));
    const later = buildEntry(getPastMs(2));

    expect(listNow(earlier, later, buildExit(getPastMs(1), { entryId: earlier.id }))).toEqual([
      later,
    ]);
  });

  it('clears only the later of two namesakes for an exit without entryId', () => {
    const earlier = buildEntry(getPastMs(3));

    expect(listNow(earlier, buildEntry(getPastMs(2)), buildExit(getPastMs(1)))).toEqual([earlier]);
  });

  it('keeps a namesake when two guards log the same exit', () => {
    const departed = buildEntry(getPastMs(4));
    const namesake = buildEntry(getPastMs(3));
    const exits = [2, 1].map((ageHours) =>
      buildExit(getPastMs(ageHours), { entryId: departed.id }),
    );

    expect(listNow(departed, namesake, ...exits)).toEqual([namesake]);
  });

  it('lists a daily visitor once although no exit was logged', () => {
    const today = buildEntry(getPastMs(1));

    expect(listNow(buildEntry(getPastMs(49)), buildEntry(getPastMs(24)), today)).toEqual([today]);
  });

  it('keeps an overnight guest when a namesake arrives for another destination', () => {
    const guest = buildEntry(getPastMs(30), { destination: 'Tower A' });

    expect(listNow(guest, buildEntry(getPastMs(1), { destination: 'Tower B' }))).toHaveLength(2);
  });
});

describe('voided records', () => {
  it('ignores a voided entry', () => {
    expect(listNow(buildEntry(getPastMs(1), { isVoided: true }))).toEqual([]);
  });

  it('restores an entry whose exit was voided', () => {
    const entry = buildEntry(getPastMs(2));

    expect(listNow(entry, buildExit(getPastMs(1), { entryId: entry.id, isVoided: true }))).toEqual([
      entry,
    ]);
  });
});

describe('time', () => {
  it('drops an entry older than 30 days', () => {
    expect(listNow(buildEntry(NOW_MS - 30 * DAY_MS - 1))).toEqual([]);
  });

  it('counts an entry from a clock that runs fast', () => {
    expect(listNow(buildEntry(NOW_MS + HOUR_MS))).toHaveLength(1);
  });

  it('clears an entry whose linked exit is dated before it', () => {
    const entry = buildEntry(getPastMs(1));

    expect(listNow(entry, buildExit(getPastMs(2), { entryId: entry.id }))).toEqual([]);
  });

  it('ignores records after a past instant', () => {
    const entry = buildEntry(getPastMs(4));
    const laterRecords = [
      buildEntry(getPastMs(1), { name: 'Cleaner' }),
      buildExit(getPastMs(2), { entryId: entry.id }),
    ];

    expect(listOnSite([...laterRecords, entry], getPastMs(3))).toEqual([entry]);
  });

  it.each([
    [DAY_MS, false],
    [DAY_MS + 1, true],
  ])('reports a stay of %d ms as long: %s', (stayMs, expected) => {
    expect(isLongStay(buildEntry(NOW_MS - stayMs), NOW_MS)).toBe(expected);
  });
});

it.each([
  ["Jean-Pierre O'Neill", 'jean pierre oneill'],
  ['J.Smith', 'j. smith'],
  ['D´Ávila', "d'avila"],
])('ends the visit of %s with the exit of "%s"', (entryName, exitName) => {
  const entry = buildEntry(getPastMs(2), { name: entryName });

  expect(listNow(entry, buildExit(getPastMs(1), { name: exitName }))).toEqual([]);
});
