import { upgradeWebSocket } from '@hono/node-server';
import type { WebSocket } from 'ws';
import { ChatConnection } from '../chat/chatConnection.js';
import type { App, Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { authorizeFacility, STAFF_ROLES } from '../services/authorization.js';
import * as routes from './definitions/chat.js';

export function addChatRoute(app: App, dependencies: Dependencies): void {
  app.openapi(routes.openChatSocket, (c) => {
    const caller = c.get('caller');
    const { facility: facilityId } = c.req.valid('query');
    authorizeFacility(caller, facilityId, STAFF_ROLES);
    if (c.req.header('upgrade')?.toLowerCase() !== 'websocket') {
      throw new ApiError('validation_failed', 'Upgrade: must be websocket');
    }
    return upgradeWebSocket(c, {
      onOpen: (_event, { raw }) =>
        new ChatConnection(dependencies, raw as WebSocket, facilityId, caller).start(),
    });
  });
}
