import { z } from '@hono/zod-openapi';
import { apiErrorSchema, idSchema, instantInputSchema } from './common.js';
import { chatTextSchema } from './recordInputs.js';
import { chatMessageSchema } from './storedRecords.js';

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('message'),
      id: idSchema,
      text: chatTextSchema,
      sentAt: instantInputSchema.optional(),
    }),
    z.object({ type: z.literal('ping') }),
  ])
  .openapi('ClientFrame');

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('message'), ...chatMessageSchema.shape }),
    z.object({ type: z.literal('ack'), record: chatMessageSchema }),
    z.object({ type: z.literal('error'), id: z.string().nullable(), ...apiErrorSchema.shape }),
    z.object({ type: z.literal('pong') }),
    z.object({ type: z.literal('records-changed') }),
  ])
  .openapi('ServerFrame');

export type ServerFrame = z.infer<typeof serverFrameSchema>;
