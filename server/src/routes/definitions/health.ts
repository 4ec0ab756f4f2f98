import { createRoute } from '@hono/zod-openapi';
import { emptyResponses } from './content.js';

export const getHealth = createRoute({
  method: 'get',
  path: '/health',
  tags: ['Operations'],
  security: [],
  summary: 'Answer 204 while PostgreSQL answers',
  responses: emptyResponses,
});
