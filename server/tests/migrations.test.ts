import { expect, test } from 'vitest';
import { migrateDatabase } from '../src/db/migrate.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

test('migrating an up-to-date database changes nothing', async () => {
  const listMigrations = () => server.query('SELECT hash FROM drizzle.__drizzle_migrations');
  const applied = await listMigrations();

  await migrateDatabase(server.databaseUrl);

  expect(await listMigrations()).toEqual(applied);
});
