import type { App, Dependencies } from '../dependencies.js';
import * as routes from './definitions/health.js';

export function addHealthRoute(app: App, { database }: Dependencies): void {
  app.openapi(routes.getHealth, async (c) => {
    await database.execute('SELECT 1');
    return c.body(null, 204);
  });
}
