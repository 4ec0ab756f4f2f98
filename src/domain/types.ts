import type { components } from '../services/api/schema.generated';

type Schemas = components['schemas'];

export type Checkpoint = Schemas['Checkpoint'];
export type Facility = Schemas['Facility'];
export type Loc = Schemas['Loc'];
export type Member = Schemas['Member'];
export type Membership = Schemas['Membership'];
export type Role = Membership['role'];
export type Subscription = Schemas['Subscription'];

/** A record as the server holds it. */
export type StoredRecord = Schemas['StoredRecord'];
export type RecordKind = StoredRecord['kind'];

/** `Omit`, applied to each member of a union. */
export type OmitEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** A record of any kind, synced or not: it may lack the fields that the server stamps. */
export type DutyRecord = OmitEach<
  StoredRecord,
  'receivedAt' | 'hasClockSkew' | 'clockOffsetMs' | 'sequenceNumber'
>;

export type RecordOfKind<Kind extends RecordKind> = Extract<DutyRecord, { kind: Kind }>;
export type AccessRecord = RecordOfKind<'access'>;
export type PatrolScan = RecordOfKind<'patrol-scan'>;
export type LogNote = RecordOfKind<'log-note'>;
export type Shift = RecordOfKind<'shift'>;
export type ChatMessage = RecordOfKind<'chat-message'>;

/** What the Records tab lists: every kind but chat. */
export type LogRecord = Exclude<DutyRecord, ChatMessage>;

/** Event times in epoch milliseconds; `fromMs` is inclusive and `toMs` exclusive. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}
