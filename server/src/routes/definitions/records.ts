import { createRoute, z } from '@hono/zod-openapi';
import { MAX_BATCH_RECORD_COUNT } from '../../limits.js';
import {
  apiErrorSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  pageQuerySchema,
} from '../../schemas/common.js';
import { recordKeySchema } from '../../schemas/recordInputs.js';
import {
  recordKindSchema,
  recordVersionSchema,
  storedRecordSchema,
} from '../../schemas/storedRecords.js';
import { describeJsonBody, describeJsonResponses } from './content.js';

const tags = ['Records'];

const DEVICE_TIME_DESCRIPTION =
  'Send the device clock as an ISO 8601 `X-Device-Time` header to have `clockOffsetMs` stored.';

// The schema of a record depends on its kind, and a batch reports errors per item. These two bodies
// are therefore only documented here, and `writeRecords` validates them.
export const putRecord = createRoute({
  method: 'put',
  path: '/records/{kind}/{id}',
  tags,
  summary: 'Store one version of a record and return the current version',
  description: DEVICE_TIME_DESCRIPTION,
  request: {
    params: recordKeySchema,
    body: describeJsonBody({ $ref: '#/components/schemas/RecordInput' }),
  },
  responses: describeJsonResponses(storedRecordSchema),
});

const batchResultSchema = z
  .union([
    z.object({ id: z.string(), record: storedRecordSchema }),
    z.object({ id: z.string(), error: apiErrorSchema }),
  ])
  .openapi('BatchResult');

export const putRecordBatch = createRoute({
  method: 'post',
  path: '/records/batch',
  tags,
  summary: 'Store up to 100 versions, with one result each in request order',
  description: DEVICE_TIME_DESCRIPTION,
  request: {
    body: describeJsonBody({
      type: 'object' as const,
      required: ['records'],
      properties: {
        records: {
          type: 'array' as const,
          maxItems: MAX_BATCH_RECORD_COUNT,
          items: { $ref: '#/components/schemas/BatchRecordInput' },
        },
      },
    }),
  },
  responses: describeJsonResponses(z.object({ results: z.array(batchResultSchema) })),
});

export const listRevisions = createRoute({
  method: 'get',
  path: '/records/{kind}/{id}/revisions',
  tags,
  summary: 'List every stored version of a record, oldest first',
  request: { params: recordKeySchema },
  responses: describeJsonResponses(z.object({ versions: z.array(recordVersionSchema) })),
});

export const getFeed = createRoute({
  method: 'get',
  path: '/facilities/{id}/records',
  tags,
  summary: 'Read the change feed after the cursor `since`',
  request: {
    params: idParamsSchema,
    query: z.object({
      since: z
        .string()
        .regex(/^\d{1,15}$/, 'must be a cursor from an earlier response')
        .optional(),
      limit: pageQuerySchema.shape.limit,
    }),
  },
  responses: describeJsonResponses(
    z
      .object({ records: z.array(storedRecordSchema), cursor: z.string(), hasMore: z.boolean() })
      .openapi('FeedPage'),
  ),
});

export const getHistory = createRoute({
  method: 'get',
  path: '/facilities/{id}/history',
  tags,
  summary: 'Read records by event time, newest first',
  request: {
    params: idParamsSchema,
    query: z
      .object({
        from: instantInputSchema.optional().describe('Inclusive.'),
        to: instantInputSchema.optional().describe('Exclusive.'),
        kind: recordKindSchema.optional(),
        userId: idSchema.optional(),
        ...pageQuerySchema.shape,
      })
      .refine(({ from, to }) => !from || !to || from <= to, {
        path: ['to'],
        message: 'must not be before from',
      }),
  },
  responses: describeJsonResponses(
    z
      .object({
        records: z.array(storedRecordSchema),
        nextPage: z.string().nullable(),
        cursor: z.string().describe('The feed position, read before this page.'),
      })
      .openapi('HistoryPage'),
  ),
});
