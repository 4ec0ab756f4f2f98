import { z } from '@hono/zod-openapi';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { idSchema, instantSchema, nameSchema } from './common.js';
import { shiftSchema } from './storedRecords.js';

export const roleSchema = z.enum(['guard', 'supervisor', 'client']).openapi('Role');

const accessShape = {
  orgId: idSchema,
  role: roleSchema,
  displayName: nameSchema,
  active: z.boolean(),
  facilityIds: z.array(idSchema).describe("For a supervisor, all of the organization's."),
};

export const membershipSchema = z
  .object({ ...accessShape, organizationName: nameSchema })
  .openapi('Membership');

export const memberSchema = z
  .object({ ...accessShape, userId: idSchema, email: z.string() })
  .openapi('Member');

export const meSchema = z
  .object({
    userId: idSchema,
    email: z.string(),
    memberships: z.array(membershipSchema),
    currentShift: z.union([shiftSchema, z.null()]),
  })
  .openapi('Me');

export const deletionEffectSchema = z
  .object({
    orgId: idSchema,
    name: nameSchema,
    effect: z.enum(['leave', 'delete', 'successor_required']),
    successors: z.array(z.object({ userId: idSchema, displayName: nameSchema })),
  })
  .openapi('DeletionEffect');

export const facilitySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: nameSchema,
    instructions: z.string().max(MAX_NOTE_LENGTH).nullable(),
    createdAt: instantSchema,
  })
  .openapi('Facility');

export const checkpointSchema = z
  .object({
    id: idSchema,
    facilityId: idSchema,
    name: nameSchema,
    code: z.string().describe('16 letters and digits. The QR code is `cp:<facilityId>:<code>`.'),
    order: z.int(),
    active: z.boolean(),
    createdAt: instantSchema,
    retiredAt: instantSchema.nullable().describe('Null while the checkpoint is active.'),
  })
  .openapi('Checkpoint');

export const subscriptionSchema = z
  .object({
    orgId: idSchema,
    plan: z.enum(['trial', 'active', 'lapsed']),
    trialEndsAt: instantSchema,
    paidUntil: instantSchema.nullable(),
  })
  .openapi('Subscription');

export type Role = z.infer<typeof roleSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Me = z.infer<typeof meSchema>;
export type DeletionEffect = z.infer<typeof deletionEffectSchema>;
export type Facility = z.infer<typeof facilitySchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
