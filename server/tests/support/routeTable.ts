import { randomUUID } from 'node:crypto';
import { buildPhotoForm } from './apiClient.js';
import { buildEmail, buildLogNote, buildPhoto, DAY_MS } from './builders.js';
import type { TestServer } from './testServer.js';

/**
 * Who may call a route. `readers` are the supervisor, the assigned guard and the client; `staff`
 * are those without the client; `employees` are every active guard and supervisor.
 */
export type Audience = 'public' | 'signedIn' | 'readers' | 'employees' | 'staff' | 'supervisors';

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;

interface RouteCase {
  audience: Audience;
  /** Returns the path and body of a valid request. */
  buildRequest(fixture: RouteFixture): [path: string, body?: unknown];
}

/** A team with one of everything that a route can address. */
export async function createRouteFixture(server: TestServer) {
  const team = await server.createTeam();
  const photo = await buildPhoto();
  const note = buildLogNote(team.facilityId);
  await team.supervisor.putRecord(note);
  return {
    ...team,
    photo,
    note,
    facilityPath: `/facilities/${team.facilityId}`,
    guard: await team.addMember(),
    checkpoint: await team.addCheckpoint(),
    photoKey: (await team.supervisor.uploadPhoto(team.facilityId, photo)).body.photoKey,
  };
}

function defineRouteCase(audience: Audience, buildRequest: RouteCase['buildRequest']): RouteCase {
  return { audience, buildRequest };
}

const name = 'New name';
const buildCredentials = () => ({ email: buildEmail(), code: '000000' });

export const ROUTE_TABLE: Record<string, RouteCase> = {
  'GET /health': defineRouteCase('public', () => ['/health']),
  'GET /docs': defineRouteCase('public', () => ['/docs']),
  'GET /docs/swagger-ui.css': defineRouteCase('public', () => ['/docs/swagger-ui.css']),
  'GET /docs/swagger-ui-bundle.js': defineRouteCase('public', () => ['/docs/swagger-ui-bundle.js']),
  'GET /openapi.json': defineRouteCase('public', () => ['/openapi.json']),
  'POST /auth/code': defineRouteCase('public', () => ['/auth/code', { email: buildEmail() }]),
  'POST /auth/verify': defineRouteCase('public', () => ['/auth/verify', buildCredentials()]),
  'POST /auth/register': defineRouteCase('public', () => [
    '/auth/register',
    { ...buildCredentials(), displayName: name, organizationName: name },
  ]),

  'POST /auth/sign-out': defineRouteCase('signedIn', () => ['/auth/sign-out']),
  'GET /me': defineRouteCase('signedIn', () => ['/me']),
  'PATCH /me': defineRouteCase('signedIn', () => ['/me', { displayName: name }]),
  'GET /me/former-shifts': defineRouteCase('signedIn', () => ['/me/former-shifts']),
  'GET /me/deletion': defineRouteCase('signedIn', () => ['/me/deletion']),
  'DELETE /me': defineRouteCase('signedIn', ({ orgId, guard }) => [
    '/me',
    { successors: [{ orgId, userId: guard.userId }] },
  ]),
  'POST /organizations': defineRouteCase('signedIn', () => ['/organizations', { name }]),
  'GET /facilities': defineRouteCase('signedIn', () => ['/facilities']),

  'GET /facilities/:id/records': defineRouteCase('readers', ({ facilityPath }) => [
    `${facilityPath}/records`,
  ]),
  'GET /facilities/:id/history': defineRouteCase('readers', ({ facilityPath }) => [
    `${facilityPath}/history`,
  ]),
  'GET /facilities/:id/checkpoint-names': defineRouteCase('readers', ({ facilityPath }) => [
    `${facilityPath}/checkpoint-names`,
  ]),
  'GET /records/:kind/:id/revisions': defineRouteCase('readers', ({ note }) => [
    `/records/log-note/${note.id}/revisions`,
  ]),
  'GET /media/:photoKey': defineRouteCase('readers', ({ photoKey }) => [`/media/${photoKey}`]),

  'GET /subscription': defineRouteCase('employees', ({ orgId }) => [
    `/subscription?orgId=${orgId}`,
  ]),

  'GET /ws/chat': defineRouteCase('staff', ({ facilityId }) => [`/ws/chat?facility=${facilityId}`]),
  'GET /facilities/:id/checkpoints': defineRouteCase('staff', ({ facilityPath }) => [
    `${facilityPath}/checkpoints`,
  ]),
  'PUT /records/:kind/:id': defineRouteCase('staff', ({ facilityId }) => [
    `/records/log-note/${randomUUID()}`,
    buildLogNote(facilityId),
  ]),
  'POST /records/batch': defineRouteCase('staff', ({ facilityId }) => [
    '/records/batch',
    { records: [buildLogNote(facilityId)] },
  ]),
  'POST /media': defineRouteCase('staff', ({ facilityId, photo }) => [
    `/media?facility=${facilityId}`,
    buildPhotoForm(photo),
  ]),

  'POST /facilities': defineRouteCase('supervisors', ({ orgId }) => [
    '/facilities',
    { orgId, name },
  ]),
  'PATCH /facilities/:id': defineRouteCase('supervisors', ({ facilityPath }) => [
    facilityPath,
    { name, instructions: name },
  ]),
  'POST /facilities/:id/checkpoints': defineRouteCase('supervisors', ({ facilityPath }) => [
    `${facilityPath}/checkpoints`,
    { name },
  ]),
  'POST /facilities/:id/checkpoints/batch': defineRouteCase('supervisors', ({ facilityPath }) => [
    `${facilityPath}/checkpoints/batch`,
    { names: [name] },
  ]),
  'PUT /facilities/:id/checkpoints/order': defineRouteCase(
    'supervisors',
    ({ facilityPath, checkpoint }) => [
      `${facilityPath}/checkpoints/order`,
      { checkpointIds: [checkpoint.id] },
    ],
  ),
  'PATCH /checkpoints/:id': defineRouteCase('supervisors', ({ checkpoint }) => [
    `/checkpoints/${checkpoint.id}`,
    { name, order: 1, active: true },
  ]),
  'GET /organizations/:orgId/members': defineRouteCase('supervisors', ({ membersPath }) => [
    membersPath,
  ]),
  'POST /organizations/:orgId/members': defineRouteCase('supervisors', ({ membersPath }) => [
    membersPath,
    { email: buildEmail(), displayName: name, role: 'guard', facilityIds: [] },
  ]),
  'PATCH /organizations/:orgId/members/:userId': defineRouteCase(
    'supervisors',
    ({ membersPath, guard, facilityId }) => [
      `${membersPath}/${guard.userId}`,
      { displayName: name, facilityIds: [facilityId] },
    ],
  ),
  'POST /subscription/receipt': defineRouteCase('supervisors', ({ orgId }) => [
    '/subscription/receipt',
    { orgId, receipt: `fake-receipt:${orgId}:${Date.now() + DAY_MS}` },
  ]),
};

export const getMethod = (route: string) => route.slice(0, route.indexOf(' '));
