import { randomBytes } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database.js';
import { formatInstantSql, MEMBER_FACILITY_IDS_SQL } from '../db/expressions.js';
import { notifyAccessChanged } from '../db/notifications.js';
import { sessions } from '../db/schema.js';
import { ApiError } from '../errors.js';
import type { Membership } from '../schemas/teams.js';
import { computeHash } from './hash.js';

const TOKEN_BYTES = 32;
const IS_EXPIRED_SQL = "sessions.last_used_at < now() - interval '90 days'";

export interface CallerMembership extends Membership {
  /** The end of the trial or of the paid period, whichever is later. */
  lapsesAt: string;
}

/** The signed-in user, read from the database for each request and each socket message. */
export interface Caller {
  userId: string;
  email: string;
  tokenHash: string;
  memberships: CallerMembership[];
}

export const SELECT_CALLER_STATEMENT = {
  name: 'select_caller',
  text: `
    SELECT
      users.id AS "userId",
      users.email,
      sessions.last_used_at < now() - interval '1 hour' AS "needsRenewal",
      (
        SELECT coalesce(json_agg(json_build_object(
          'orgId', members.org_id,
          'organizationName', organizations.name,
          'role', members.role,
          'displayName', members.display_name,
          'active', members.active,
          'facilityIds', ${MEMBER_FACILITY_IDS_SQL},
          'lapsesAt', ${formatInstantSql('greatest(trial_ends_at, paid_until)')}
        ) ORDER BY members.created_at), '[]')
        FROM members JOIN organizations ON organizations.id = members.org_id
        WHERE members.user_id = users.id
      ) AS memberships
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = $1 AND NOT (${IS_EXPIRED_SQL})`,
};

type CallerRow = Omit<Caller, 'tokenHash'> & { needsRenewal: boolean };

/** Loads the session's user. Throws `unauthorized` for an unknown or expired `tokenHash`. */
export async function loadCaller(database: Database, tokenHash: string): Promise<Caller> {
  const { rows } = await database.$client.query<CallerRow>({
    ...SELECT_CALLER_STATEMENT,
    values: [tokenHash],
  });
  if (!rows[0]) throw new ApiError('unauthorized');
  const { needsRenewal, ...user } = rows[0];
  if (needsRenewal) {
    await database
      .update(sessions)
      .set({ lastUsedAt: new Date() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { ...user, tokenHash };
}

/** Starts a session and returns its base64url token. Only the token's hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.delete(sessions).where(and(eq(sessions.userId, userId), sql.raw(IS_EXPIRED_SQL)));
  await database.insert(sessions).values({ tokenHash: computeHash(token), userId });
  return token;
}

export async function endSession(database: Database, caller: Caller): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
    await notifyAccessChanged(transaction, caller.userId);
  });
}
