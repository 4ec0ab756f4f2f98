import { getEventTimeMs, RECENT_PERIOD_MS } from './records';
import { foldText } from './text';
import { DAY_MS, HOUR_MS, toIsoTime } from './time';
import type { AccessRecord } from './types';
import { canBeSameVisitor, getVisitorKeys } from './visitorKeys';

/** Two entries of one name that lie closer together than this are two people. */
const MIN_RETURN_INTERVAL_MS = 12 * HOUR_MS;

/** Entries that no later record has closed, indexed so that each record costs one lookup. */
function createOpenEntries() {
  const byId = new Map<string, AccessRecord>();
  const byIdentifier = new Map<string, AccessRecord>();
  const peopleByName = new Map<string, Set<AccessRecord>>();

  return {
    findById: (id: string) => byId.get(id),
    findByIdentifier: (record: AccessRecord) => byIdentifier.get(getVisitorKeys(record).identifier),
    listNewestFirst: () => [...byId.values()].reverse(),

    /** Lists the people who could be the visitor of `record` by their name, newest first. */
    listByName(record: AccessRecord): AccessRecord[] {
      const people = peopleByName.get(getVisitorKeys(record).name) ?? [];
      return [...people].filter((entry) => canBeSameVisitor(entry, record)).reverse();
    },

    addEntry(entry: AccessRecord): void {
      const { identifier, name } = getVisitorKeys(entry);
      byId.set(entry.id, entry);
      if (identifier) {
        byIdentifier.set(identifier, entry);
      }
      if (entry.subject === 'person') {
        peopleByName.set(name, (peopleByName.get(name) ?? new Set<AccessRecord>()).add(entry));
      }
    },

    removeEntry(entry: AccessRecord): void {
      const { identifier, name } = getVisitorKeys(entry);
      byId.delete(entry.id);
      byIdentifier.delete(identifier);
      peopleByName.get(name)?.delete(entry);
    },
  };
}

type OpenEntries = ReturnType<typeof createOpenEntries>;

/** Tells whether `later` is the person of `earlier` returning after an exit that nobody logged. */
function isReturnVisit(earlier: AccessRecord, later: AccessRecord): boolean {
  if (getEventTimeMs(later) - getEventTimeMs(earlier) < MIN_RETURN_INTERVAL_MS) {
    return false;
  }
  return (
    earlier.destination === null ||
    later.destination === null ||
    foldText(earlier.destination) === foldText(later.destination)
  );
}

/** Finds the one entry that `record` closes: an exit ends a visit, and a new entry replaces it. */
function findClosedEntry(openEntries: OpenEntries, record: AccessRecord): AccessRecord | undefined {
  if (record.direction === 'in') {
    return (
      openEntries.findByIdentifier(record) ??
      openEntries.listByName(record).find((entry) => isReturnVisit(entry, record))
    );
  }
  if (record.entryId !== null) {
    // Never by name: two guards can log the same exit, and the second must not close a namesake.
    return openEntries.findById(record.entryId) ?? openEntries.findByIdentifier(record);
  }
  return openEntries.findByIdentifier(record) ?? openEntries.listByName(record)[0];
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
