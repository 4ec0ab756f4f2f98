import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildLogNote, buildShift, getInstant, MINUTE_MS } from './support/builders.js';
import { matchRefusal, useTestServer, type Team } from './support/testServer.js';

const server = useTestServer();
let team: Team;

beforeEach(async () => {
  team = await server.createTeam();
});

describe('an invitation', () => {
  test('adds a listed member', async () => {
    const { body: member } = await team.inviteMember();

    expect(member).toMatchObject({ role: 'guard', active: true, facilityIds: [team.facilityId] });
    expect((await team.supervisor.get(team.membersPath)).body.members).toContainEqual(member);
  });

  test("adds a membership to someone else's existing account", async () => {
    const { supervisor: freelancer } = await server.createTeam();

    await team.inviteMember({ email: freelancer.email });

    expect((await freelancer.get('/me')).body.memberships).toMatchObject([
      { role: 'supervisor' },
      { role: 'guard' },
    ]);
  });

  test('is refused for an existing member, in any letter case', async () => {
    const response = await team.inviteMember({ email: team.supervisor.email.toUpperCase() });

    expect(response).toMatchObject(matchRefusal(409, 'member_exists'));
  });

  test("is refused with another organization's facility", async () => {
    const { facilityId } = await server.createTeam();

    expect(await team.inviteMember({ facilityIds: [facilityId] })).toMatchObject(
      matchRefusal(422, 'validation_failed', 'facilityIds'),
    );
  });
});

describe('a member', () => {
  test('who is deactivated has records refused with "Account deactivated"', async () => {
    const guard = await team.addMember();

    await team.updateMember(guard, { active: false });

    expect(await guard.putRecord(buildLogNote(team.facilityId))).toMatchObject(
      matchRefusal(403, 'account_deactivated', 'Account deactivated'),
    );
  });

  test('who is reactivated records again', async () => {
    const guard = await team.addMember();
    await team.updateMember(guard, { active: false });

    await team.updateMember(guard, { active: true });

    expect((await guard.putRecord(buildLogNote(team.facilityId))).status).toBe(200);
  });

  test('who is assigned a second facility reads its earlier records', async () => {
    const guard = await team.addMember();
    const depotId = await team.addFacility();
    await team.supervisor.putRecord(buildLogNote(depotId));

    await team.updateMember(guard, { facilityIds: [team.facilityId, depotId] });

    expect(await guard.listRecords(depotId)).toHaveLength(1);
  });

  test.each([{ active: false }, { facilityIds: [] }, { role: 'client' }])(
    'has the open shift closed by the supervisor on %j',
    async (changes) => {
      const guard = await team.addMember();
      await guard.putRecord(buildShift(team.facilityId));

      await team.updateMember(guard, changes);

      expect(await team.supervisor.listRecords(team.facilityId)).toMatchObject([
        {
          revision: 2,
          endAt: expect.any(String),
          editorName: 'Control room',
          userId: guard.userId,
        },
      ]);
    },
  );

  test('whose clock is ahead has the shift closed at its start', async () => {
    const guard = await team.addMember();
    const startAt = getInstant(60 * MINUTE_MS);
    await guard.putRecord(buildShift(team.facilityId, { startAt }));

    await team.updateMember(guard, { active: false });

    expect(await team.supervisor.listRecords(team.facilityId)).toMatchObject([{ endAt: startAt }]);
  });

  test('keeps the open shift when promoted', async () => {
    const guard = await team.addMember();
    await guard.putRecord(buildShift(team.facilityId));

    await team.updateMember(guard, { role: 'supervisor' });

    expect((await guard.get('/me')).body.currentShift).not.toBeNull();
  });

  test('keeps an open shift in another organization when deactivated', async () => {
    const { supervisor: freelancer, facilityId } = await server.createTeam();
    await team.inviteMember({ email: freelancer.email });
    await freelancer.putRecord(buildShift(facilityId));

    await team.updateMember(freelancer, { active: false });

    expect((await freelancer.get('/me')).body.currentShift).not.toBeNull();
  });

  test('who is unknown gives 404', async () => {
    const response = await team.supervisor.patch(`${team.membersPath}/${randomUUID()}`, {});

    expect(response).toMatchObject(matchRefusal(404, 'not_found'));
  });
});

describe('the last active supervisor', () => {
  test.each([{ active: false }, { role: 'guard' }])('cannot be changed by %j', async (changes) => {
    expect(await team.updateMember(team.supervisor, changes)).toMatchObject(
      matchRefusal(409, 'last_supervisor'),
    );
  });

  test('remains when two supervisors step down at once', async () => {
    const second = await team.addMember({ role: 'supervisor' });

    const responses = await Promise.all(
      [team.supervisor, second].map((user) =>
        user.patch(`${team.membersPath}/${user.userId}`, { role: 'guard' }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
