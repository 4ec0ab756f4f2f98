import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { Json } from './support/apiClient.js';
import { matchRefusal, useTestServer, type Team, type User } from './support/testServer.js';

const server = useTestServer();
let team: Team;
let facilityPath: string;

beforeEach(async () => {
  team = await server.createTeam();
  facilityPath = `/facilities/${team.facilityId}`;
});

const listNames = (items: Json[]) => items.map(({ name }) => name);

describe('facilities', () => {
  const listFacilityNames = async (user: User) =>
    listNames((await user.get('/facilities')).body.facilities);
  const update = async (changes: object) =>
    (await team.supervisor.patch(facilityPath, changes)).body;

  test('are all listed for a supervisor', async () => {
    await team.addFacility('Depot');

    expect(await listFacilityNames(team.supervisor)).toEqual(['Towers', 'Depot']);
  });

  test('are listed for a guard only where assigned', async () => {
    await team.addFacility('Depot');

    expect(await listFacilityNames(await team.addMember())).toEqual(['Towers']);
  });

  test('are not listed for a deactivated member', async () => {
    const guard = await team.addMember();

    await team.updateMember(guard, { active: false });

    expect(await listFacilityNames(guard)).toEqual([]);
  });

  test('keep their instructions when renamed', async () => {
    await update({ instructions: 'Check every ID' });

    expect(await update({ name: 'Quay' })).toMatchObject({
      name: 'Quay',
      instructions: 'Check every ID',
    });
  });

  test.each(['', null])('lose their instructions when set to %j', async (instructions) => {
    await update({ instructions: 'Check every ID' });

    expect((await update({ instructions })).instructions).toBeNull();
  });

  test('are unchanged by an empty update', async () => {
    expect((await update({})).name).toBe('Towers');
  });
});

describe('checkpoints', () => {
  const addCheckpoints = async (...names: string[]): Promise<Json[]> =>
    (await team.supervisor.post(`${facilityPath}/checkpoints/batch`, { names })).body.checkpoints;
  const listCheckpoints = async (): Promise<Json[]> =>
    (await team.supervisor.get(`${facilityPath}/checkpoints`)).body.checkpoints;
  const reorder = (checkpointIds: string[]) =>
    team.supervisor.request('PUT', `${facilityPath}/checkpoints/order`, { checkpointIds });
  const update = async ({ id }: Json, changes: object) =>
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

    const { body } = await reorder([dock.id, roof.id]);

    expect(listNames(body.checkpoints)).toEqual(['Dock', 'Roof', 'Lobby']);
  });

  test('refuse an order with an unknown id', async () => {
    expect(await reorder([randomUUID()])).toMatchObject(matchRefusal(422, 'unknown_checkpoint'));
  });

  test('keep their code when renamed', async () => {
    const checkpoint = await team.addCheckpoint();

    expect(await update(checkpoint, { name: 'Hall' })).toEqual({ ...checkpoint, name: 'Hall' });
  });

  test('get a new code on request', async () => {
    const checkpoint = await team.addCheckpoint();

    expect((await update(checkpoint, { replaceCode: true })).code).not.toBe(checkpoint.code);
  });

  test('stay listed when retired', async () => {
    await update(await team.addCheckpoint(), { active: false });

    expect(await listCheckpoints()).toMatchObject([{ active: false }]);
  });

  test('carry the time at which they were retired', async () => {
    await update(await team.addCheckpoint(), { active: false });

    expect(await listCheckpoints()).toMatchObject([{ retiredAt: expect.any(String) }]);
  });

  test('lose that time when restored', async () => {
    const checkpoint = await team.addCheckpoint();
    await update(checkpoint, { active: false });

    await update(checkpoint, { active: true });

    expect(await listCheckpoints()).toMatchObject([{ retiredAt: null }]);
  });
});
