import { OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import type { App, AppEnv, Dependencies } from './dependencies.js';
import { ApiError, toValidationError } from './errors.js';
import { MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES } from './limits.js';
import { authenticateCaller } from './middleware/authenticateCaller.js';
import { forbidCaching } from './middleware/forbidCaching.js';
import { createErrorHandler } from './middleware/handleError.js';
import { limitBody } from './middleware/limitBody.js';
import { logRequests } from './middleware/logRequests.js';
import { addAccountRoutes } from './routes/account.js';
import { addApiDocsRoutes } from './routes/apiDocs.js';
import { addChatRoute } from './routes/chat.js';
import { addCheckpointRoutes } from './routes/checkpoints.js';
import { addFacilityRoutes } from './routes/facilities.js';
import { addHealthRoute } from './routes/health.js';
import { addMediaRoutes } from './routes/media.js';
import { addMemberRoutes } from './routes/members.js';
import { addRecordRoutes } from './routes/records.js';
import { addSignInRoutes } from './routes/signIn.js';
import { addSubscriptionRoutes } from './routes/subscription.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Builds the HTTP application. A middleware applies only to the routes that are added after it. */
export function createApp(dependencies: Dependencies): App {
  const { database, logger, corsOrigins } = dependencies;
  const app = new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw toValidationError(result.error);
    },
  });
  app.onError(createErrorHandler(logger));
  app.notFound((c) => c.json(new ApiError('not_found').toJSON(), 404));
  app.use(logRequests(logger));
  app.use(forbidCaching);
  if (corsOrigins.length > 0) {
    const origin = corsOrigins.includes('*') ? '*' : corsOrigins;
    app.use(cors({ origin, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  }

  addHealthRoute(app, dependencies);
  addApiDocsRoutes(app);
  app.use('/auth/*', limitBody(MAX_JSON_BODY_BYTES));
  addSignInRoutes(app, dependencies);

  app.use(authenticateCaller(database));
  addChatRoute(app, dependencies);
  app.use('/media', limitBody(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES));
  addMediaRoutes(app, dependencies);

  app.use(limitBody(MAX_JSON_BODY_BYTES));
  app.on('GET', ['/facilities/:id/records', '/facilities/:id/history'], compress());
  addRecordRoutes(app, dependencies);
  addAccountRoutes(app, dependencies);
  addFacilityRoutes(app, dependencies);
  addCheckpointRoutes(app, dependencies);
  addMemberRoutes(app, dependencies);
  addSubscriptionRoutes(app, dependencies);
  return app;
}
