import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer, type ServerOptions } from '../src/server.js';
import { LOOPBACK_ADDRESS, startInbox } from './inbox.js';
import { getDevServerOptions } from './serverOptions.js';

/** Starts the API and an inbox on free loopback ports, with a media directory that `close` removes. */
export async function startTemporaryServer(
  databaseUrl: string,
  overrides: Partial<ServerOptions> = {},
) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'dutybook-media-'));
  const inbox = await startInbox(0);
  const server = await startServer({
    ...getDevServerOptions(inbox.smtpUrl),
    databaseUrl,
    mediaDirectory,
    port: 0,
    hostname: LOOPBACK_ADDRESS,
    ...overrides,
  });
  return {
    apiUrl: `http://${LOOPBACK_ADDRESS}:${server.port}`,
    inbox,
    mediaDirectory,
    async close() {
      await server.close();
      await inbox.close();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
