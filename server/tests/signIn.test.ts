import { describe, expect, test } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../src/services/rateLimiter.js';
import { buildEmail } from './support/builders.js';
import { matchRefusal, useTestServer } from './support/testServer.js';

const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('sign-in', () => {
  const server = useTestServer();
  const verifyCode = (email: string, code: string) =>
    server.anonymous.post('/auth/verify', { email, code });
  const registerAccount = (email: string, code: string) =>
    server.anonymous.post('/auth/register', {
      email,
      code,
      displayName: 'Desk',
      organizationName: 'Solo',
    });

  async function requestCodeForAccount() {
    const { email } = (await server.createTeam()).supervisor;
    return { email, code: await server.requestCode(email) };
  }

  test('registration makes the user the supervisor of a new organization', async () => {
    const { supervisor } = await server.createTeam('Night Watch');

    expect((await supervisor.get('/me')).body).toMatchObject({
      memberships: [{ organizationName: 'Night Watch', role: 'supervisor', active: true }],
      currentShift: null,
    });
  });

  test('a code stays usable for registration after verification finds no account', async () => {
    const email = buildEmail();
    const code = await server.requestCode(email);

    expect(await verifyCode(email, code)).toMatchObject(matchRefusal(404, 'account_not_found'));
    expect((await registerAccount(email, code)).status).toBe(200);
  });

  test('registration is refused for an existing account', async () => {
    const { email, code } = await requestCodeForAccount();

    expect(await registerAccount(email, code)).toMatchObject(matchRefusal(409, 'account_exists'));
  });

  test('a wrong code does not reveal that no account exists', async () => {
    const email = buildEmail();
    const code = await server.requestCode(email);

    expect(await verifyCode(email, getWrongCode(code))).toMatchObject(
      matchRefusal(401, 'invalid_code'),
    );
  });

  test('a code works once, also for parallel requests', async () => {
    const { email, code } = await requestCodeForAccount();

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts the right code gets %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await requestCodeForAccount();
    await Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode(email, getWrongCode(code))),
    );

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('a code expires after 10 minutes', async () => {
    const { email, code } = await requestCodeForAccount();
    await server.query(
      "UPDATE sign_in_codes SET expires_at = expires_at - interval '601 seconds' WHERE email = $1",
      [email],
    );

    expect(await verifyCode(email, code)).toMatchObject(matchRefusal(401, 'invalid_code'));
  });

  test('the newest code works after a resend, a mistyped code and another resend', async () => {
    const { email } = await requestCodeForAccount();
    await verifyCode(email, getWrongCode(await server.requestCode(email)));

    expect((await verifyCode(email, await server.requestCode(email))).status).toBe(200);
  });

  test('an address and a code are accepted with stray case and spaces', async () => {
    const { email, code } = await requestCodeForAccount();

    const response = await verifyCode(
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.status).toBe(200);
  });

  test.each([
    'gate',
    'gate@',
    'gate@host',
    'a@example.test, b@example.test',
    'a@example.test\nBcc: b',
  ])('the address %j is refused by name', async (email) => {
    const response = await server.anonymous.post('/auth/code', { email });

    expect(response).toMatchObject(matchRefusal(422, 'validation_failed', 'email'));
  });

  test('the database holds neither the code nor the token', async () => {
    const { supervisor } = await server.createTeam();
    const code = await server.requestCode(supervisor.email);

    const rows = await server.query(
      'SELECT code_hash AS hash FROM sign_in_codes UNION SELECT token_hash FROM sessions',
    );

    expect(rows).not.toContainEqual({ hash: code });
    expect(rows).not.toContainEqual({ hash: supervisor.token });
  });

  test('sign-out ends only that session', async () => {
    const { supervisor } = await server.createTeam();
    const secondPhone = await server.signIn(supervisor.email);

    await supervisor.post('/auth/sign-out');

    expect(await supervisor.get('/me')).toMatchObject(matchRefusal(401, 'unauthorized'));
    expect((await secondPhone.get('/me')).status).toBe(200);
  });

  const ageSessions = (userId: string, dayCount: number) =>
    server.query(
      'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
      [userId, dayCount],
    );

  test('a token expires after 90 days unused', async () => {
    const { supervisor } = await server.createTeam();

    await ageSessions(supervisor.userId, 91);

    expect(await supervisor.get('/me')).toMatchObject(matchRefusal(401, 'unauthorized'));
  });

  test('using a token restarts its 90 days', async () => {
    const { supervisor } = await server.createTeam();
    await ageSessions(supervisor.userId, 89);

    await supervisor.get('/me');
    await ageSessions(supervisor.userId, 89);

    expect((await supervisor.get('/me')).status).toBe(200);
  });
});

const rateLimits = {
  ...DEFAULT_RATE_LIMITS,
  codesPerAddress: 1,
  codesPerClient: 2,
  verificationsPerClient: 1,
};

describe('rate limits behind a trusted proxy', () => {
  const server = useTestServer({ rateLimits, trustedProxies: ['loopback'] });
  const postFrom = (address: string, path: string, email = buildEmail()) =>
    server.anonymous.post(path, { email, code: '000000' }, { 'x-forwarded-for': address });

  test('limit the codes for one address across clients', async () => {
    const email = buildEmail();
    await postFrom('192.0.2.1', '/auth/code', email);

    expect(await postFrom('192.0.2.2', '/auth/code', email)).toMatchObject(
      matchRefusal(429, 'rate_limited'),
    );
  });

  test('limit the codes for each client separately', async () => {
    await postFrom('192.0.2.3', '/auth/code');
    await postFrom('192.0.2.3', '/auth/code');

    expect((await postFrom('192.0.2.3', '/auth/code')).status).toBe(429);
    expect((await postFrom('192.0.2.4', '/auth/code')).status).toBe(204);
  });

  test('limit the verifications of one client', async () => {
    await postFrom('192.0.2.5', '/auth/verify');

    expect((await postFrom('192.0.2.5', '/auth/verify')).status).toBe(429);
  });
});

describe('rate limits with no trusted proxy', () => {
  const server = useTestServer({ rateLimits });

  test('ignore X-Forwarded-For', async () => {
    const body = { email: buildEmail(), code: '000000' };
    await server.anonymous.post('/auth/verify', body, { 'x-forwarded-for': '192.0.2.1' });

    const response = await server.anonymous.post('/auth/verify', body, {
      'x-forwarded-for': '192.0.2.2',
    });

    expect(response.status).toBe(429);
  });
});
