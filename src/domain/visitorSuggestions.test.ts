import { buildEntry, buildExit } from '../../e2e/support/accessRecords';
import {
  findExitedEntryId,
  findSimilarPlates,
  listLatestEntries,
  suggestEntries,
} from './visitorSuggestions';

describe('suggestEntries', () => {
  it.each([
    ['abc 1', { plate: 'ABC-123' }],
    ['123', { plate: 'ABC-123' }],
    ['muller', { name: 'Courier Müller' }],
    ['李', { name: '李' }],
    ['cour', { plate: 'ABC123', name: 'Courier' }],
  ])('finds "%s" in %j', (query, fields) => {
    const entry = buildEntry(0, fields);

    expect(suggestEntries([entry], query, 'vehicle')).toEqual([entry]);
  });

  it('matches no plate for a query of only separators', () => {
    expect(suggestEntries([buildEntry(0, { plate: 'ABC123' })], '-', 'vehicle')).toEqual([]);
  });

  it('ranks the start of a plate above a newer match in the middle', () => {
    const entries = [buildEntry(2, { plate: 'XKLM11' }), buildEntry(1, { plate: 'KLM222' })];

    expect(suggestEntries(entries, 'klm', 'vehicle')).toEqual([entries[1], entries[0]]);
  });

  it('ranks the selected subject first', () => {
    const entries = [buildEntry(2, { plate: 'COU123' }), buildEntry(1, { name: 'Courier' })];

    expect(suggestEntries(entries, 'cou', 'person')).toEqual([entries[1], entries[0]]);
  });

  it('returns the three newest matches', () => {
    const entries = [4, 3, 2, 1].map((timeMs) => buildEntry(timeMs, { plate: `KLM${timeMs}` }));

    expect(suggestEntries(entries, 'klm', 'vehicle')).toEqual(entries.slice(0, 3));
  });
});

describe('findSimilarPlates', () => {
  it.each([
    ['AB12CDE', 'ab 12 cdf', 1],
    ['AB12CDE', 'AB12CFF', 0],
    ['AB1', 'AB2', 0],
  ])('compares the plate %s with "%s" and finds %d', (plate, query, expectedCount) => {
    expect(findSimilarPlates([buildEntry(0, { plate })], query)).toHaveLength(expectedCount);
  });
});

describe('listLatestEntries', () => {
  it('keeps the latest entry of each visitor', () => {
    const latest = buildEntry(2, { plate: 'ABC-123' });
    const records = [buildExit(3, { plate: 'ABC123' }), latest, buildEntry(1, { plate: 'ABC123' })];

    expect(listLatestEntries(records)).toEqual([latest]);
  });

  it('skips a voided entry', () => {
    expect(listLatestEntries([buildEntry(1, { isVoided: true })])).toEqual([]);
  });
});

describe('findExitedEntryId', () => {
  const person = buildEntry(1, { name: 'Courier' });
  const vehicle = buildEntry(2, { plate: 'ABC-123' });

  it.each([
    ['a typed plate to its entry', { plate: 'ABC123' }, null, vehicle.id],
    ['a picked person to their entry', { name: 'Courier' }, person.id, person.id],
    ['a typed name to no entry', { name: 'Courier' }, null, null],
    ['a name changed after the pick to no entry', { name: 'Cleaner' }, person.id, null],
    ['a plate changed after the pick to no entry', { plate: 'XYZ789' }, vehicle.id, null],
  ])('links %s', (_case, fields, pickedEntryId, expectedId) => {
    expect(findExitedEntryId([vehicle, person], buildExit(3, fields), pickedEntryId)).toBe(
      expectedId,
    );
  });
});
