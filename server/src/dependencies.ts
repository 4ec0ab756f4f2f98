import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';
import type { ChatHub } from './chat/chatHub.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mail/mailer.js';
import type { RateLimiter } from './services/rateLimiter.js';
import type { ReceiptVerifier } from './services/receiptVerifier.js';
import type { Caller } from './services/sessions.js';

/** Everything that route handlers use. `startServer` builds it from an entry point's options. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  chatHub: ChatHub;
  verifyReceipt: ReceiptVerifier;
  mediaDirectory: string;
  /** Browser origins that may call the API. `*` allows any. */
  corsOrigins: string[];
  /** Addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  socketIdleTimeoutMs: number;
}

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { caller: Caller };
}

export type App = OpenAPIHono<AppEnv>;
