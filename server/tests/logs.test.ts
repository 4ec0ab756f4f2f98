import { beforeEach, expect, test } from 'vitest';
import { createLogger } from '../src/logger.js';
import { buildLogNote } from './support/builders.js';
import { openChat } from './support/chatSocket.js';
import { useTestServer } from './support/testServer.js';

let log = '';
const server = useTestServer({ logger: createLogger('info', { write: (line) => (log += line) }) });

beforeEach(() => {
  log = '';
});

test('a request is logged by its route pattern and status', async () => {
  const { supervisor, facilityId } = await server.createTeam();

  await supervisor.putRecord(buildLogNote(facilityId));

  expect(log).toContain('"method":"PUT","route":"/records/:kind/:id","status":200');
});

test('sign-in and chat log no address, code, token or text', async () => {
  const { supervisor, facilityId } = await server.createTeam();
  const chat = await openChat(server.anonymous, facilityId, [
    'chat.v1',
    `bearer.${supervisor.token}`,
  ]);

  chat.sendMessage('Confidential');
  await chat.waitForFrames('ack');

  const { code } = server.getLatestMail(supervisor.email);
  expect(log).not.toMatch(
    new RegExp(`${supervisor.email}|\\b${code}\\b|${supervisor.token}|Confidential`),
  );
});

test.each([
  ['records', "fields->>'text'"],
  ['facilities', 'name'],
])('a failed write to %s is logged by its code, without its values', async (table, column) => {
  const team = await server.createTeam();
  const text = 'Confidential\n    at the gate';
  await server.query(
    `ALTER TABLE ${table} ADD CHECK (${column} NOT LIKE 'Confidential%') NOT VALID`,
  );

  await (table === 'records'
    ? team.supervisor.putRecord(buildLogNote(team.facilityId, { text }))
    : team.addFacility(text));

  expect(log).toContain('"code":"23514"');
  expect(log).not.toMatch(/Confidential|the gate/);
});
