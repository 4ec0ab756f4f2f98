import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database.js';
import { signInCodes, users } from '../db/schema.js';
import { ApiError } from '../errors.js';
import { computeHash } from './hash.js';
import { createOrganization } from './organizations.js';
import { createSession } from './sessions.js';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_DIGIT_COUNT = 6;
const MAX_FAILED_ATTEMPT_COUNT = 5;

interface Credentials {
  email: string;
  code: string;
}

const hashCode = ({ email, code }: Credentials) => computeHash(`${email} ${code}`);

/**
 * Passes a new one-time code for `email` to `sendCode`, then stores it in place of any earlier one.
 * When `sendCode` throws, the earlier code stays valid and the new one is never accepted.
 */
export async function issueCode(
  database: Database,
  email: string,
  sendCode: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await sendCode(code);
  const values = {
    codeHash: hashCode({ email, code }),
    failedAttemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/**
 * Spends the code and starts a session for the user id that `resolveUserId` returns.
 * The code stays usable when `resolveUserId` throws.
 */
async function redeemCode(
  database: Database,
  credentials: Credentials,
  resolveUserId: (transaction: Queryable) => Promise<string>,
): Promise<string> {
  const isAddress = eq(signInCodes.email, credentials.email);
  const isMatch = eq(signInCodes.codeHash, hashCode(credentials));

  // One statement compares and counts, so parallel guesses cannot exceed the attempt limit.
  const [attempt] = await database
    .update(signInCodes)
    .set({ failedAttemptCount: sql`${signInCodes.failedAttemptCount} + (NOT ${isMatch})::int` })
    .where(
      and(
        isAddress,
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.failedAttemptCount, MAX_FAILED_ATTEMPT_COUNT),
      ),
    )
    .returning({ isMatch: sql<boolean>`${isMatch}` });
  if (!attempt?.isMatch) throw new ApiError('invalid_code');

  return runTransaction(database, async (transaction) => {
    const { rowCount } = await transaction.delete(signInCodes).where(and(isAddress, isMatch));
    if (rowCount === 0) throw new ApiError('invalid_code');
    return createSession(transaction, await resolveUserId(transaction));
  });
}

/** Returns a session token. Throws `invalid_code` or `account_not_found`. */
export function signIn(database: Database, credentials: Credentials): Promise<string> {
  return redeemCode(database, credentials, async (transaction) => {
    const [user] = await transaction.select().from(users).where(eq(users.email, credentials.email));
    if (!user) throw new ApiError('account_not_found');
    return user.id;
  });
}

/** Returns a session token for a new account. Throws `invalid_code` or `account_exists`. */
export function registerAccount(
  database: Database,
  input: Credentials & { displayName: string; organizationName: string },
): Promise<string> {
  return redeemCode(database, input, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email: input.email })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError('account_exists');
    await createOrganization(transaction, input.organizationName, {
      userId: user.id,
      displayName: input.displayName,
    });
    return user.id;
  });
}
