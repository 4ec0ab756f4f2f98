import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildChatMessage,
  buildClockOut,
  buildLogNote,
  buildPhoto,
  buildShift,
  DAY_MS,
  getInstant,
} from './support/builders.js';
import { runScript } from './support/processes.js';
import { matchRefusal, useTestServer, type Team } from './support/testServer.js';

const server = useTestServer();
let team: Team;

beforeEach(async () => {
  team = await server.createTeam();
});

const getSubscription = async () => (await team.supervisor.get('/subscription')).body;
const buildReceipt = (daysLeft: number) =>
  `fake-receipt:${team.orgId}:${Date.now() + daysLeft * DAY_MS}`;
const redeemReceipt = (receipt: string, user = team.supervisor) =>
  user.post('/subscription/receipt', { receipt });

test('a new organization has a 14-day trial', async () => {
  const { plan, trialEndsAt } = await getSubscription();

  expect(plan).toBe('trial');
  expect(Math.round((Date.parse(trialEndsAt) - Date.now()) / DAY_MS)).toBe(14);
});

test('orgId is required for a user with two memberships', async () => {
  await (await server.createTeam()).inviteMember({ email: team.supervisor.email });

  expect(await team.supervisor.get('/subscription')).toMatchObject(
    matchRefusal(422, 'validation_failed', 'orgId'),
  );
});

test('a record dated after the trial is accepted while the trial runs', async () => {
  const note = buildLogNote(team.facilityId, { createdAt: getInstant(30 * DAY_MS) });

  expect((await team.supervisor.putRecord(note)).status).toBe(200);
});

describe('after a lapse', () => {
  test('the plan is lapsed', async () => {
    await team.lapsePlan();

    expect((await getSubscription()).plan).toBe('lapsed');
  });

  test.each([buildLogNote, buildShift, buildChatMessage])(
    'a new record is refused (%#)',
    async (build) => {
      await team.lapsePlan();

      expect(await team.supervisor.putRecord(build(team.facilityId))).toMatchObject(
        matchRefusal(403, 'subscription_inactive', 'Subscription inactive'),
      );
    },
  );

  test('a shift that began earlier is accepted with its later clock-out', async () => {
    await team.lapsePlan();
    const shift = buildShift(team.facilityId, { startAt: getInstant(-2 * DAY_MS) });

    expect((await team.supervisor.putRecord(buildClockOut(shift))).status).toBe(200);
  });

  test('a replay of a stored record succeeds', async () => {
    const note = buildLogNote(team.facilityId);
    await team.supervisor.putRecord(note);

    await team.lapsePlan();

    expect((await team.supervisor.putRecord(note)).status).toBe(200);
  });

  test('records and chat stay readable', async () => {
    await team.supervisor.putBatch([
      buildLogNote(team.facilityId),
      buildChatMessage(team.facilityId),
    ]);

    await team.lapsePlan();

    expect(await team.supervisor.listRecords(team.facilityId)).toHaveLength(2);
  });

  test('a photo is accepted', async () => {
    await team.lapsePlan();

    expect((await team.supervisor.uploadPhoto(team.facilityId, await buildPhoto())).status).toBe(
      200,
    );
  });

  test('renewal lets the refused record in', async () => {
    await team.lapsePlan();
    const note = buildLogNote(team.facilityId);
    await team.supervisor.putRecord(note);

    await redeemReceipt(buildReceipt(30));

    expect((await team.supervisor.putRecord(note)).status).toBe(200);
  });
});

describe('a receipt', () => {
  test('activates the plan', async () => {
    expect((await redeemReceipt(buildReceipt(30))).body.plan).toBe('active');
  });

  test('for an earlier period does not shorten the paid one', async () => {
    const { body } = await redeemReceipt(buildReceipt(60));

    expect((await redeemReceipt(buildReceipt(30))).body).toEqual(body);
  });

  test.each([
    ['receipt_invalid', () => 'forged'],
    ['receipt_expired', () => buildReceipt(-1)],
    ['receipt_revoked', () => `${buildReceipt(30)}:revoked`],
  ])('is refused as %s', async (code, getReceipt) => {
    expect(await redeemReceipt(getReceipt())).toMatchObject(matchRefusal(422, code));
  });

  test('that another organization used is refused', async () => {
    await redeemReceipt(buildReceipt(30), (await server.createTeam()).supervisor);

    expect(await redeemReceipt(buildReceipt(60))).toMatchObject(
      matchRefusal(409, 'receipt_already_used'),
    );
  });
});

describe('the set-paid-until command', () => {
  const runCommand = (...args: string[]) =>
    runScript(['src/commands/setPaidUntil.ts', ...args], { DATABASE_URL: server.databaseUrl });

  test("activates a supervisor's organization through the given day", async () => {
    runCommand(team.supervisor.email, '2099-03-31');

    expect(await getSubscription()).toMatchObject({
      plan: 'active',
      paidUntil: '2099-03-31T23:59:59.999Z',
    });
  });

  test('names an address that supervises nothing', () => {
    expect(runCommand('nobody@example.test', '2099-03-31')).toMatchObject({
      status: 1,
      stderr: 'nobody@example.test supervises no organization\n',
    });
  });
});
