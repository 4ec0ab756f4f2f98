import { getOnlyRow, type Database } from '../../db/database.js';
import { isWriteConflict } from '../../db/errors.js';
import { ApiError } from '../../errors.js';
import type { StoredRecord } from '../../schemas/storedRecords.js';
import type { Caller } from '../sessions.js';
import { commitVersions } from './commitVersions.js';
import { parseSubmission, type RawSubmission, type Submission } from './submission.js';
import { loadWriteContext } from './writeContext.js';
import { WritePlan, type Arrival } from './writePlan.js';

const MAX_ATTEMPT_COUNT = 20;

/** The current version of the record, or the reason why the submission was refused. */
export type WriteResult = StoredRecord | ApiError;

function catchRefusal<Result>(action: () => Result): Result | ApiError {
  try {
    return action();
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

async function attemptWrite(
  database: Database,
  arrival: Arrival,
  items: (Submission | ApiError)[],
): Promise<WriteResult[]> {
  const submissions = items.filter((item): item is Submission => !(item instanceof ApiError));
  const context = await loadWriteContext(database, arrival.userId, submissions);
  const plan = new WritePlan(context, arrival);
  const results = items.map((item) =>
    item instanceof ApiError ? item : catchRefusal(() => plan.applySubmission(item)),
  );
  await commitVersions(database, arrival, plan.listNewVersions());
  return results.map((result) => (result instanceof ApiError ? result : result.current));
}

/**
 * Validates, authorizes and stores `rawSubmissions` in order, and returns one result for each.
 * Takes two round trips whatever their number: one read, then one write that is planned again if a
 * concurrent writer got there first. `clockOffsetMs` is the device clock minus the server clock.
 */
export async function writeRecords(
  database: Database,
  caller: Caller,
  rawSubmissions: RawSubmission[],
  clockOffsetMs: number | null = null,
): Promise<WriteResult[]> {
  const arrival = { userId: caller.userId, receivedAt: new Date().toISOString(), clockOffsetMs };
  const items = rawSubmissions.map((raw) => catchRefusal(() => parseSubmission(caller, raw)));
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptWrite(database, arrival, items);
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new ApiError('unavailable', undefined, { cause: error });
      }
    }
  }
}

/** `writeRecords` for one submission. Throws its refusal. */
export async function writeRecord(
  database: Database,
  caller: Caller,
  rawSubmission: RawSubmission,
  clockOffsetMs: number | null = null,
): Promise<StoredRecord> {
  const result = getOnlyRow(await writeRecords(database, caller, [rawSubmission], clockOffsetMs));
  if (result instanceof ApiError) throw result;
  return result;
}
