import { createRoute, z } from '@hono/zod-openapi';
import { MAX_BATCH_CHECKPOINT_COUNT } from '../../limits.js';
import { idParamsSchema, idSchema, nameSchema } from '../../schemas/common.js';
import { checkpointSchema } from '../../schemas/teams.js';
import { describeJsonBody, describeJsonResponses } from './content.js';

const MAX_ORDER = 1_000_000;

const tags = ['Checkpoints'];
const listResponses = describeJsonResponses(z.object({ checkpoints: z.array(checkpointSchema) }));

export const listCheckpoints = createRoute({
  method: 'get',
  path: '/facilities/{id}/checkpoints',
  tags,
  summary: 'List checkpoints in order, retired ones included (guards and supervisors)',
  request: { params: idParamsSchema },
  responses: listResponses,
});

export const listCheckpointNames = createRoute({
  method: 'get',
  path: '/facilities/{id}/checkpoint-names',
  tags,
  summary: 'List checkpoint names without their codes (clients too)',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(
    z.object({ checkpoints: z.array(z.object({ id: idSchema, name: nameSchema })) }),
  ),
});

export const createCheckpoint = createRoute({
  method: 'post',
  path: '/facilities/{id}/checkpoints',
  tags,
  summary: 'Append a checkpoint (supervisors)',
  request: { params: idParamsSchema, body: describeJsonBody(z.object({ name: nameSchema })) },
  responses: describeJsonResponses(checkpointSchema),
});

export const createCheckpoints = createRoute({
  method: 'post',
  path: '/facilities/{id}/checkpoints/batch',
  tags,
  summary: 'Append several checkpoints and return the new ones (supervisors)',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(
      z.object({ names: z.array(nameSchema).min(1).max(MAX_BATCH_CHECKPOINT_COUNT) }),
    ),
  },
  responses: listResponses,
});

export const reorderCheckpoints = createRoute({
  method: 'put',
  path: '/facilities/{id}/checkpoints/order',
  tags,
  summary: 'Reorder checkpoints and return all of them (supervisors)',
  description: 'Checkpoints that are not listed follow the listed ones, in their current order.',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(z.object({ checkpointIds: z.array(idSchema) })),
  },
  responses: listResponses,
});

export const updateCheckpoint = createRoute({
  method: 'patch',
  path: '/checkpoints/{id}',
  tags,
  summary: 'Rename, move, retire or restore a checkpoint, or replace its code (supervisors)',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(
      z.object({
        name: nameSchema.optional(),
        order: z.int().min(0).max(MAX_ORDER).optional(),
        active: z.boolean().optional(),
        replaceCode: z.boolean().optional(),
      }),
    ),
  },
  responses: describeJsonResponses(checkpointSchema),
});
