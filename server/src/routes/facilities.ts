import type { App, Dependencies } from '../dependencies.js';
import {
  authorizeFacility,
  authorizeOrganization,
  listReadableFacilityIds,
  SUPERVISOR_ROLES,
} from '../services/authorization.js';
import { createFacility, listFacilities, updateFacility } from '../services/facilities.js';
import * as routes from './definitions/facilities.js';

export function addFacilityRoutes(app: App, { database }: Dependencies): void {
  app.openapi(routes.listFacilities, async (c) => {
    const facilities = await listFacilities(database, listReadableFacilityIds(c.get('caller')));
    return c.json({ facilities }, 200);
  });

  app.openapi(routes.createFacility, async (c) => {
    const input = c.req.valid('json');
    authorizeOrganization(c.get('caller'), input.orgId, SUPERVISOR_ROLES);
    return c.json(await createFacility(database, input), 200);
  });

  app.openapi(routes.updateFacility, async (c) => {
    const { id } = c.req.valid('param');
    authorizeFacility(c.get('caller'), id, SUPERVISOR_ROLES);
    return c.json(await updateFacility(database, id, c.req.valid('json')), 200);
  });
}
