import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string | null;
  receivedAt: string;
}

async function parseMessage(source: Buffer, to: string): Promise<InboxMessage> {
  const { subject = '', text = '', html = '' } = await PostalMime.parse(source);
  const code = /^\d{6}$/m.exec(text)?.[0] ?? null;
  return { to, subject, text, html, code, receivedAt: new Date().toISOString() };
}

/**
 * Starts an SMTP server on loopback that keeps its mail in memory, and serves that mail, newest
 * first, at `GET /messages?to=<email>` on `httpPort`.
 */
export async function startInbox(httpPort: number, onMessage?: (message: InboxMessage) => void) {
  const messages: InboxMessage[] = [];
  const listMessages = (to?: string) =>
    messages.filter((message) => !to || message.to === to.trim().toLowerCase()).reverse();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => parseMessage(source, envelope.rcptTo[0]?.address ?? ''))
        .then((message) => {
          messages.push(message);
          onMessage?.(message);
          callback();
        }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error('Inbox SMTP error:', error));
  const smtpListener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(smtpListener, 'listening');

  const app = new Hono()
    .use(cors())
    .get('/messages', (c) => c.json({ messages: listMessages(c.req.query('to')) }));
  const httpServer = serve({
    fetch: app.fetch,
    port: httpPort,
    hostname: LOOPBACK_ADDRESS,
    // No idle timeout: a busy client could reuse a connection without noticing that it was closed.
    serverOptions: { keepAliveTimeout: 0 },
  }) as Server;
  await once(httpServer, 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`,
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${(smtpListener.address() as AddressInfo).port}`,
    listMessages,
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
