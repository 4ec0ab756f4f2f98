import { getArrivalPosition } from './arrivalOrder';
import { getEventTimeMs } from './records';
import { HOUR_MS, MINUTE_MS } from './time';
import type { Checkpoint, PatrolScan } from './types';

const REPEAT_INTERVAL_MS = 2 * MINUTE_MS;
/** Without a shift there is no clock-out, so this long without a scan ends the patrol. */
const IDLE_TIMEOUT_MS = 2 * HOUR_MS;

export interface Round {
  /** Oldest first, and never empty. */
  scans: PatrolScan[];
  /** The active checkpoints that the round has not reached, in patrol order. */
  missedCheckpoints: Checkpoint[];
  isComplete: boolean;
}

export interface RoundProgress {
  scannedCount: number;
  totalCount: number;
  /** Undefined only when the facility has no active checkpoint. */
  nextCheckpoint: Checkpoint | undefined;
  scannedCheckpointIds: ReadonlySet<string>;
  completedRoundCount: number;
}

/**
 * Splits one shift's scans into rounds, oldest first. A round ends with the scan that reaches the
 * last of `activeCheckpoints`, so only the final round can be incomplete.
 */
export function buildRounds(
  scansNewestFirst: readonly PatrolScan[],
  activeCheckpoints: readonly Checkpoint[],
): Round[] {
  const rounds: Round[] = [];
  for (const scan of [...scansNewestFirst].reverse()) {
    let round = rounds.at(-1);
    if (!round || round.isComplete) {
      round = { scans: [], missedCheckpoints: [...activeCheckpoints], isComplete: false };
      rounds.push(round);
    }
    round.scans.push(scan);
    round.missedCheckpoints = round.missedCheckpoints.filter(({ id }) => id !== scan.checkpointId);
    round.isComplete = activeCheckpoints.length > 0 && round.missedCheckpoints.length === 0;
  }
  return rounds;
}

/**
 * Describes the round under way; after a complete round, that is a new one with no scans. The next
 * checkpoint is the first missed one after the latest scan, wrapping around to the skipped ones.
 */
export function getRoundProgress(
  scansNewestFirst: readonly PatrolScan[],
  activeCheckpoints: readonly Checkpoint[],
): RoundProgress {
  const rounds = buildRounds(scansNewestFirst, activeCheckpoints);
  const scans = rounds.find((round) => !round.isComplete)?.scans ?? [];
  const scannedCheckpointIds = new Set(scans.map((scan) => scan.checkpointId));
  const isMissed = ({ id }: Checkpoint) => !scannedCheckpointIds.has(id);
  const missedCheckpoints = activeCheckpoints.filter(isMissed);
  const latestIndex = activeCheckpoints.findIndex(({ id }) => id === scans.at(-1)?.checkpointId);
  return {
    scannedCount: activeCheckpoints.length - missedCheckpoints.length,
    totalCount: activeCheckpoints.length,
    nextCheckpoint: activeCheckpoints.slice(latestIndex + 1).find(isMissed) ?? missedCheckpoints[0],
    scannedCheckpointIds,
    completedRoundCount: rounds.filter((round) => round.isComplete).length,
  };
}

/**
 * Returns the scans that count toward a user's current rounds, newest first: those of the open
 * shift or, when `shiftId` is null, those made off shift since the last idle timeout.
 */
export function listPatrolScans(
  scansNewestFirst: readonly PatrolScan[],
  { userId, shiftId }: Pick<PatrolScan, 'userId' | 'shiftId'>,
  nowMs: number,
): PatrolScan[] {
  const ownScans = scansNewestFirst.filter((scan) => scan.userId === userId);
  if (shiftId !== null) {
    return ownScans.filter((scan) => scan.shiftId === shiftId);
  }
  const patrolScans: PatrolScan[] = [];
  let laterTimeMs = nowMs;
  for (const scan of ownScans) {
    if (scan.shiftId !== null || laterTimeMs - getEventTimeMs(scan) > IDLE_TIMEOUT_MS) {
      break;
    }
    patrolScans.push(scan);
    laterTimeMs = getEventTimeMs(scan);
  }
  return patrolScans;
}

/**
 * Compares without the clock. UUIDv7 ids keep the order of saving only within one launch, and a
 * retry can change the order of arrival, so both must agree.
 */
function isSavedAfter(scan: PatrolScan, other: PatrolScan): boolean {
  return scan.id > other.id && getArrivalPosition(scan) >= getArrivalPosition(other);
}

/**
 * Returns the user's scan of the checkpoint within the last 2 minutes, if there is one.
 *
 * After the clock has moved back, it passes the time of an old scan a second time. Such a scan is
 * recognized by one that was saved after it and is dated outside the interval.
 */
export function findRepeatedScan(
  scans: readonly PatrolScan[],
  { userId, checkpointId }: Pick<PatrolScan, 'userId' | 'checkpointId'>,
  nowMs: number,
): PatrolScan | undefined {
  const ownScans = scans.filter((scan) => scan.userId === userId);
  function isWithinInterval(scan: PatrolScan): boolean {
    const ageMs = nowMs - getEventTimeMs(scan);
    return ageMs >= 0 && ageMs < REPEAT_INTERVAL_MS;
  }
  return ownScans.find(
    (scan) =>
      scan.checkpointId === checkpointId &&
      isWithinInterval(scan) &&
      ownScans.every((other) => !isSavedAfter(other, scan) || isWithinInterval(other)),
  );
}

/** Maps each checkpoint id to its latest scan, by any member. */
export function mapLatestScans(scansNewestFirst: readonly PatrolScan[]): Map<string, PatrolScan> {
  const latestScanById = new Map<string, PatrolScan>();
  for (const scan of scansNewestFirst) {
    if (!latestScanById.has(scan.checkpointId)) {
      latestScanById.set(scan.checkpointId, scan);
    }
  }
  return latestScanById;
}
