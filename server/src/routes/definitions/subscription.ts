import { createRoute, z } from '@hono/zod-openapi';
import { createTextSchema, idSchema } from '../../schemas/common.js';
import { subscriptionSchema } from '../../schemas/teams.js';
import { describeJsonBody, describeJsonResponses } from './content.js';

const MAX_RECEIPT_LENGTH = 32_000;

const tags = ['Subscription'];
const organizationSchema = z.object({
  orgId: idSchema.optional().describe('Optional for a user with one membership.'),
});

export const getSubscription = createRoute({
  method: 'get',
  path: '/subscription',
  tags,
  summary: "Get an organization's plan (guards and supervisors)",
  request: { query: organizationSchema },
  responses: describeJsonResponses(subscriptionSchema),
});

export const redeemReceipt = createRoute({
  method: 'post',
  path: '/subscription/receipt',
  tags,
  summary: 'Extend the paid period with a store-signed transaction (supervisors)',
  request: {
    body: describeJsonBody(
      organizationSchema.extend({ receipt: createTextSchema(MAX_RECEIPT_LENGTH) }),
    ),
  },
  responses: describeJsonResponses(subscriptionSchema),
});
