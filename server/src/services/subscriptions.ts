import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database } from '../db/database.js';
import { organizations, purchases } from '../db/schema.js';
import { ApiError } from '../errors.js';
import type { Subscription } from '../schemas/teams.js';
import type { Purchase } from './receiptVerifier.js';

type Organization = typeof organizations.$inferSelect;

function getPlan({ trialEndsAt, paidUntil }: Organization): Subscription['plan'] {
  const now = new Date();
  if (paidUntil && paidUntil > now) return 'active';
  return trialEndsAt > now ? 'trial' : 'lapsed';
}

function toSubscription([organization]: Organization[]): Subscription {
  if (!organization) throw new ApiError('not_found', 'No organization has this orgId');
  return {
    orgId: organization.id,
    plan: getPlan(organization),
    trialEndsAt: organization.trialEndsAt.toISOString(),
    paidUntil: organization.paidUntil?.toISOString() ?? null,
  };
}

export async function getSubscription(database: Database, orgId: string): Promise<Subscription> {
  return toSubscription(
    await database.select().from(organizations).where(eq(organizations.id, orgId)),
  );
}

/** Sets the end of the paid period, earlier or later. Throws `not_found` for an unknown `orgId`. */
export async function setPaidUntil(database: Database, orgId: string, paidUntil: Date) {
  return toSubscription(
    await database
      .update(organizations)
      .set({ paidUntil })
      .where(eq(organizations.id, orgId))
      .returning(),
  );
}

/**
 * Binds a verified `purchase` to the organization and extends the paid period to its expiry.
 * Throws `receipt_revoked`, `receipt_expired` or `receipt_already_used`.
 */
export async function redeemPurchase(database: Database, orgId: string, purchase: Purchase) {
  const { originalTransactionId, expiresAt } = purchase;
  if (purchase.isRevoked) throw new ApiError('receipt_revoked');
  if (expiresAt <= new Date()) throw new ApiError('receipt_expired');

  return runTransaction(database, async (transaction) => {
    const owner = await transaction
      .insert(purchases)
      .values({ originalTransactionId, orgId })
      .onConflictDoUpdate({
        target: purchases.originalTransactionId,
        set: { originalTransactionId },
      })
      .returning()
      .then(getOnlyRow);
    if (owner.orgId !== orgId) throw new ApiError('receipt_already_used');
    return toSubscription(
      await transaction
        .update(organizations)
        .set({ paidUntil: sql`greatest(${organizations.paidUntil}, ${expiresAt})` })
        .where(eq(organizations.id, orgId))
        .returning(),
    );
  });
}
