import { z } from 'zod';
import { parseInput } from '../../errors.js';
import {
  recordInputSchemas,
  recordKeySchema,
  type RecordInput,
} from '../../schemas/recordInputs.js';
import type { RecordKind } from '../../schemas/storedRecords.js';
import { authorizeFacility, STAFF_ROLES } from '../authorization.js';
import { computeHash } from '../hash.js';
import type { Caller, CallerMembership } from '../sessions.js';

// A batch spends much of its time in validation, which compiled schemas shorten.
const keySchema = z.compile(recordKeySchema);
const inputSchemas = {
  access: z.compile(recordInputSchemas.access),
  'patrol-scan': z.compile(recordInputSchemas['patrol-scan']),
  'log-note': z.compile(recordInputSchemas['log-note']),
  shift: z.compile(recordInputSchemas.shift),
  'chat-message': z.compile(recordInputSchemas['chat-message']),
};

/** A record as the caller sent it, not yet validated. */
export interface RawSubmission {
  kind: unknown;
  id: unknown;
  body: unknown;
}

/** One validated version of a record, for a facility where the caller may record. */
export interface Submission {
  kind: RecordKind;
  id: string;
  input: RecordInput;
  /** The part of `input` that is specific to `kind`. */
  fields: object;
  /** Identifies the version, so that a replay is recognized. */
  contentHash: string;
  membership: CallerMembership;
}

/** Throws `validation_failed`, `forbidden` or `account_deactivated`. */
export function parseSubmission(caller: Caller, raw: RawSubmission): Submission {
  const { kind, id } = parseInput(keySchema, raw);
  const input = parseInput<RecordInput>(inputSchemas[kind], raw.body);
  const { facilityId, createdAt, revisedAt, revision, correctionReason, isVoided, ...fields } =
    input;
  return {
    kind,
    id,
    input,
    fields,
    // zod outputs keys in the schema's order, so equal content gives equal JSON.
    contentHash: computeHash(JSON.stringify([revision, correctionReason, isVoided, fields])),
    membership: authorizeFacility(caller, facilityId, STAFF_ROLES),
  };
}
