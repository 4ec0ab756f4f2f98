import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import { getConnectionOptions, type Queryable } from './database.js';

export const NOTIFICATION_CHANNEL = 'dutybook_events';

const RECONNECT_DELAY_MS = 500;

/** Payloads hold ids only: `NOTIFY` refuses 8,000 bytes, which one chat message can exceed. */
export interface RecordsNotification {
  type: 'records';
  facilityId: string;
  chatMessageIds: string[];
  hasOtherKinds: boolean;
}

export type Notification = RecordsNotification | { type: 'access'; userId: string };

/** Makes every process check the sockets of `userId` again, once the transaction commits. */
export async function notifyAccessChanged(database: Queryable, userId: string): Promise<void> {
  const payload = JSON.stringify({ type: 'access', userId } satisfies Notification);
  await database.execute(sql`SELECT pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`);
}

export interface NotificationHandler {
  handleNotification(notification: Notification): void;
  /** Called after a lost connection is restored. Notifications sent meanwhile were missed. */
  handleReconnect(): void;
}

/** Listens on a dedicated connection, which reconnects until the returned function is called. */
export async function listenForNotifications(
  databaseUrl: string,
  handler: NotificationHandler,
  logger: Logger,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connectListener() {
    client = new pg.Client(getConnectionOptions(databaseUrl));
    client.on('error', (error) => logger.warn({ error }, 'LISTEN connection lost'));
    client.on('notification', ({ payload = '' }) => {
      handler.handleNotification(JSON.parse(payload) as Notification);
    });
    await client.connect();
    await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  async function reconnectListener() {
    try {
      await connectListener();
      logger.info('LISTEN connection restored');
      handler.handleReconnect();
    } catch (error) {
      logger.warn({ error }, 'LISTEN reconnect failed');
      void client.end();
      scheduleReconnect();
    }
  }

  function scheduleReconnect() {
    if (!isStopped) reconnectTimer = setTimeout(() => void reconnectListener(), RECONNECT_DELAY_MS);
  }

  await connectListener();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
