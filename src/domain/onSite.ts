import { getEventTimeMs, RECENT_PERIOD_MS } from './records';
import { DAY_MS, HOUR_MS, toIsoTime } from './time';
import type { AccessRecord } from './types';
import { canBeSameVisitor, getVisitorKeys } from './visitorKeys';

/** Entries of one name and destination that lie closer together than this are two people. */
const MIN_RETURN_INTERVAL_MS = 12 * HOUR_MS;

/** Groups entries by `getKey`, each group newest first. An entry with an empty key is left out. */
function createEntryIndex(getKey: (record: AccessRecord) => string) {
  const entriesByKey = new Map<string, AccessRecord[]>();
  const listMatches = (record: AccessRecord) => entriesByKey.get(getKey(record)) ?? [];
  return {
    listMatches,

    addEntry(entry: AccessRecord): void {
      const entries = listMatches(entry);
      entries.unshift(entry);
      if (getKey(entry) !== '') {
        entriesByKey.set(getKey(entry), entries);
      }
    },

    removeEntry(entry: AccessRecord): void {
      const entries = listMatches(entry);
      entries.splice(entries.indexOf(entry), 1);
    },
  };
}

/** Entries that no later record has closed, indexed so that each record costs one lookup. */
function createOpenEntries() {
  const byId = new Map<string, AccessRecord>();
  const indexes = {
    byIdentifier: createEntryIndex((record) => getVisitorKeys(record).identifier),
    byName: createEntryIndex((record) =>
      record.subject === 'person' ? getVisitorKeys(record).name : '',
    ),
    byNameAndDestination: createEntryIndex((record) => {
      const { identifier, name, destination } = getVisitorKeys(record);
      return identifier ? '' : `${name}\n${destination}`;
    }),
  };
  const indexList = Object.values(indexes);

  return {
    ...indexes,
    findById: (id: string) => byId.get(id),
    listNewestFirst: () => [...byId.values()].reverse(),

    addEntry(entry: AccessRecord): void {
      byId.set(entry.id, entry);
      indexList.forEach((index) => index.addEntry(entry));
    },

    removeEntry(entry: AccessRecord): void {
      byId.delete(entry.id);
      indexList.forEach((index) => index.removeEntry(entry));
    },
  };
}

type OpenEntries = ReturnType<typeof createOpenEntries>;

/** Finds the entry that `entry` replaces: the same visitor's, whose exit nobody logged. */
function findReplacedEntry(openEntries: OpenEntries, entry: AccessRecord) {
  const sameNameEntry = openEntries.byNameAndDestination.listMatches(entry).at(-1);
  if (
    sameNameEntry &&
    getEventTimeMs(entry) - getEventTimeMs(sameNameEntry) >= MIN_RETURN_INTERVAL_MS
  ) {
    return sameNameEntry;
  }
  return openEntries.byIdentifier.listMatches(entry)[0];
}

/** Finds the one entry that `exit` ends: by `entryId`, by plate or document, or the latest by name. */
function findEndedEntry(openEntries: OpenEntries, exit: AccessRecord) {
  const findIdentified = () => openEntries.byIdentifier.listMatches(exit)[0];
  if (exit.entryId !== null) {
    // Never by name: two guards can log the same exit, and the second must not end a namesake's.
    return openEntries.findById(exit.entryId) ?? findIdentified();
  }
  return (
    findIdentified() ??
    openEntries.byName.listMatches(exit).find((entry) => canBeSameVisitor(entry, exit))
  );
}

function listOpenEntries(recordsNewestFirst: readonly AccessRecord[], fromMs: number) {
  const fromTime = toIsoTime(fromMs);
  const recordsOldestFirst = recordsNewestFirst
    .filter((record) => !record.isVoided && record.occurredAt >= fromTime)
    .reverse();
  const openEntries = createOpenEntries();
  // Phones' clocks differ, so an exit can be dated before the entry that it names.
  const exitedEntryIds = new Set<string | null>();

  for (const record of recordsOldestFirst) {
    const findClosedEntry = record.direction === 'in' ? findReplacedEntry : findEndedEntry;
    const closedEntry = findClosedEntry(openEntries, record);
    if (closedEntry) {
      openEntries.removeEntry(closedEntry);
    }
    if (record.direction === 'out') {
      exitedEntryIds.add(record.entryId);
    } else if (!exitedEntryIds.has(record.id)) {
      openEntries.addEntry(record);
    }
  }
  return openEntries.listNewestFirst();
}

/** Lists the entries of those on site at `atMs`, newest first, from the 30 days up to it. */
export function listOnSite(
  recordsNewestFirst: readonly AccessRecord[],
  atMs: number,
): AccessRecord[] {
  const atTime = toIsoTime(atMs);
  const earlierRecords = recordsNewestFirst.filter((record) => record.occurredAt <= atTime);
  return listOpenEntries(earlierRecords, atMs - RECENT_PERIOD_MS);
}

/** Like `listOnSite`, but records dated after `nowMs`, as by a clock that runs fast, count too. */
export function listOnSiteNow(
  recordsNewestFirst: readonly AccessRecord[],
  nowMs: number,
): AccessRecord[] {
  return listOpenEntries(recordsNewestFirst, nowMs - RECENT_PERIOD_MS);
}

/** Tells whether `entry` is over 24 hours old at `atMs`, which often means an unlogged exit. */
export function isLongStay(entry: AccessRecord, atMs: number): boolean {
  return atMs - getEventTimeMs(entry) > DAY_MS;
}

export function countBySubject(entries: readonly AccessRecord[]) {
  const person = entries.filter((entry) => entry.subject === 'person').length;
  return { person, vehicle: entries.length - person };
}
