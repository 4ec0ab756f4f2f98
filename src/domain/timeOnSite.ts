import { getEventTimeMs } from './records';
import { DAY_MS, toIsoTime } from './time';
import type { AccessRecord } from './types';
import { canBeSameVisitor } from './visitorKeys';

/** Limits the work for an exit that names no entry, whatever the size of the history. */
const MAX_UNLINKED_STAY_MS = DAY_MS;

/** Returns the index of the first record dated before `time`, by binary search. */
function findFirstIndexBefore(recordsNewestFirst: readonly AccessRecord[], time: string): number {
  let lowIndex = 0;
  let highIndex = recordsNewestFirst.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((recordsNewestFirst[middleIndex]?.occurredAt ?? '') < time) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

function findPreviousAccess(exit: AccessRecord, recordsNewestFirst: readonly AccessRecord[]) {
  const earliestTime = toIsoTime(getEventTimeMs(exit) - MAX_UNLINKED_STAY_MS);
  return recordsNewestFirst
    .slice(
      findFirstIndexBefore(recordsNewestFirst, exit.occurredAt),
      findFirstIndexBefore(recordsNewestFirst, earliestTime),
    )
    .find((record) => !record.isVoided && canBeSameVisitor(record, exit));
}

/**
 * Returns how long the visitor of `exit` stayed, or undefined when its entry is unknown. The entry
 * is the one that it names, or else the visitor's previous record within 24 hours.
 */
export function getTimeOnSiteMs(
  exit: AccessRecord,
  recordsNewestFirst: readonly AccessRecord[],
): number | undefined {
  if (exit.direction !== 'out' || exit.isVoided) {
    return undefined;
  }
  const entry =
    exit.entryId === null
      ? findPreviousAccess(exit, recordsNewestFirst)
      : recordsNewestFirst.find(({ id }) => id === exit.entryId);
  const isValidEntry =
    entry?.direction === 'in' && !entry.isVoided && entry.occurredAt <= exit.occurredAt;
  return isValidEntry ? getEventTimeMs(exit) - getEventTimeMs(entry) : undefined;
}
