import { foldIdentifier, foldName } from './text';
import type { AccessRecord } from './types';
import { canBeSameVisitor, getVisitorKeys, type VisitorFields } from './visitorKeys';

const MAX_SUGGESTION_COUNT = 3;
/** Shorter plates differ by one character too often for that to suggest a typing error. */
const MIN_SIMILAR_PLATE_LENGTH = 4;

/** Returns a function that ranks a record for `query`: 0 is the best match, and null is none. */
function createMatcher(query: string) {
  const plateQuery = foldIdentifier(query);
  const nameQuery = foldName(query);
  return (record: AccessRecord): 0 | 1 | null => {
    const { plate, name } = getVisitorKeys(record);
    const plateIndex = plateQuery === '' ? -1 : plate.indexOf(plateQuery);
    const nameIndex = name.indexOf(nameQuery);
    if (plateIndex === 0 || nameIndex === 0 || name[nameIndex - 1] === ' ') {
      return 0;
    }
    return plateIndex > 0 || nameIndex > 0 ? 1 : null;
  };
}

/** Keeps the entries whose plate or name contains `query`. An empty `query` keeps all. */
export function filterVisitors(entries: readonly AccessRecord[], query: string): AccessRecord[] {
  const rankRecord = createMatcher(query);
  return entries.filter((entry) => rankRecord(entry) !== null);
}

/**
 * Returns the best few of `entriesNewestFirst` for `query`: those of `subject` first, then matches
 * at the start of a plate or word, then the newest.
 */
export function suggestEntries(
  entriesNewestFirst: readonly AccessRecord[],
  query: string,
  subject: AccessRecord['subject'],
): AccessRecord[] {
  const rankRecord = createMatcher(query);
  const entriesByRank: AccessRecord[][] = [[], [], [], []];
  for (const entry of entriesNewestFirst) {
    const rank = rankRecord(entry);
    if (rank !== null) {
      entriesByRank[entry.subject === subject ? rank : rank + 2]?.push(entry);
    }
  }
  return entriesByRank
    .flatMap((entries) => entries.slice(0, MAX_SUGGESTION_COUNT))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the first few of `entries` whose plate differs from `query` in exactly one character. */
export function findSimilarPlates(entries: readonly AccessRecord[], query: string): AccessRecord[] {
  const characters = foldIdentifier(query).split('');
  if (characters.length < MIN_SIMILAR_PLATE_LENGTH) {
    return [];
  }
  const isSimilar = (plate: string) =>
    plate.length === characters.length &&
    characters.filter((character, index) => character !== plate[index]).length === 1;
  return entries
    .filter((entry) => isSimilar(getVisitorKeys(entry).plate))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists each visitor's latest entry, newest first. Voided entries do not count. */
export function listLatestEntries(recordsNewestFirst: readonly AccessRecord[]): AccessRecord[] {
  const entryByVisitor = new Map<string, AccessRecord>();
  for (const record of recordsNewestFirst) {
    if (record.direction === 'out' || record.isVoided) {
      continue;
    }
    const { identifier, name } = getVisitorKeys(record);
    const visitorKey = identifier || `name/${name}`;
    if (!entryByVisitor.has(visitorKey)) {
      entryByVisitor.set(visitorKey, record);
    }
  }
  return [...entryByVisitor.values()];
}

/**
 * Returns the id of the entry that the exit of `visitor` ends: the one with its plate or document,
 * or `pickedEntryId` unless the name was changed afterwards. A name alone links no entry.
 */
export function findExitedEntryId(
  entriesOnSite: readonly AccessRecord[],
  visitor: VisitorFields,
  pickedEntryId: string | null,
): string | null {
  const { identifier } = getVisitorKeys(visitor);
  const entry =
    entriesOnSite.find((other) => identifier && getVisitorKeys(other).identifier === identifier) ??
    entriesOnSite.find((other) => other.id === pickedEntryId && canBeSameVisitor(other, visitor));
  return entry?.id ?? null;
}
