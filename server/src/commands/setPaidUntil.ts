import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { databaseConfigSchema, readConfig } from '../config.js';
import { createDatabase, type Database } from '../db/database.js';
import { members, users } from '../db/schema.js';
import { ApiError } from '../errors.js';
import { createLogger } from '../logger.js';
import { emailSchema, idSchema } from '../schemas/common.js';
import { setPaidUntil } from '../services/subscriptions.js';

const USAGE = 'Usage: npm run set-paid-until -- <orgId | supervisor e-mail> <last day, YYYY-MM-DD>';

async function findSupervisedOrgId(database: Database, email: string): Promise<string> {
  const rows = await database
    .select({ orgId: members.orgId })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(users.email, email), eq(members.role, 'supervisor'), eq(members.active, true)));
  const [row, ...others] = rows;
  if (!row) throw new ApiError('not_found', `${email} supervises no organization`);
  if (others.length > 0) {
    const orgIds = rows.map(({ orgId }) => orgId).join(', ');
    throw new ApiError('validation_failed', `${email} supervises several; pass one of ${orgIds}`);
  }
  return row.orgId;
}

const parsed = z
  .tuple([z.union([idSchema, emailSchema]), z.iso.date()])
  .safeParse(process.argv.slice(2));
if (!parsed.success) {
  console.error(USAGE);
  process.exit(1);
}

const [target, lastDay] = parsed.data;
const { DATABASE_URL } = readConfig(databaseConfigSchema);
const database = createDatabase(DATABASE_URL, createLogger('warn'));
try {
  const orgId = target.includes('@') ? await findSupervisedOrgId(database, target) : target;
  const subscription = await setPaidUntil(database, orgId, new Date(`${lastDay}T23:59:59.999Z`));
  console.log(JSON.stringify(subscription));
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await database.$client.end();
}
