import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type { RecordKind } from '../schemas/storedRecords.js';
import type { Role } from '../schemas/teams.js';

const defineId = () => uuid().primaryKey().defaultRandom();
const defineInstant = () => timestamp({ withTimezone: true, precision: 3 });
const CASCADE = { onDelete: 'cascade' } as const;
const referenceOrganization = () =>
  uuid()
    .notNull()
    .references(() => organizations.id, CASCADE);
const referenceFacility = () =>
  uuid()
    .notNull()
    .references(() => facilities.id, CASCADE);
const referenceUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, CASCADE);

export const organizations = pgTable('organizations', {
  id: defineId(),
  name: text().notNull(),
  trialEndsAt: defineInstant().notNull(),
  paidUntil: defineInstant(),
  /** Stays true after the other members delete their accounts, since their records remain. */
  hasHadOtherMembers: boolean().notNull().default(false),
  createdAt: defineInstant().notNull().defaultNow(),
});

export const users = pgTable('users', {
  id: defineId(),
  email: text().notNull().unique(),
  createdAt: defineInstant().notNull().defaultNow(),
});

export const members = pgTable(
  'members',
  {
    orgId: referenceOrganization(),
    userId: referenceUser(),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    /** Ignored for a supervisor, who has every facility of the organization. */
    facilityIds: uuid().array().notNull(),
    active: boolean().notNull().default(true),
    createdAt: defineInstant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.userId] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: referenceUser(),
    lastUsedAt: defineInstant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: defineInstant().notNull(),
});

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const purchases = pgTable('purchases', {
  originalTransactionId: text().primaryKey(),
  orgId: referenceOrganization(),
});

export const facilities = pgTable(
  'facilities',
  {
    id: defineId(),
    orgId: referenceOrganization(),
    name: text().notNull(),
    instructions: text(),
    createdAt: defineInstant().notNull().defaultNow(),
  },
  (table) => [index().on(table.orgId)],
);

export const checkpoints = pgTable(
  'checkpoints',
  {
    id: defineId(),
    facilityId: referenceFacility(),
    name: text().notNull(),
    code: text().notNull(),
    order: integer().notNull(),
    active: boolean().notNull().default(true),
    createdAt: defineInstant().notNull().defaultNow(),
    retiredAt: defineInstant(),
  },
  (table) => [index().on(table.facilityId)],
);

export const media = pgTable(
  'media',
  {
    photoKey: text().primaryKey(),
    facilityId: referenceFacility(),
    contentType: text().notNull(),
    createdAt: defineInstant().notNull().defaultNow(),
  },
  (table) => [index().on(table.facilityId)],
);

/** A writer holds this row's lock until commit, so sequence numbers become visible in order. */
export const feedCounters = pgTable('feed_counters', {
  facilityId: referenceFacility().primaryKey(),
  lastSequenceNumber: bigint({ mode: 'number' }).notNull(),
});

const defineVersionColumns = () => ({
  revision: integer().notNull(),
  revisedAt: defineInstant(),
  editorName: text(),
  correctionReason: text(),
  isVoided: boolean().notNull(),
  hasClockSkew: boolean().notNull(),
  fields: jsonb().notNull(),
});

/** The current version of every record. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    kind: text().$type<RecordKind>().notNull(),
    facilityId: referenceFacility(),
    /** No foreign key: records outlive their author's account. */
    userId: uuid().notNull(),
    authorName: text().notNull(),
    createdAt: defineInstant().notNull(),
    receivedAt: defineInstant().notNull(),
    clockOffsetMs: bigint({ mode: 'number' }),
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
    /** `occurredAt`, `startAt` or `sentAt`, by kind. */
    eventAt: defineInstant().notNull(),
    isOpenShift: boolean().notNull(),
    ...defineVersionColumns(),
  },
  (table) => [
    index('records_feed').on(table.facilityId, table.sequenceNumber),
    index('records_history').on(table.facilityId, table.eventAt, table.id),
    index('records_history_by_kind').on(table.facilityId, table.kind, table.eventAt, table.id),
    index('records_history_by_user').on(table.facilityId, table.userId, table.eventAt, table.id),
    index('records_shifts_by_user')
      .on(table.userId, table.eventAt, table.id)
      .where(sql`kind = 'shift'`),
    uniqueIndex('records_one_open_shift')
      .on(table.userId)
      .where(sql`is_open_shift`),
  ],
);

/** Every distinct version of every record, the current one included. Append-only. */
export const recordRevisions = pgTable(
  'record_revisions',
  {
    recordId: uuid()
      .notNull()
      .references(() => records.id, CASCADE),
    /** From 1. Two writers that read the same history collide on this key, and one retries. */
    arrivalNumber: integer().notNull(),
    contentHash: text().notNull(),
    editorId: uuid().notNull(),
    receivedAt: defineInstant().notNull(),
    ...defineVersionColumns(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.arrivalNumber] })],
);
