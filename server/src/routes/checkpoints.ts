import { getOnlyRow } from '../db/database.js';
import type { App, Dependencies } from '../dependencies.js';
import {
  ALL_ROLES,
  authorizeFacility,
  STAFF_ROLES,
  SUPERVISOR_ROLES,
} from '../services/authorization.js';
import {
  appendCheckpoints,
  getCheckpoint,
  listCheckpoints,
  reorderCheckpoints,
  updateCheckpoint,
} from '../services/checkpoints.js';
import * as routes from './definitions/checkpoints.js';

export function addCheckpointRoutes(app: App, { database }: Dependencies): void {
  app.openapi(routes.listCheckpoints, async (c) => {
    const { id: facilityId } = c.req.valid('param');
    authorizeFacility(c.get('caller'), facilityId, STAFF_ROLES);
    return c.json({ checkpoints: await listCheckpoints(database, facilityId) }, 200);
  });

  app.openapi(routes.listCheckpointNames, async (c) => {
    const { id: facilityId } = c.req.valid('param');
    authorizeFacility(c.get('caller'), facilityId, ALL_ROLES);
    const checkpoints = await listCheckpoints(database, facilityId);
    return c.json({ checkpoints: checkpoints.map(({ id, name }) => ({ id, name })) }, 200);
  });

  app.openapi(routes.createCheckpoint, async (c) => {
    const { id: facilityId } = c.req.valid('param');
    authorizeFacility(c.get('caller'), facilityId, SUPERVISOR_ROLES);
    const checkpoints = await appendCheckpoints(database, facilityId, [c.req.valid('json').name]);
    return c.json(getOnlyRow(checkpoints), 200);
  });

  app.openapi(routes.createCheckpoints, async (c) => {
    const { id: facilityId } = c.req.valid('param');
    authorizeFacility(c.get('caller'), facilityId, SUPERVISOR_ROLES);
    const checkpoints = await appendCheckpoints(database, facilityId, c.req.valid('json').names);
    return c.json({ checkpoints }, 200);
  });

  app.openapi(routes.reorderCheckpoints, async (c) => {
    const { id: facilityId } = c.req.valid('param');
    authorizeFacility(c.get('caller'), facilityId, SUPERVISOR_ROLES);
    const { checkpointIds } = c.req.valid('json');
    const checkpoints = await reorderCheckpoints(database, facilityId, checkpointIds);
    return c.json({ checkpoints }, 200);
  });

  app.openapi(routes.updateCheckpoint, async (c) => {
    const { id, facilityId } = await getCheckpoint(database, c.req.valid('param').id);
    authorizeFacility(c.get('caller'), facilityId, SUPERVISOR_ROLES);
    return c.json(await updateCheckpoint(database, id, c.req.valid('json')), 200);
  });
}
