import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';

/**
 * Moves every facility's feed past the cursors and sequence numbers that phones kept from before a
 * restore. Run it while no server process does. Returns the number of facilities.
 *
 * The new position is the epoch time in milliseconds. No feed grows that fast, so it is also past
 * the positions of an earlier restore of the same backup, which a fixed increment would repeat.
 */
export async function advanceFeeds(database: Database): Promise<number> {
  // An open shift is published again. A phone that saw its lost clock-out would otherwise hide it,
  // and every later clock-in of that user would be refused.
  const { rowCount } = await database.execute(sql`
    WITH start AS (
      SELECT greatest(max(last_sequence_number), ${Date.now()}) AS position FROM feed_counters
    ), open_shifts AS (
      SELECT id, start.position + row_number() OVER () AS position
      FROM records, start WHERE is_open_shift
    ), republished AS (
      UPDATE records SET sequence_number = open_shifts.position
      FROM open_shifts WHERE records.id = open_shifts.id
    )
    INSERT INTO feed_counters (facility_id, last_sequence_number)
    SELECT facilities.id, start.position + (SELECT count(*) FROM open_shifts) FROM facilities, start
    ON CONFLICT (facility_id) DO UPDATE SET last_sequence_number = excluded.last_sequence_number`);
  return rowCount ?? 0;
}
