import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { prepareDatabase } from '../dev/databases.js';
import { createLogger } from '../src/logger.js';
import { ApiClient } from './support/apiClient.js';
import { openChat } from './support/chatSocket.js';
import { startPostgresCluster } from './support/postgresCluster.js';
import { startServerProcess } from './support/processes.js';
import { startTestServer } from './support/testServer.js';
import { UploadLoad } from './support/uploadLoad.js';

const RECORDS_PER_PHASE = 60;

let cluster: Awaited<ReturnType<typeof startPostgresCluster>>;

beforeAll(async () => {
  cluster = await startPostgresCluster();
  await prepareDatabase(cluster.databaseUrl);
});

afterAll(() => cluster.remove());

/** Starts two production processes under load, with a chat socket on the one that survives. */
async function startLoadedProcesses() {
  // This server only signs the team up, and provides the inbox and the media directory.
  const server = await startTestServer(cluster.databaseUrl, { logger: createLogger('silent') });
  const { supervisor, facilityId } = await server.createTeam();
  const [killedProcess, remainingProcess] = await Promise.all([
    startServerProcess(server),
    startServerProcess(server),
  ]);
  const client = new ApiClient(remainingProcess.apiUrl, supervisor.token);
  const chat = await openChat(client, facilityId);
  const load = new UploadLoad(
    [new ApiClient(killedProcess.apiUrl, supervisor.token), client],
    facilityId,
  );
  await load.waitForRecords(RECORDS_PER_PHASE);
  return { facilityId, killedProcess, client, chat, load };
}

describe.each(['fast', 'immediate'] as const)(
  'after kill -9 of one of two loaded processes, and a PostgreSQL restart in %s mode',
  (stopMode) => {
    async function runCrashes() {
      const { killedProcess, load, ...connections } = await startLoadedProcesses();
      killedProcess.child.kill('SIGKILL');
      await load.waitForRecords(RECORDS_PER_PHASE);
      await cluster.stop(stopMode);
      await cluster.start();
      await load.waitForRecords(RECORDS_PER_PHASE);
      await load.stop();
      expect(load.retryCount).toBeGreaterThan(0);
      return { load, ...connections };
    }

    test('the remaining process serves each acknowledged record once', async () => {
      const { client, facilityId, load } = await runCrashes();

      const storedIds = (await client.listRecords(facilityId)).map(({ id }) => id);

      expect(storedIds.toSorted()).toEqual(load.acknowledgedIds.toSorted());
    });

    test('the remaining process serves each acknowledged photo whole', async () => {
      const { client, load } = await runCrashes();

      expect(load.acknowledgedPhotos.size).toBeGreaterThan(0);
      for (const [photoKey, photo] of load.acknowledgedPhotos) {
        expect(photo.equals((await client.get(`/media/${photoKey}`)).body)).toBe(true);
      }
    });

    test('chat resumes on a socket that stayed open', async () => {
      const { chat } = await runCrashes();

      // A message sent before the listener is back arrives through the feed instead.
      await expect
        .poll(() => {
          chat.sendMessage('Back');
          return chat.listFrames('message').map(({ text }) => text);
        })
        .toContain('Back');
    });
  },
);
