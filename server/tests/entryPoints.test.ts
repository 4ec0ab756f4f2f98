import { once } from 'node:events';
import { request } from 'node:http';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { seedSampleTeam } from '../dev/sample/seedSampleTeam.js';
import { ApiClient } from './support/apiClient.js';
import { buildEmail } from './support/builders.js';
import { openChat } from './support/chatSocket.js';
import { runScript, startScript, startServerProcess } from './support/processes.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

describe('the production entry', () => {
  test('names each missing setting and exits', () => {
    const result = runScript(['src/main.ts'], {
      DATABASE_URL: server.databaseUrl,
      MAIL_FROM: 'a@example.test',
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: 'SMTP_URL is not set\nMEDIA_DIRECTORY is not set\nPORT is not set\n',
    });
  });

  test('allows no browser origin by default', async () => {
    const { apiUrl } = await startServerProcess(server);

    const { headers } = await fetch(`${apiUrl}/health`, {
      headers: { origin: 'https://example.test' },
    });

    expect(headers.get('access-control-allow-origin')).toBeNull();
  });

  test('closes its sockets on SIGTERM', async () => {
    const { supervisor, facilityId } = await server.createTeam();
    const { apiUrl, child } = await startServerProcess(server);
    const chat = await openChat(new ApiClient(apiUrl, supervisor.token), facilityId);

    child.kill('SIGTERM');

    expect(await chat.closed).toBe(1001);
  });

  test('finishes a request that is under way at SIGTERM', async () => {
    const { apiUrl, child } = await startServerProcess(server);
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const unfinished = request(`${apiUrl}/auth/code`, { method: 'POST', headers });
    await once(unfinished, 'continue');

    child.kill('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${apiUrl}/health`)).rejects.toThrow(), 5_000);
    unfinished.end(JSON.stringify({ email: buildEmail() }));

    const [response] = await once(unfinished, 'response');
    expect(response.statusCode).toBe(204);
  });

  test('exits with 0 on SIGTERM', async () => {
    const { child, exited } = await startServerProcess(server);

    child.kill('SIGTERM');

    expect(await exited).toBe(0);
  });
});

test('the dev entry says in one line what to set when PostgreSQL is unreachable', async () => {
  const proxy = await startTcpProxy(server.databaseUrl);
  await proxy.close();

  const { status, stderr } = runScript(['dev/main.ts'], { DATABASE_URL: proxy.url });

  expect(status).toBe(1);
  expect(stderr).toMatch(/^.*set DATABASE_URL.*\n$/);
});

describe('the test entry', () => {
  test('seeds a team whose guard signs in with the code from the inbox', async () => {
    const { apiUrl, inboxUrl } = (await startScript(['dev/testServer.ts', '--seed'], process.env))
      .readyLine;
    const email = 'guard@dutybook.test';

    await new ApiClient(apiUrl).post('/auth/code', { email });
    const [{ code }] = (await new ApiClient(inboxUrl).get(`/messages?to=${email}`)).body.messages;
    const { token } = (await new ApiClient(apiUrl).post('/auth/verify', { email, code })).body;

    expect((await new ApiClient(apiUrl, token).get('/facilities')).body.facilities).toMatchObject([
      { name: 'Harbour View Towers' },
    ]);
  });

  test('still refuses an SVG upload after drawing the sample photos', async () => {
    await seedSampleTeam(server.databaseUrl, server.instance.mediaDirectory);
    const { supervisor, facilityId } = await server.createTeam();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    expect((await supervisor.uploadPhoto(facilityId, svg)).body.code).toBe('invalid_photo');
  });

  test('drops its database when stdin closes', async () => {
    const { child, exited, readyLine } = await startScript(['dev/testServer.ts'], process.env);

    child.stdin.end();
    await exited;

    await expect(new pg.Client(readyLine.databaseUrl).connect()).rejects.toThrow('does not exist');
  });
});
