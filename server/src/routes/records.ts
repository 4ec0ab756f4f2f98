import type { Context } from 'hono';
import { z } from 'zod';
import type { App, Dependencies } from '../dependencies.js';
import { ApiError, parseInput } from '../errors.js';
import { MAX_BATCH_RECORD_COUNT } from '../limits.js';
import { instantInputSchema } from '../schemas/common.js';
import { ALL_ROLES, authorizeFacility, STAFF_ROLES } from '../services/authorization.js';
import { listVersions, readFeed, readHistory } from '../services/records/readRecords.js';
import { writeRecord, writeRecords } from '../services/records/writeRecords.js';
import * as routes from './definitions/records.js';

const batchSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_RECORD_COUNT) });
const batchKeySchema = z
  .object({ kind: z.unknown().optional(), id: z.string() })
  .catch({ kind: '', id: '' });

async function readJson(c: Context): Promise<unknown> {
  try {
    return await c.req.json();
  } catch (error) {
    // Any other error is an interrupted upload, which the sender should retry.
    if (error instanceof SyntaxError) throw new ApiError('validation_failed', 'body: must be JSON');
    throw error;
  }
}

/** Returns the device clock minus the server clock, or null with no readable `X-Device-Time`. */
function getClockOffsetMs(c: Context): number | null {
  const header = c.req.header('x-device-time');
  const deviceTime = header && instantInputSchema.safeParse(header).data;
  return deviceTime ? Date.parse(deviceTime) - Date.now() : null;
}

export function addRecordRoutes(app: App, { database }: Dependencies): void {
  app.openapi(routes.putRecord, async (c) => {
    const clockOffsetMs = getClockOffsetMs(c);
    const submission = { ...c.req.valid('param'), body: await readJson(c) };
    return c.json(await writeRecord(database, c.get('caller'), submission, clockOffsetMs), 200);
  });

  app.openapi(routes.putRecordBatch, async (c) => {
    const clockOffsetMs = getClockOffsetMs(c);
    const submissions = parseInput(batchSchema, await readJson(c)).records.map((body) => {
      const { kind, id } = batchKeySchema.parse(body);
      return { kind, id, body };
    });
    const writeResults = await writeRecords(database, c.get('caller'), submissions, clockOffsetMs);
    const results = writeResults.map((writeResult, index) => {
      const id = submissions[index]?.id ?? '';
      return writeResult instanceof ApiError
        ? { id, error: writeResult.toJSON() }
        : { id, record: writeResult };
    });
    return c.json({ results }, 200);
  });

  app.openapi(routes.listRevisions, async (c) => {
    const versions = await listVersions(database, c.req.valid('param'));
    if (!versions[0]) throw new ApiError('not_found', 'No record has this kind and id');
    const { kind, facilityId } = versions[0].record;
    authorizeFacility(
      c.get('caller'),
      facilityId,
      kind === 'chat-message' ? STAFF_ROLES : ALL_ROLES,
    );
    return c.json({ versions }, 200);
  });

  app.openapi(routes.getFeed, async (c) => {
    const { id: facilityId } = c.req.valid('param');
    const { role } = authorizeFacility(c.get('caller'), facilityId, ALL_ROLES);
    return c.json(await readFeed(database, facilityId, role, c.req.valid('query')), 200);
  });

  app.openapi(routes.getHistory, async (c) => {
    const { id: facilityId } = c.req.valid('param');
    const { role } = authorizeFacility(c.get('caller'), facilityId, ALL_ROLES);
    return c.json(await readHistory(database, facilityId, role, c.req.valid('query')), 200);
  });
}
