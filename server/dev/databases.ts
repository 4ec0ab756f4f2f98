import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getConnectionOptions } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/dutybook_dev';

const DUPLICATE_DATABASE = '42P04';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs the statement for the database in `databaseUrl`, from the server's `postgres` database. */
async function administerDatabase(databaseUrl: string, buildStatement: (name: string) => string) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const client = new pg.Client(getConnectionOptions(replaceDatabaseName(databaseUrl, 'postgres')));
  await client.connect();
  try {
    await client.query(buildStatement(pg.escapeIdentifier(name)));
  } finally {
    await client.end();
  }
}

function createEmptyDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the database in `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createEmptyDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE)) throw error;
  }
  await migrateDatabase(databaseUrl);
}

/**
 * Creates a database with a random name on the PostgreSQL server of `DEV_DATABASE_URL`. Calls `load`
 * with its URL while it is empty, then migrates it.
 */
export async function createTemporaryDatabase(load?: (databaseUrl: string) => unknown) {
  const name = `dutybook_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createEmptyDatabase(url);
  await load?.(url);
  await migrateDatabase(url);
  return {
    url,
    drop: () => administerDatabase(url, (name) => `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Prints one line about a failure to prepare a database, and exits with 1. */
export function exitWithDatabaseHint(error: NodeJS.ErrnoException): never {
  const reason = error.message.split('\n')[0] || error.code;
  console.error(`Cannot use PostgreSQL (${reason}). Start it, or set DATABASE_URL to its address.`);
  process.exit(1);
}
