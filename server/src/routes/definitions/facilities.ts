import { createRoute, z } from '@hono/zod-openapi';
import { MAX_NOTE_LENGTH } from '../../limits.js';
import {
  createOptionalTextSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from '../../schemas/common.js';
import { facilitySchema } from '../../schemas/teams.js';
import { describeJsonBody, describeJsonResponses } from './content.js';

const tags = ['Facilities'];

export const listFacilities = createRoute({
  method: 'get',
  path: '/facilities',
  tags,
  summary: 'List the facilities that the caller can read',
  responses: describeJsonResponses(z.object({ facilities: z.array(facilitySchema) })),
});

export const createFacility = createRoute({
  method: 'post',
  path: '/facilities',
  tags,
  summary: 'Create a facility (supervisors)',
  request: { body: describeJsonBody(z.object({ orgId: idSchema, name: nameSchema })) },
  responses: describeJsonResponses(facilitySchema),
});

export const updateFacility = createRoute({
  method: 'patch',
  path: '/facilities/{id}',
  tags,
  summary: 'Change the name or the standing instructions (supervisors)',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(
      z.object({
        name: nameSchema.optional(),
        instructions: createOptionalTextSchema(MAX_NOTE_LENGTH).exactOptional(),
      }),
    ),
  },
  responses: describeJsonResponses(facilitySchema),
});
