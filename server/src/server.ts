import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import { createApp } from './app.js';
import { ChatHub } from './chat/chatHub.js';
import { createDatabase } from './db/database.js';
import { listenForNotifications } from './db/notifications.js';
import type { Dependencies } from './dependencies.js';
import { MAX_SOCKET_FRAME_BYTES } from './limits.js';
import { createRateLimiter, DEFAULT_RATE_LIMITS, type RateLimits } from './services/rateLimiter.js';

const CHAT_SUBPROTOCOL = 'chat.v1';
const CLOSE_GOING_AWAY = 1001;
const SOCKET_IDLE_TIMEOUT_MS = 90_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;
/** Longer than the usual 60 s of a proxy, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerOptions extends Omit<
  Dependencies,
  'database' | 'rateLimiter' | 'chatHub' | 'socketIdleTimeoutMs'
> {
  databaseUrl: string;
  /** 0 picks a free port. */
  port: number;
  /** Defaults to every interface. */
  hostname?: string;
  rateLimits?: RateLimits;
  socketIdleTimeoutMs?: number;
}

export interface RunningServer {
  port: number;
  /** Stops accepting, gives requests under way 10 seconds to finish, and releases everything. */
  close(): Promise<void>;
}

async function drainConnections(httpServer: Server, socketServer: WebSocketServer): Promise<void> {
  const closed = once(httpServer, 'close');
  httpServer.close();
  for (const socket of socketServer.clients) socket.close(CLOSE_GOING_AWAY);
  // `close` ends only the connections that are idle now, not those that become idle later.
  const poll = setInterval(() => httpServer.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const deadline = setTimeout(() => {
    httpServer.closeAllConnections();
    for (const socket of socketServer.clients) socket.terminate();
  }, SHUTDOWN_TIMEOUT_MS);
  await closed;
  clearInterval(poll);
  clearTimeout(deadline);
}

/** Starts the API on a migrated database. Rejects when PostgreSQL or the port is unavailable. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, logger, port, hostname, rateLimits = DEFAULT_RATE_LIMITS } = options;
  await mkdir(options.mediaDirectory, { recursive: true });
  const database = createDatabase(databaseUrl, logger);
  const chatHub = new ChatHub(database, logger);
  const app = createApp({
    ...options,
    database,
    chatHub,
    rateLimiter: createRateLimiter(database, rateLimits),
    socketIdleTimeoutMs: options.socketIdleTimeoutMs ?? SOCKET_IDLE_TIMEOUT_MS,
  });
  const stopListening = await listenForNotifications(databaseUrl, chatHub, logger);

  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_SOCKET_FRAME_BYTES,
    // The default echoes the first subprotocol, which could be the token.
    handleProtocols: (protocols) => protocols.has(CHAT_SUBPROTOCOL) && CHAT_SUBPROTOCOL,
  });
  const httpServer = serve({
    fetch: app.fetch,
    port,
    hostname,
    websocket: { server: socketServer },
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
  }) as Server;
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      await drainConnections(httpServer, socketServer);
      await stopListening();
      await database.$client.end();
    },
  };
}
