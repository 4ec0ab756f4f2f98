import { execFileSync } from 'node:child_process';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { findPostgresProgram } from '../dev/postgresPrograms.js';
import { ApiClient } from './support/apiClient.js';
import { buildClockOut, buildLogNote, buildShift } from './support/builders.js';
import { runScript } from './support/processes.js';
import { startTestServer, useTestServer, type Team } from './support/testServer.js';

const server = useTestServer();
let team: Team;

beforeEach(async () => {
  team = await server.createTeam();
});

function createBackup(): Buffer {
  return execFileSync(findPostgresProgram('pg_dump'), ['--format=custom', server.databaseUrl]);
}

/** Restores the database as documented, and returns the supervisor's client for the new server. */
async function restoreBackup(backup: Buffer): Promise<ApiClient> {
  const { url, drop } = await createTemporaryDatabase((databaseUrl) => {
    const args = ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`];
    execFileSync(findPostgresProgram('pg_restore'), args, { input: backup });
  });
  onTestFinished(drop);
  expect(runScript(['src/commands/advanceFeeds.ts'], { DATABASE_URL: url }).status).toBe(0);
  return new ApiClient((await startTestServer(url)).instance.apiUrl, team.supervisor.token);
}

/** Stores a note through `client`, and returns the feed cursor of a phone that has read it. */
async function putNote(client: ApiClient): Promise<string> {
  return String((await client.putRecord(buildLogNote(team.facilityId))).body.sequenceNumber);
}

test('a restored server serves the records of the backup unchanged', async () => {
  await putNote(team.supervisor);

  const restored = await restoreBackup(createBackup());

  expect(await restored.listRecords(team.facilityId)).toEqual(
    await team.supervisor.listRecords(team.facilityId),
  );
});

test.each([
  ['had records', () => putNote(team.supervisor)],
  ['had none', () => undefined],
])(
  'a phone that read past the backup gets new records of a facility that %s',
  async (_description, prepareFacility) => {
    await prepareFacility();
    const backup = createBackup();
    const cursor = await putNote(team.supervisor);

    const restored = await restoreBackup(backup);
    await putNote(restored);

    expect(await restored.listRecords(team.facilityId, cursor)).toHaveLength(1);
  },
);

test('a phone gets new records after a second restore of the same backup', async () => {
  const backup = createBackup();
  const cursor = await putNote(await restoreBackup(backup));

  const restored = await restoreBackup(backup);
  await putNote(restored);

  expect(await restored.listRecords(team.facilityId, cursor)).toHaveLength(1);
});

test('a phone sees a shift open again when its clock-out is not in the backup', async () => {
  const shift = buildShift(team.facilityId);
  await team.supervisor.putRecord(shift);
  const backup = createBackup();
  const { sequenceNumber } = (await team.supervisor.putRecord(buildClockOut(shift))).body;

  const restored = await restoreBackup(backup);

  expect(await restored.listRecords(team.facilityId, sequenceNumber)).toMatchObject([
    { id: shift.id, endAt: null },
  ]);
});
