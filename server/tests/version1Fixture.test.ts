import { cp, readFile } from 'node:fs/promises';
import pg from 'pg';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import expected from './fixtures/v1/expected.json' with { type: 'json' };
import { buildLogNote } from './support/builders.js';
import { startTestServer, type TestServer, type User } from './support/testServer.js';

const FIXTURE_DIRECTORY = new URL('fixtures/v1/', import.meta.url);
const { facilityId, photoKey, responses } = expected;

let server: TestServer;
let supervisor: User;

async function loadDump(databaseUrl: string): Promise<void> {
  const dump = await readFile(new URL('database.sql', FIXTURE_DIRECTORY), 'utf8');
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}

beforeEach(async () => {
  const { url, drop } = await createTemporaryDatabase(loadDump);
  onTestFinished(drop);
  server = await startTestServer(url);
  const { mediaDirectory } = server.instance;
  await cp(new URL('media', FIXTURE_DIRECTORY), mediaDirectory, { recursive: true });
  supervisor = await server.signIn('supervisor@example.test');
});

test('a migrated version 1 database gives every value that version 1 served', async () => {
  for (const [path, expectedBody] of Object.entries(responses)) {
    expect((await supervisor.get(path)).body, path).toMatchObject(expectedBody);
  }
});

test('a version 1 photo is served unchanged', async () => {
  const photo = await readFile(new URL(`media/${facilityId}/${photoKey}`, FIXTURE_DIRECTORY));

  expect((await supervisor.get(`/media/${photoKey}`)).body).toEqual(photo);
});

test('a replay of any version 1 record changes nothing', async () => {
  const guard = await server.signIn('guard@example.test');
  const records = await guard.listRecords(facilityId);

  for (const record of records) {
    const author = record.userId === guard.userId ? guard : supervisor;
    expect((await author.putRecord(record)).body).toEqual(record);
  }
});

test('a new record continues the version 1 feed', async () => {
  const { cursor } = (await supervisor.get(`/facilities/${facilityId}/records`)).body;
  const note = buildLogNote(facilityId);

  await supervisor.putRecord(note);

  expect(await supervisor.listRecords(facilityId, cursor)).toMatchObject([{ id: note.id }]);
});
