import type { Database } from '../../db/database.js';
import type { Caller } from '../sessions.js';
import { findOpenShift } from './readRecords.js';
import { writeRecord } from './writeRecords.js';

/** Ends the open shift of `userId` now, as a revision by `editor`, if it is at one of `facilityIds`. */
export async function closeOpenShift(
  database: Database,
  editor: Caller,
  userId: string,
  facilityIds: string[],
): Promise<void> {
  const shift = await findOpenShift(database, userId);
  if (!shift || !facilityIds.includes(shift.facilityId)) return;
  // `startAt` comes from a device clock, which may be ahead of the server's.
  const endAt = new Date(Math.max(Date.now(), Date.parse(shift.startAt))).toISOString();
  await writeRecord(database, editor, {
    kind: 'shift',
    id: shift.id,
    body: {
      ...shift,
      endAt,
      revision: shift.revision + 1,
      revisedAt: null,
      correctionReason: null,
    },
  });
}
