import { beforeEach, expect, test } from 'vitest';
import { buildLogNote, buildShift, DAY_MS, getInstant } from './support/builders.js';
import { useTestServer, type Team, type User } from './support/testServer.js';

const server = useTestServer();
let team: Team;
let guard: User;

const getFormerShifts = async (query = '') => (await guard.get(`/me/former-shifts${query}`)).body;
const unassignGuard = () => team.updateMember(guard, { facilityIds: [] });

function buildPastShift(dayCount: number) {
  const startAt = getInstant(-dayCount * DAY_MS);
  return buildShift(team.facilityId, { startAt, endAt: startAt });
}

beforeEach(async () => {
  team = await server.createTeam();
  guard = await team.addMember();
});

test.each([{ active: false }, { facilityIds: [] }])(
  'a guard reads the end of the shift that %j closed',
  async (changes) => {
    const shift = buildShift(team.facilityId);
    await guard.putRecord(shift);

    await team.updateMember(guard, changes);

    expect((await getFormerShifts()).records).toMatchObject([
      { id: shift.id, endAt: expect.any(String) },
    ]);
  },
);

test('a former facility is described by its id and name only', async () => {
  await guard.putBatch([buildPastShift(1), buildPastShift(2)]);

  await unassignGuard();

  expect((await getFormerShifts()).facilities).toEqual([{ id: team.facilityId, name: 'Towers' }]);
});

test('shifts at a current facility are left out', async () => {
  await guard.putRecord(buildPastShift(1));

  expect(await getFormerShifts()).toEqual({ records: [], facilities: [], nextPage: null });
});

test("a colleague's shifts are left out", async () => {
  await team.supervisor.putRecord(buildPastShift(1));

  await unassignGuard();

  expect((await getFormerShifts()).records).toEqual([]);
});

test("the guard's other records are left out", async () => {
  await guard.putRecord(buildLogNote(team.facilityId));

  await unassignGuard();

  expect((await getFormerShifts()).records).toEqual([]);
});

test('pages go from the newest shift to the oldest', async () => {
  const [olderShift, newerShift] = [buildPastShift(2), buildPastShift(1)];
  await guard.putBatch([olderShift, newerShift]);
  await unassignGuard();

  const firstPage = await getFormerShifts('?limit=1');
  const secondPage = await getFormerShifts(`?limit=1&page=${firstPage.nextPage}`);

  expect([firstPage, secondPage]).toMatchObject([
    { records: [{ id: newerShift.id }] },
    { records: [{ id: olderShift.id }], nextPage: null },
  ]);
});
