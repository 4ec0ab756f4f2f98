import { readdir } from 'node:fs/promises';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildLogNote, buildPhoto, buildShift } from './support/builders.js';
import { matchRefusal, useTestServer, type Team, type User } from './support/testServer.js';

const server = useTestServer();
let team: Team;

beforeEach(async () => {
  team = await server.createTeam();
});

test('a new display name applies to later records only', async () => {
  await team.supervisor.putRecord(buildLogNote(team.facilityId));

  await team.supervisor.patch('/me', { displayName: 'Front desk' });
  await team.supervisor.putRecord(buildLogNote(team.facilityId));

  expect(await team.supervisor.listRecords(team.facilityId)).toMatchObject([
    { authorName: 'Control room' },
    { authorName: 'Front desk' },
  ]);
});

test('a guard starts their own organization on trial', async () => {
  const guard = await team.addMember();

  const { body } = await guard.post('/organizations', { name: 'Solo' });

  expect(body).toMatchObject({
    organizationName: 'Solo',
    role: 'supervisor',
    displayName: 'North gate',
  });
  expect((await guard.get(`/subscription?orgId=${body.orgId}`)).body.plan).toBe('trial');
});

test('a request to start an organization that is sent twice starts one', async () => {
  const guard = await team.addMember();

  const responses = await Promise.all(
    [1, 2].map(() => guard.post('/organizations', { name: 'Solo' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

describe('account deletion', () => {
  const getDeletionEffects = async (user: User) =>
    (await user.get('/me/deletion')).body.organizations;
  const deleteAccount = (user: User, successor?: User) =>
    user.request(
      'DELETE',
      '/me',
      successor && { successors: [{ orgId: team.orgId, userId: successor.userId }] },
    );

  test('announces that an organization with no other member goes too', async () => {
    expect(await getDeletionEffects(team.supervisor)).toEqual([
      { orgId: team.orgId, name: 'Quay Security', effect: 'delete', successors: [] },
    ]);
  });

  test('removes the records and photos of such an organization', async () => {
    await team.supervisor.putRecord(buildLogNote(team.facilityId));
    await team.supervisor.uploadPhoto(team.facilityId, await buildPhoto());

    await deleteAccount(team.supervisor);

    expect(
      await server.query('SELECT FROM records WHERE facility_id = $1', [team.facilityId]),
    ).toEqual([]);
    expect(await readdir(server.instance.mediaDirectory)).not.toContain(team.facilityId);
  });

  test('succeeds with an open shift in such an organization', async () => {
    await team.supervisor.putRecord(buildShift(team.facilityId));

    expect((await deleteAccount(team.supervisor)).status).toBe(204);
  });

  test('removes the account', async () => {
    const { email } = team.supervisor;

    await deleteAccount(team.supervisor);

    const response = await server.anonymous.post('/auth/verify', {
      email,
      code: await server.requestCode(email),
    });
    expect(response).toMatchObject(matchRefusal(404, 'account_not_found'));
  });

  test("leaves a guard's records with the employer, with the shift closed", async () => {
    const guard = await team.addMember();
    await guard.putRecord(buildShift(team.facilityId));

    await deleteAccount(guard);

    expect(await team.supervisor.listRecords(team.facilityId)).toMatchObject([
      { authorName: 'North gate', endAt: expect.any(String) },
    ]);
  });

  test('offers the active guards as successors of the last supervisor', async () => {
    const guard = await team.addMember();
    await team.addMember({ role: 'client' });
    await team.updateMember(await team.addMember(), { active: false });

    expect(await getDeletionEffects(team.supervisor)).toMatchObject([
      {
        effect: 'successor_required',
        successors: [{ userId: guard.userId, displayName: 'North gate' }],
      },
    ]);
  });

  test('is refused for the last supervisor with no successor', async () => {
    await team.addMember();

    expect(await deleteAccount(team.supervisor)).toMatchObject(
      matchRefusal(409, 'successor_required'),
    );
  });

  test('is refused with a client as successor', async () => {
    await team.addMember();
    const client = await team.addMember({ role: 'client' });

    expect(await deleteAccount(team.supervisor, client)).toMatchObject(
      matchRefusal(409, 'successor_required'),
    );
  });

  test('promotes the successor', async () => {
    const guard = await team.addMember();

    await deleteAccount(team.supervisor, guard);

    expect((await guard.get('/me')).body.memberships).toMatchObject([{ role: 'supervisor' }]);
  });

  test('tells the successor by e-mail', async () => {
    const guard = await team.addMember();

    await deleteAccount(team.supervisor, guard);

    await expect
      .poll(() => server.getLatestMail(guard.email).text)
      .toContain('Control room deleted their account and named you supervisor of Quay Security.');
  });

  test('needs no successor while another supervisor remains', async () => {
    await team.addMember();
    await team.addMember({ role: 'supervisor' });

    expect(await getDeletionEffects(team.supervisor)).toMatchObject([{ effect: 'leave' }]);
  });

  test('keeps an organization whose other members have left', async () => {
    await deleteAccount(await team.addMember());

    expect(await getDeletionEffects(team.supervisor)).toMatchObject([{ effect: 'leave' }]);
  });
});
