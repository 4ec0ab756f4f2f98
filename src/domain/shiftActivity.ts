import { buildRounds, type Round } from './patrol';
import { DAY_MS } from './time';
import type { AccessRecord, Checkpoint, LogNote, PatrolScan, Shift, TimeRange } from './types';

export const ACTIVITY_KINDS = ['access', 'patrol-scan', 'log-note'] as const;

/** A record that can be made during a shift. */
export type ActivityRecord = AccessRecord | PatrolScan | LogNote;

export interface ShiftSummary {
  entryCount: number;
  exitCount: number;
  noteCount: number;
  scanCount: number;
  completeRoundCount: number;
  /** Oldest first. */
  rounds: Round[];
  /** What the last round did not reach; every active checkpoint when nothing was scanned. */
  missedCheckpoints: readonly Checkpoint[];
}

/**
 * Returns the event times in which the records of `shift` can lie. It is a day wider at each end,
 * because a corrected time or a changed clock can leave a record outside its shift.
 */
export function getActivityRange({ startAt, endAt }: Shift): TimeRange {
  return {
    fromMs: Math.max(Date.parse(startAt) - DAY_MS, 0),
    toMs: endAt === null ? Infinity : Date.parse(endAt) + DAY_MS,
  };
}

/** A record made off shift belongs to a shift of its author whose corrected times cover it. */
export function isRecordOfShift(record: ActivityRecord, shift: Shift): boolean {
  if (record.userId !== shift.userId) {
    return false;
  }
  if (record.shiftId !== null) {
    return record.shiftId === shift.id;
  }
  return (
    record.occurredAt >= shift.startAt && (shift.endAt === null || record.occurredAt <= shift.endAt)
  );
}

/** Tells whether `checkpoint` was on the route when `shift` ended, or is on it now if still open. */
function isOnRoute({ active, createdAt, retiredAt }: Checkpoint, { endAt }: Shift): boolean {
  return endAt === null ? active : createdAt <= endAt && (retiredAt === null || retiredAt > endAt);
}

/** Counts one shift's records, leaving out voided ones. `checkpoints` may include retired ones. */
export function summarizeShift(
  shift: Shift,
  recordsNewestFirst: readonly ActivityRecord[],
  checkpoints: readonly Checkpoint[],
): ShiftSummary {
  const records = recordsNewestFirst.filter((record) => !record.isVoided);
  const accesses = records.filter((record) => record.kind === 'access');
  const scans = records.filter((record) => record.kind === 'patrol-scan');
  const activeCheckpoints = checkpoints.filter((checkpoint) => isOnRoute(checkpoint, shift));
  const rounds = buildRounds(scans, activeCheckpoints);
  return {
    entryCount: accesses.filter((access) => access.direction === 'in').length,
    exitCount: accesses.filter((access) => access.direction === 'out').length,
    noteCount: records.filter((record) => record.kind === 'log-note').length,
    scanCount: scans.length,
    completeRoundCount: rounds.filter((round) => round.isComplete).length,
    rounds,
    missedCheckpoints: rounds.at(-1)?.missedCheckpoints ?? activeCheckpoints,
  };
}
