import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../schemas/common.js';
import { errorResponses } from './content.js';

export const openChatSocket = createRoute({
  method: 'get',
  path: '/ws/chat',
  tags: ['Chat'],
  summary: "Open the facility's WebSocket (guards and supervisors)",
  description:
    'Frames are `ClientFrame` and `ServerFrame`. The token goes in `Authorization`, or in the ' +
    'subprotocols `chat.v1, bearer.<token>`.',
  request: { query: z.object({ facility: idSchema }) },
  responses: { 101: { description: 'The socket is open.' }, ...errorResponses },
});
