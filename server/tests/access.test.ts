import { beforeAll, describe, expect, test } from 'vitest';
import { getDevServerOptions } from '../dev/serverOptions.js';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';
import type { ApiClient } from './support/apiClient.js';
import { buildChatMessage } from './support/builders.js';
import { ChatSocket } from './support/chatSocket.js';
import {
  createRouteFixture,
  getMethod,
  ROUTE_TABLE,
  type Audience,
  type RouteFixture,
} from './support/routeTable.js';
import { matchRefusal, useTestServer } from './support/testServer.js';

const server = useTestServer();

const CALLERS: Record<string, (fixture: RouteFixture) => Promise<ApiClient>> = {
  'no token': async () => server.anonymous,
  guard: (fixture) => fixture.addMember(),
  'unassigned guard': async (fixture) =>
    fixture.addMember({ facilityIds: [await fixture.addFacility()] }),
  supervisor: async (fixture) => fixture.supervisor,
  client: (fixture) => fixture.addMember({ role: 'client' }),
  'deactivated member': async (fixture) => {
    const member = await fixture.addMember({ role: 'supervisor' });
    await fixture.updateMember(member, { active: false });
    return member;
  },
  'another organization': async () => (await server.createTeam()).supervisor,
};

const ALLOWED_CALLERS: Record<Audience, string[]> = {
  public: Object.keys(CALLERS),
  signedIn: Object.keys(CALLERS).filter((caller) => caller !== 'no token'),
  readers: ['supervisor', 'guard', 'client'],
  employees: ['supervisor', 'guard', 'unassigned guard'],
  staff: ['supervisor', 'guard'],
  supervisors: ['supervisor'],
};

/** These change who the caller is, so each gets a team of its own. */
const ROUTES_THAT_CHANGE_THE_CALLER = ['POST /auth/sign-out', 'DELETE /me', 'POST /organizations'];
/** Answers that show that the caller reached the route's own logic. */
const CODES_AFTER_AUTHORIZATION = ['invalid_code', 'organization_exists'];

function getExpectedOutcome(callerName: string, audience: Audience): string {
  if (ALLOWED_CALLERS[audience].includes(callerName)) return 'allowed';
  if (callerName === 'no token') return 'unauthorized';
  return callerName === 'deactivated member' ? 'account_deactivated' : 'forbidden';
}

async function callRoute(route: string, caller: ApiClient, fixture: RouteFixture) {
  if (
    route === 'GET /ws/chat' &&
    (await new ChatSocket(caller, fixture.facilityId).handshake) === 101
  ) {
    return 'allowed';
  }
  // A refused handshake has no body, so the plain request below supplies its code.
  const { status, body } = await caller.request(
    getMethod(route),
    ...ROUTE_TABLE[route]!.buildRequest(fixture),
  );
  const code = status < 300 ? body.results?.[0].error?.code : body.code;
  return code === undefined || CODES_AFTER_AUTHORIZATION.includes(code) ? 'allowed' : code;
}

test('the access table lists every route', () => {
  const app = createApp(getDevServerOptions('smtp://localhost') as unknown as Dependencies);

  const routes = app.routes
    .filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path}`);

  expect(Object.keys(ROUTE_TABLE).sort()).toEqual([...new Set(routes)].sort());
});

describe.each(Object.entries(CALLERS))('%s', (callerName, createCaller) => {
  async function setUp() {
    const fixture = await createRouteFixture(server);
    return { fixture, caller: await createCaller(fixture) };
  }
  let shared: Awaited<ReturnType<typeof setUp>>;
  beforeAll(async () => {
    shared = await setUp();
  });

  const cases = Object.entries(ROUTE_TABLE).map(
    ([route, { audience }]) => [route, getExpectedOutcome(callerName, audience)] as const,
  );
  test.each(cases)('%s is %s', async (route, expectedOutcome) => {
    const { fixture, caller } = ROUTES_THAT_CHANGE_THE_CALLER.includes(route)
      ? await setUp()
      : shared;

    expect(await callRoute(route, caller, fixture)).toBe(expectedOutcome);
  });
});

describe('content for a client', () => {
  let fixture: RouteFixture;
  let client: ApiClient;
  let message: ReturnType<typeof buildChatMessage>;
  let responseText: string;

  beforeAll(async () => {
    fixture = await createRouteFixture(server);
    client = await fixture.addMember({ role: 'client' });
    message = buildChatMessage(fixture.facilityId, { text: 'Staff only' });
    await fixture.guard.putRecord(message);
    await fixture.addFacility('Another site');
    const paths = Object.entries(ROUTE_TABLE)
      .filter(([route]) => getMethod(route) === 'GET')
      .map(([, { buildRequest }]) => buildRequest(fixture)[0]);
    paths.push(`${fixture.facilityPath}/history?kind=chat-message`);
    const responses = await Promise.all(paths.map((path) => client.get(path)));
    responseText = JSON.stringify(responses.map(({ body }) => body));
  });

  test("includes the facility's records", () => {
    expect(responseText).toContain(fixture.note.id);
  });

  test('includes no chat', () => {
    expect(responseText).not.toContain(message.text);
  });

  test('includes no checkpoint code', () => {
    expect(responseText).not.toContain(fixture.checkpoint.code);
  });

  test("includes no other member's e-mail address", () => {
    expect(responseText).not.toContain(fixture.guard.email);
    expect(responseText).not.toContain(fixture.supervisor.email);
  });

  test('includes no other facility', () => {
    expect(responseText).not.toContain('Another site');
  });

  test("excludes a chat message's revisions", async () => {
    const response = await client.get(`/records/chat-message/${message.id}/revisions`);

    expect(response).toMatchObject(matchRefusal(403, 'forbidden'));
  });

  test("excludes a chat message's revisions when asked for as another kind", async () => {
    const response = await client.get(`/records/log-note/${message.id}/revisions`);

    expect(response).toMatchObject(matchRefusal(404, 'not_found'));
  });
});
