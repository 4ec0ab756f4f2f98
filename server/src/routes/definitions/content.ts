import type { z } from '@hono/zod-openapi';
import { apiErrorSchema } from '../../schemas/common.js';

export function describeJsonBody<Schema>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

const refusalResponse = {
  description: 'A refusal or failure, identified by `code`.',
  content: { 'application/json': { schema: apiErrorSchema } },
};

export const errorResponses = { '4XX': refusalResponse, '5XX': refusalResponse };

export const emptyResponses = { 204: { description: 'Done.' }, ...errorResponses };

export function describeJsonResponses<Schema extends z.ZodType>(schema: Schema) {
  return {
    200: { description: 'Success.', content: { 'application/json': { schema } } },
    ...errorResponses,
  };
}
