import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { buildAccessRecord, buildImage, buildPhoto } from './support/builders.js';
import { matchRefusal, useTestServer, type Team } from './support/testServer.js';

const server = useTestServer();
let team: Team;

beforeEach(async () => {
  team = await server.createTeam();
});

const uploadPhoto = (bytes: Uint8Array, facilityId = team.facilityId) =>
  team.supervisor.uploadPhoto(facilityId, bytes);

test.each(['jpeg', 'png', 'webp'] as const)('serves an uploaded %s unchanged', async (format) => {
  const photo = await buildImage().toFormat(format).toBuffer();
  const { photoKey } = (await uploadPhoto(photo)).body;

  const { body, headers } = await team.supervisor.get(`/media/${photoKey}`);

  expect(body).toEqual(photo);
  expect(headers.get('content-type')).toBe(`image/${format}`);
});

test('stores one file for parallel uploads of the same bytes', async () => {
  const photo = await buildPhoto();

  const responses = await Promise.all([uploadPhoto(photo), uploadPhoto(photo), uploadPhoto(photo)]);

  const fileNames = await readdir(join(server.instance.mediaDirectory, team.facilityId));
  expect(responses.map(({ body }) => [body.photoKey])).toEqual(Array(3).fill(fileNames));
});

test('accepts a record with an uploaded photo', async () => {
  const { photoKey } = (await uploadPhoto(await buildPhoto())).body;

  const { body } = await team.supervisor.putRecord(
    buildAccessRecord(team.facilityId, { photoKey }),
  );

  expect(body.photoKey).toBe(photoKey);
});

test('refuses a record with an unknown photo', async () => {
  const response = await team.supervisor.putRecord(
    buildAccessRecord(team.facilityId, { photoKey: 'missing' }),
  );

  expect(response).toMatchObject(matchRefusal(422, 'unknown_photo'));
});

test("refuses a record with another facility's photo", async () => {
  const { photoKey } = (await uploadPhoto(await buildPhoto(), await team.addFacility())).body;

  const response = await team.supervisor.putRecord(
    buildAccessRecord(team.facilityId, { photoKey }),
  );

  expect(response).toMatchObject(matchRefusal(422, 'unknown_photo'));
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not a photo')],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    async () => (await buildImage(1600, 1200).jpeg().toBuffer()).subarray(0, -200),
  ],
])('refuses %s', async (_description, buildBytes) => {
  expect(await uploadPhoto(await buildBytes())).toMatchObject(matchRefusal(422, 'invalid_photo'));
});

test('refuses a photo over 25 megapixels', async () => {
  const photo = await buildImage(5001, 5000).jpeg().toBuffer();

  expect(await uploadPhoto(photo)).toMatchObject(matchRefusal(422, 'too_large', 'pixels'));
});

test('accepts a photo of exactly 8 MB', async () => {
  expect((await uploadPhoto(Buffer.concat([await buildPhoto()], 8 * 1024 * 1024))).status).toBe(
    200,
  );
});

test('refuses a form with no photo field', async () => {
  const response = await team.supervisor.post(`/media?facility=${team.facilityId}`, new FormData());

  expect(response).toMatchObject(matchRefusal(422, 'validation_failed', 'photo:'));
});

test('answers 404 for a key that is a path', async () => {
  expect(await team.supervisor.get('/media/..%2F..%2Fpackage.json')).toMatchObject(
    matchRefusal(404, 'not_found'),
  );
});
