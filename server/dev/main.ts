import { fileURLToPath } from 'node:url';
import { startServer } from '../src/server.js';
import { waitForStopSignal } from '../src/stopSignal.js';
import { DEV_DATABASE_URL, exitWithDatabaseHint, prepareDatabase } from './databases.js';
import { startInbox } from './inbox.js';
import { SAMPLE_MEMBERS, seedSampleTeam } from './sample/seedSampleTeam.js';
import { getDevServerOptions } from './serverOptions.js';

const mediaDirectory = fileURLToPath(new URL('../.media', import.meta.url));

await prepareDatabase(DEV_DATABASE_URL).catch(exitWithDatabaseHint);
await seedSampleTeam(DEV_DATABASE_URL, mediaDirectory);

const inbox = await startInbox(Number(process.env.INBOX_PORT ?? 4001), ({ to, code, subject }) => {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `E-mail to ${to}: ${subject}`);
});
const server = await startServer({
  ...getDevServerOptions(inbox.smtpUrl),
  databaseUrl: DEV_DATABASE_URL,
  mediaDirectory,
  port: Number(process.env.PORT ?? 4000),
});

console.log(`API       http://localhost:${server.port}`);
console.log(`API docs  http://localhost:${server.port}/docs`);
console.log(`Inbox     ${inbox.url}/messages`);
console.log('Test logins (each sign-in code is printed here):');
for (const { email, role } of Object.values(SAMPLE_MEMBERS)) console.log(`  ${email} (${role})`);

await waitForStopSignal();
await server.close();
await inbox.close();
