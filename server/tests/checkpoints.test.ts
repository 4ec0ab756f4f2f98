import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Json } from './support/apiClient.js';
import { matchRefusal, useTestServer, type Team } from './support/testServer.js';

const server = useTestServer();
let team: Team;
let facilityPath: string;

beforeEach(async () => {
  team = await server.createTeam();
  facilityPath = `/facilities/${team.facilityId}`;
});

const listNames = (items: Json[]) => items.map(({ name }) => name);

describe('checkpoints', () => {
  const addCheckpoints = async (...names: string[]): Promise<Json[]> =>
    (await team.supervisor.post(`${facilityPath}/checkpoints/batch`, { names })).body.checkpoints;
  const listCheckpoints = async (): Promise<Json[]> =>
    (await team.supervisor.get(`${facilityPath}/checkpoints`)).body.checkpoints;
  const reorderCheckpoints = (checkpointIds: string[]) =>
    team.supervisor.request('PUT', `${facilityPath}/checkpoints/order`, { checkpointIds });
  const updateCheckpoint = async ({ id }: Json, changes: object) =>
    (await team.supervisor.patch(`/checkpoints/${id}`, changes)).body;

  test('are appended in the order given', async () => {
    await team.addCheckpoint('Lobby');

    await addCheckpoints('Roof', 'Dock');

    expect(listNames(await listCheckpoints())).toEqual(['Lobby', 'Roof', 'Dock']);
  });

  test('get distinct positions when added in parallel', async () => {
    await Promise.all([1, 2, 3].map(() => team.addCheckpoint()));

    expect((await listCheckpoints()).map(({ order }) => order)).toEqual([1, 2, 3]);
  });

  test('get distinct codes of 16 characters', async () => {
    const codes = (await addCheckpoints('Roof', 'Dock')).map(({ code }) => code);

    expect([...new Set(codes)]).toEqual(Array(2).fill(expect.stringMatching(/^[0-9a-z]{16}$/)));
  });

  test('are reordered, with unlisted ones last', async () => {
    const [, roof, dock] = await addCheckpoints('Lobby', 'Roof', 'Dock');

    const { body } = await reorderCheckpoints([dock.id, roof.id]);

    expect(listNames(body.checkpoints)).toEqual(['Dock', 'Roof', 'Lobby']);
  });

  test('refuse an order with an unknown id', async () => {
    expect(await reorderCheckpoints([randomUUID()])).toMatchObject(
      matchRefusal(422, 'unknown_checkpoint'),
    );
  });

  test('keep their code when renamed', async () => {
    const checkpoint = await team.addCheckpoint();

    expect(await updateCheckpoint(checkpoint, { name: 'Hall' })).toEqual({
      ...checkpoint,
      name: 'Hall',
    });
  });

  test('get a new code on request', async () => {
    const checkpoint = await team.addCheckpoint();

    expect((await updateCheckpoint(checkpoint, { replaceCode: true })).code).not.toBe(
      checkpoint.code,
    );
  });

  test('stay listed when retired', async () => {
    await updateCheckpoint(await team.addCheckpoint(), { active: false });

    expect(await listCheckpoints()).toMatchObject([{ active: false }]);
  });

  test('carry the time at which they were retired', async () => {
    await updateCheckpoint(await team.addCheckpoint(), { active: false });

    expect(await listCheckpoints()).toMatchObject([{ retiredAt: expect.any(String) }]);
  });

  test('lose that time when restored', async () => {
    const checkpoint = await team.addCheckpoint();
    await updateCheckpoint(checkpoint, { active: false });

    await updateCheckpoint(checkpoint, { active: true });

    expect(await listCheckpoints()).toMatchObject([{ retiredAt: null }]);
  });
});
