import { beforeEach, describe, expect, test } from 'vitest';
import { createDatabase, runTransaction, type Database } from '../src/db/database.js';
import { isDatabaseUnavailable } from '../src/db/errors.js';
import { createLogger } from '../src/logger.js';
import { createMailer } from '../src/mail/mailer.js';
import type { ServerOptions } from '../src/server.js';
import { DEFAULT_RATE_LIMITS } from '../src/services/rateLimiter.js';
import { ApiClient } from './support/apiClient.js';
import { buildChatMessage, buildEmail, buildLogNote } from './support/builders.js';
import { openChat } from './support/chatSocket.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { matchRefusal, startTestServer, useTestServer, type Team } from './support/testServer.js';

const QUERY_TIMEOUT_MS = 100;

const server = useTestServer();
let team: Team;
let proxy: Awaited<ReturnType<typeof startTcpProxy>>;
let client: ApiClient;

/** Starts a second server on the same database, and returns the supervisor's client for it. */
async function startSecondServer(overrides: Partial<ServerOptions>) {
  const { instance } = await startTestServer(server.databaseUrl, {
    logger: createLogger('silent'),
    ...overrides,
  });
  return new ApiClient(instance.apiUrl, team.supervisor.token);
}

beforeEach(async () => {
  team = await server.createTeam();
});

describe('a PostgreSQL outage', () => {
  beforeEach(async () => {
    proxy = await startTcpProxy(server.databaseUrl);
    client = await startSecondServer({ databaseUrl: proxy.url });
  });

  test('turns the health check from 204 to 503', async () => {
    expect((await client.get('/health')).status).toBe(204);

    proxy.interrupt();

    expect(await client.get('/health')).toMatchObject(matchRefusal(503, 'unavailable'));
  });

  test('gives a write a status that the phone retries, and the retry succeeds', async () => {
    const note = buildLogNote(team.facilityId);
    proxy.interrupt();
    expect(await client.putRecord(note)).toMatchObject(matchRefusal(503, 'unavailable'));

    proxy.restore();

    expect((await client.putRecord(note)).status).toBe(200);
  });

  test('leaks no pooled connection when it interrupts BEGIN', async () => {
    const database = createDatabase(proxy.url, createLogger('silent'));
    await database.execute('SELECT 1');

    proxy.interrupt();
    await expect(runTransaction(database, async () => {})).rejects.toThrow('begin');

    await expect.poll(() => database.$client.totalCount).toBe(0);
  });

  test('ends with sockets told to catch up, and chat resumes', async () => {
    const chat = await openChat(client, team.facilityId);
    proxy.interrupt();

    proxy.restore();
    await chat.waitForFrames('records-changed');
    await team.supervisor.putRecord(buildChatMessage(team.facilityId, { text: 'Back' }));

    expect(await chat.waitForFrames('message')).toMatchObject([{ text: 'Back' }]);
  });

  test('ends with the sockets of a session that was signed out meanwhile closed', async () => {
    const chat = await openChat(client, team.facilityId);
    proxy.interrupt();
    await team.supervisor.post('/auth/sign-out');

    proxy.restore();

    expect(await chat.closed).toBe(1008);
  });
});

describe('a PostgreSQL connection that stops answering', () => {
  let database: Database;

  beforeEach(async () => {
    proxy = await startTcpProxy(server.databaseUrl);
    const url = new URL(proxy.url);
    url.searchParams.set('query_timeout', String(QUERY_TIMEOUT_MS));
    database = createDatabase(url.href, createLogger('silent'));
    (await database.$client.connect()).release();
    proxy.stallConnections();
  });

  test('fails its query as an outage', async () => {
    await expect(database.execute('SELECT 1')).rejects.toSatisfy(isDatabaseUnavailable);
  });

  test('leaves the pool after a query', async () => {
    await Promise.allSettled([database.execute('SELECT 1')]);

    expect(database.$client.totalCount).toBe(0);
  });

  test('leaves the pool after a transaction', async () => {
    await Promise.allSettled([runTransaction(database, async () => {})]);

    expect(database.$client.totalCount).toBe(0);
  });
});

describe('an SMTP outage', () => {
  beforeEach(async () => {
    proxy = await startTcpProxy(server.instance.inbox.smtpUrl);
    client = await startSecondServer({
      mailer: createMailer(proxy.url, 'no-reply@example.test'),
      rateLimits: { ...DEFAULT_RATE_LIMITS, codesPerAddress: 2 },
    });
    proxy.interrupt();
  });

  test('gives sign-in a clear error', async () => {
    expect(await client.post('/auth/code', { email: buildEmail() })).toMatchObject(
      matchRefusal(503, 'mail_unavailable'),
    );
  });

  test('leaves the code that was already delivered valid', async () => {
    const { email } = (await team.inviteMember()).body;
    const code = await server.requestCode(email);

    await client.post('/auth/code', { email });

    expect((await client.post('/auth/verify', { email, code })).status).toBe(200);
  });

  test("does not use up an address's codes for the hour", async () => {
    const email = buildEmail();
    await client.post('/auth/code', { email });
    await client.post('/auth/code', { email });

    proxy.restore();

    expect((await client.post('/auth/code', { email })).status).toBe(204);
  });

  test('does not stop a deletion that names a successor', async () => {
    const successors = [{ orgId: team.orgId, userId: (await team.addMember()).userId }];

    expect((await client.request('DELETE', '/me', { successors })).status).toBe(204);
  });

  test('leaves an invitation unsaved, so that it can be sent again', async () => {
    const invitation = { email: buildEmail(), displayName: 'Desk', role: 'guard', facilityIds: [] };
    expect(await client.post(team.membersPath, invitation)).toMatchObject(
      matchRefusal(503, 'mail_unavailable'),
    );

    proxy.restore();

    expect((await client.post(team.membersPath, invitation)).status).toBe(200);
  });
});
