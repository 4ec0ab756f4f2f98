import { concurrently } from 'concurrently';
import { existsSync } from 'node:fs';
import { Client, DatabaseError } from 'pg';
import { TEST_LOGINS } from './testLogins';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/dutybook_dev';
const CONNECTION_TIMEOUT_MS = 5_000;
/** PostgreSQL's code for a missing database. The server's dev entry creates it. */
const INVALID_CATALOG_NAME = '3D000';

/** Resolves with one line that says what to install or set, or with null. */
async function findMissingPrerequisite(): Promise<string | null> {
  if (!existsSync('server/node_modules')) {
    return 'The server’s packages are not installed. Run "npm ci --prefix server".';
  }
  const client = new Client({
    connectionString: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.end();
    return null;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME) return null;
    const reason = error instanceof DatabaseError ? error.message : 'no answer';
    return `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL.`;
  }
}

async function startDevProcesses() {
  const errorMessage = await findMissingPrerequisite();
  if (errorMessage) {
    console.error(errorMessage);
    process.exit(1);
  }

  console.log(`
  Preview   http://localhost:5173
  API       http://localhost:4000
  Inbox     http://localhost:4001/messages
  Metro     http://localhost:8081
  Logins    ${Object.values(TEST_LOGINS).join(', ')}
            Sign-in codes appear here and beside the preview.
`);

  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev --prefix server', prefixColor: 'blue' },
      { name: 'metro', command: 'react-native start --no-interactive', prefixColor: 'magenta' },
      { name: 'preview', command: 'npm run --silent dev:preview', prefixColor: 'green' },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => (process.exitCode = 1));
}

void startDevProcesses();
