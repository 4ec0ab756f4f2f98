import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { startTemporaryServer } from '../../dev/temporaryServer.js';
import type { ServerOptions } from '../../src/server.js';
import { ApiClient } from './apiClient.js';
import { buildEmail, getInstant, DAY_MS } from './builders.js';

export type User = ApiClient & { userId: string; email: string };

export type Team = Awaited<ReturnType<TestServer['createTeam']>>;

/** A server on its own database, with methods that set up accounts through the API. */
export class TestServer {
  instance!: Awaited<ReturnType<typeof startTemporaryServer>>;
  databaseUrl!: string;

  get anonymous() {
    return new ApiClient(this.instance.apiUrl);
  }

  async query(text: string, values: unknown[] = []) {
    const client = new pg.Client(this.databaseUrl);
    await client.connect();
    return client
      .query(text, values)
      .then(({ rows }) => rows)
      .finally(() => client.end());
  }

  getLatestMail(email: string) {
    return this.instance.inbox.listMessages(email)[0]!;
  }

  async requestCode(email: string): Promise<string> {
    expect((await this.anonymous.post('/auth/code', { email })).status).toBe(204);
    return this.getLatestMail(email).code!;
  }

  private async submitCode(path: string, email: string, details = {}): Promise<User> {
    const code = await this.requestCode(email);
    const { body } = await this.anonymous.post(path, { email, code, ...details });
    const client = new ApiClient(this.instance.apiUrl, body.token);
    return Object.assign(client, { email, userId: (await client.get('/me')).body.userId });
  }

  signIn(email: string) {
    return this.submitCode('/auth/verify', email);
  }

  /** Registers a supervisor with one facility. */
  async createTeam(organizationName = 'Quay Security') {
    const details = { displayName: 'Control room', organizationName };
    const supervisor = await this.submitCode('/auth/register', buildEmail(), details);
    const orgId: string = (await supervisor.get('/me')).body.memberships[0].orgId;
    const addFacility = async (name = 'Depot'): Promise<string> =>
      (await supervisor.post('/facilities', { orgId, name })).body.id;
    const facilityId = await addFacility('Towers');
    const membersPath = `/organizations/${orgId}/members`;
    const inviteMember = (overrides = {}, headers = {}) => {
      const defaults = { email: buildEmail(), displayName: 'North gate', role: 'guard' };
      const invitation = { ...defaults, facilityIds: [facilityId], ...overrides };
      return supervisor.post(membersPath, invitation, headers);
    };

    return {
      supervisor,
      orgId,
      facilityId,
      membersPath,
      addFacility,
      inviteMember,
      addMember: async (overrides = {}) => this.signIn((await inviteMember(overrides)).body.email),
      updateMember: ({ userId }: User, changes: object) =>
        supervisor.patch(`${membersPath}/${userId}`, changes),
      addCheckpoint: async (name = 'Lobby') =>
        (await supervisor.post(`/facilities/${facilityId}/checkpoints`, { name })).body,
      /** Ends the trial one day ago. */
      lapsePlan: () =>
        this.query('UPDATE organizations SET trial_ends_at = $2 WHERE id = $1', [
          orgId,
          getInstant(-DAY_MS),
        ]),
    };
  }
}

/** Runs a server on the migrated database at `databaseUrl` until the test ends. */
export async function startTestServer(databaseUrl: string, overrides: Partial<ServerOptions> = {}) {
  const server = new TestServer();
  server.databaseUrl = databaseUrl;
  server.instance = await startTemporaryServer(databaseUrl, overrides);
  onTestFinished(() => server.instance.close());
  return server;
}

/** Runs a server for the tests of the enclosing file or `describe` block. */
export function useTestServer(overrides: Partial<ServerOptions> = {}): TestServer {
  const server = new TestServer();
  let dropDatabase: () => Promise<void>;
  beforeAll(async () => {
    ({ url: server.databaseUrl, drop: dropDatabase } = await createTemporaryDatabase());
    server.instance = await startTemporaryServer(server.databaseUrl, overrides);
  });
  afterAll(async () => {
    await server.instance.close();
    await dropDatabase();
  });
  return server;
}

/** The part of a response that `toMatchObject` compares for a refusal. */
export function matchRefusal(status: number, code: string, messagePart = '') {
  return { status, body: { code, message: expect.stringContaining(messagePart) } };
}
