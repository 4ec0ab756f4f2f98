import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  buildAccessRecord,
  buildChatMessage,
  buildLogNote,
  buildPatrolScan,
  buildShift,
  getInstant,
} from './support/builders.js';
import {
  createRouteFixture,
  getMethod,
  ROUTE_TABLE,
  type RouteFixture,
} from './support/routeTable.js';
import { useTestServer } from './support/testServer.js';

const SEED = 20270111;
const MEGABYTE = 1024 * 1024;

const server = useTestServer();
let fixture: RouteFixture;

beforeAll(async () => {
  fixture = await createRouteFixture(server);
});

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom<unknown>(
    ...['', ' ', '\0', 'a\ud800', '\\u0000', '{a,"b}', '😀'.repeat(5000), '__proto__'],
    ...[
      '0000-01-01T00:00:00Z',
      '1900-01-01T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
      '2026-06-30T23:59:60Z',
    ],
    ...[null, true, -1, 2, 2 ** 31, 2 ** 53, 1e308, 5e-324, [null], ['\0'], { toString: null }],
  ),
);

/** `valid` with one of its values replaced, or something else altogether. */
function createBodyArbitrary(valid: object) {
  const keyArbitrary = fc.constantFrom(...Object.keys(valid));
  const mutation = fc
    .tuple(keyArbitrary, valueArbitrary)
    .map(([key, value]) => JSON.stringify({ ...valid, [key]: value }));
  return fc.oneof(
    { weight: 8, arbitrary: mutation },
    fc.json({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
  );
}

describe('no request gives a server error', () => {
  const routesWithBody = Object.keys(ROUTE_TABLE).filter(
    (route) => getMethod(route) !== 'GET' && route !== 'POST /auth/sign-out',
  );

  test.each(routesWithBody)('with any body for %s', async (route) => {
    const ownFixture = await createRouteFixture(server);
    const [path, valid] = ROUTE_TABLE[route]!.buildRequest(ownFixture);
    const bodyArbitrary = createBodyArbitrary(valid instanceof FormData ? { photo: '' } : valid!);

    const property = fc.asyncProperty(bodyArbitrary, async (body) => {
      expect(
        (await ownFixture.supervisor.request(getMethod(route), path, body)).status,
      ).toBeLessThan(500);
    });

    await fc.assert(property, { seed: SEED, numRuns: 40 });
  });

  test.each([buildAccessRecord, buildPatrolScan, buildLogNote, buildShift, buildChatMessage])(
    'with any value in any field of a record (%#)',
    async (build) => {
      const keys = Object.keys(
        (
          await fixture.guard.putRecord(
            build(fixture.facilityId, { checkpointId: fixture.checkpoint.id }),
          )
        ).body,
      );
      const changeArbitrary = fc.oneof(
        fc.tuple(fc.constantFrom(...keys), valueArbitrary),
        fc.tuple(
          fc.constantFrom('loc', 'startLoc'),
          valueArbitrary.map((accuracyM) => ({
            lat: 0,
            lng: 0,
            accuracyM,
            capturedAt: getInstant(),
          })),
        ),
      );

      const property = fc.asyncProperty(
        fc.array(changeArbitrary, { minLength: 50, maxLength: 100 }),
        async (changes) => {
          const records = changes.map(([key, value]) =>
            build(fixture.facilityId, { checkpointId: fixture.checkpoint.id, [key]: value }),
          );
          expect((await fixture.guard.post('/records/batch', { records })).status).toBe(200);
        },
      );

      await fc.assert(property, { seed: SEED, numRuns: 15 });
    },
  );

  test('with any query for the feed and history', async () => {
    const keyArbitrary = fc.constantFrom('since', 'limit', 'from', 'to', 'kind', 'userId', 'page');

    const property = fc.asyncProperty(
      fc.constantFrom('records', 'history'),
      keyArbitrary,
      valueArbitrary,
      async (route, key, value) => {
        const query = new URLSearchParams({
          [key]: typeof value === 'string' ? value : JSON.stringify(value),
        });
        expect(
          (await fixture.guard.get(`${fixture.facilityPath}/${route}?${query}`)).status,
        ).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  test.each(['text/plain', 'multipart/form-data; boundary=x', 'application/json, text/html'])(
    'with the Content-Type %s',
    async (contentType) => {
      const headers = { 'content-type': contentType };

      expect((await fixture.guard.post('/auth/code', '{}', headers)).status).toBe(422);
      expect(
        (await fixture.guard.post(`/media?facility=${fixture.facilityId}`, '{}', headers)).status,
      ).toBe(422);
    },
  );
});

describe.each([
  ['/auth/code', 2 * MEGABYTE + 1],
  ['/records/batch', 2 * MEGABYTE + 1],
  ['/media', 9 * MEGABYTE],
])('an oversized body for %s', (path, byteCount) => {
  /** Sends `bytes` and returns the answer that arrives while the request is still unfinished. */
  async function sendUnfinished(headers: object, bytes: Buffer) {
    const upload = request(`${server.instance.apiUrl}${path}?facility=${fixture.facilityId}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${fixture.guard.token}`, ...headers },
    });
    upload.write(bytes);
    const [response] = await once(upload, 'response');
    const body = await json(response);
    upload.destroy();
    return { status: response.statusCode, body };
  }

  test('is refused from its Content-Length alone', async () => {
    const response = await sendUnfinished({ 'content-length': byteCount }, Buffer.from('{'));

    expect(response).toMatchObject({ status: 422, body: { code: 'too_large' } });
  });

  test('is refused as soon as a chunked upload passes the limit', async () => {
    const response = await sendUnfinished({}, Buffer.alloc(byteCount));

    expect(response).toMatchObject({ status: 422, body: { code: 'too_large' } });
  });
});
