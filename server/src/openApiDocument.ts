import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import * as account from './routes/definitions/account.js';
import * as auth from './routes/definitions/auth.js';
import * as chat from './routes/definitions/chat.js';
import * as checkpoints from './routes/definitions/checkpoints.js';
import * as facilities from './routes/definitions/facilities.js';
import * as health from './routes/definitions/health.js';
import * as media from './routes/definitions/media.js';
import * as members from './routes/definitions/members.js';
import * as records from './routes/definitions/records.js';
import * as subscription from './routes/definitions/subscription.js';
import { clientFrameSchema, serverFrameSchema } from './schemas/frames.js';
import { batchRecordInputSchema } from './schemas/recordInputs.js';

const routesByOperationId: Record<string, RouteConfig> = {
  ...health,
  ...auth,
  ...account,
  ...facilities,
  ...checkpoints,
  ...members,
  ...records,
  ...media,
  ...chat,
  ...subscription,
};

/** Builds the OpenAPI 3.1 document from the route definitions. Needs no database. */
export function createOpenApiDocument() {
  const app = new OpenAPIHono();
  const registry = app.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  registry.register('BatchRecordInput', batchRecordInputSchema);
  registry.register('ClientFrame', clientFrameSchema);
  registry.register('ServerFrame', serverFrameSchema);
  for (const [operationId, route] of Object.entries(routesByOperationId)) {
    registry.registerPath({ operationId, ...route });
  }
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Dutybook API', version: '1.0.0' },
    security: [{ session: [] }],
  });
}
