import { beforeEach, describe, expect, test } from 'vitest';
import type { Json } from './support/apiClient.js';
import { useTestServer, type Team, type User } from './support/testServer.js';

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
  const updateFacility = async (changes: object) =>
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
    await updateFacility({ instructions: 'Check every ID' });

    expect(await updateFacility({ name: 'Quay' })).toMatchObject({
      name: 'Quay',
      instructions: 'Check every ID',
    });
  });

  test.each(['', null])('lose their instructions when set to %j', async (instructions) => {
    await updateFacility({ instructions: 'Check every ID' });

    expect((await updateFacility({ instructions })).instructions).toBeNull();
  });

  test('are unchanged by an empty update', async () => {
    expect((await updateFacility({})).name).toBe('Towers');
  });
});
