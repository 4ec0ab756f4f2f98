// A disposable server for other test suites: `node --import tsx dev/testServer.ts [--seed]`.
// Prints `{apiUrl, inboxUrl, databaseUrl}` as one JSON line when ready. On SIGTERM, or when stdin
// closes, it drops its database and exits.
import { once } from 'node:events';
import { waitForStopSignal } from '../src/stopSignal.js';
import { createTemporaryDatabase, exitWithDatabaseHint } from './databases.js';
import { seedSampleTeam } from './sample/seedSampleTeam.js';
import { startTemporaryServer } from './temporaryServer.js';

const stopRequested = Promise.race([waitForStopSignal(), once(process.stdin.resume(), 'end')]);

const database = await createTemporaryDatabase().catch(exitWithDatabaseHint);
try {
  const server = await startTemporaryServer(database.url);
  if (process.argv.includes('--seed')) await seedSampleTeam(database.url, server.mediaDirectory);
  console.log(
    JSON.stringify({
      apiUrl: server.apiUrl,
      inboxUrl: server.inbox.url,
      databaseUrl: database.url,
    }),
  );
  await stopRequested;
  await server.close();
} finally {
  await database.drop();
}
process.exit(0);
