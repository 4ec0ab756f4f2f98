import { beforeEach, describe, expect, test } from 'vitest';
import { serverFrameSchema } from '../src/schemas/frames.js';
import { ApiClient } from './support/apiClient.js';
import { buildChatMessage, buildLogNote } from './support/builders.js';
import { ChatSocket, openChat } from './support/chatSocket.js';
import { startServerProcess } from './support/processes.js';
import { useTestServer, type Team, type User } from './support/testServer.js';

const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_MESSAGE_TOO_BIG = 1009;

describe('the chat socket', () => {
  const server = useTestServer();
  let team: Team;
  let guard: User;
  let chat: ChatSocket;

  beforeEach(async () => {
    team = await server.createTeam();
    guard = await team.addMember();
    chat = await openChat(guard, team.facilityId);
  });

  const listTexts = async (socket: ChatSocket, count: number) =>
    (await socket.waitForFrames('message', count)).map(({ text }) => text);

  test('acknowledges a message with the stored record', async () => {
    chat.sendMessage('Hello');

    const [ack] = await chat.waitForFrames('ack');

    expect(await guard.listRecords(team.facilityId)).toEqual([ack.record]);
  });

  test('delivers a message to a colleague in its documented form', async () => {
    const colleague = await openChat(team.supervisor, team.facilityId);

    const id = chat.sendMessage('Hello');

    const [frame] = await colleague.waitForFrames('message');
    expect(frame).toMatchObject({ id, text: 'Hello', authorName: 'North gate' });
    expect(serverFrameSchema.parse(frame)).toEqual(frame);
  });

  test('delivers a burst of messages in order', async () => {
    const texts = Array.from({ length: 20 }, (_item, index) => `Message ${index}`);

    for (const text of texts) chat.sendMessage(text);

    expect(await listTexts(chat, texts.length)).toEqual(texts);
  });

  test('delivers messages sent over HTTP in order', async () => {
    const texts = ['1', '2', '3', '4', '5'];

    await team.supervisor.putBatch(
      texts.map((text) => buildChatMessage(team.facilityId, { text })),
    );

    expect(await listTexts(chat, texts.length)).toEqual(texts);
  });

  test('acknowledges a duplicate without delivering it again', async () => {
    chat.sendMessage('Once', chat.sendMessage('Once'));
    chat.sendMessage('Next');

    expect(await listTexts(chat, 2)).toEqual(['Once', 'Next']);
    expect(await chat.waitForFrames('ack', 3)).toHaveLength(3);
  });

  test('delivers nothing from another facility', async () => {
    await team.supervisor.putRecord(buildChatMessage(await team.addFacility(), { text: 'Depot' }));
    chat.sendMessage('Towers');

    expect(await listTexts(chat, 1)).toEqual(['Towers']);
  });

  test('carries 2,000 emoji whole to a second server process', async () => {
    const { apiUrl } = await startServerProcess(server);
    const colleague = await openChat(new ApiClient(apiUrl, team.supervisor.token), team.facilityId);

    chat.sendMessage('😀'.repeat(2000));

    expect(await listTexts(colleague, 1)).toEqual(['😀'.repeat(2000)]);
  });

  test('announces a record of another kind', async () => {
    await team.supervisor.putRecord(buildLogNote(team.facilityId));

    expect(await chat.waitForFrames('records-changed')).toEqual([{ type: 'records-changed' }]);
  });

  test('answers a ping', async () => {
    chat.socket.send('{"type":"ping"}');

    expect(await chat.waitForFrames('pong')).toEqual([{ type: 'pong' }]);
  });

  test('takes the token from a subprotocol and does not echo it', async () => {
    const { socket } = await openChat(server.anonymous, team.facilityId, [
      `bearer.${guard.token}`,
      'chat.v1',
    ]);

    expect(socket.protocol).toBe('chat.v1');
  });

  test.each([' ', 'a'.repeat(2001), 'a\0'])(
    'refuses an invalid text under its id (%#)',
    async (text) => {
      const id = chat.sendMessage(text);

      expect(await chat.waitForFrames('error')).toMatchObject([
        { id, code: 'validation_failed', message: expect.stringContaining('text:') },
      ]);
    },
  );

  test.each(['{', 'null', '[]', '{"type":"typing"}', Buffer.from([255, 0])])(
    'reports the malformed frame %j and stays usable',
    async (frame) => {
      chat.socket.send(frame);
      chat.sendMessage('Still here');

      await chat.waitForFrames('ack');
      expect(chat.listFrames('error')).toMatchObject([{ id: null, code: 'validation_failed' }]);
    },
  );

  test('refuses a message after a lapse', async () => {
    await team.lapsePlan();

    const id = chat.sendMessage('Hello');

    expect(await chat.waitForFrames('error')).toMatchObject([
      { id, code: 'subscription_inactive' },
    ]);
  });

  test('closes on a frame over 16 KB', async () => {
    chat.sendMessage('a'.repeat(16 * 1024));

    expect(await chat.closed).toBe(CLOSE_MESSAGE_TOO_BIG);
  });

  test.each([
    ['sign-out', () => guard.post('/auth/sign-out')],
    ['account deletion', () => guard.request('DELETE', '/me')],
    ['deactivation', () => team.updateMember(guard, { active: false })],
    ['unassignment', () => team.updateMember(guard, { facilityIds: [] })],
    ['a change to client', () => team.updateMember(guard, { role: 'client' })],
  ])('closes on %s, before any later message', async (_description, revokeAccess) => {
    await revokeAccess();
    await team.supervisor.putRecord(buildChatMessage(team.facilityId));

    expect(await chat.closed).toBe(CLOSE_POLICY_VIOLATION);
    expect(chat.listFrames('message')).toEqual([]);
  });

  test("stays open when the user's other phone signs out", async () => {
    await (await server.signIn(guard.email)).post('/auth/sign-out');

    await team.supervisor.putRecord(buildChatMessage(team.facilityId, { text: 'Hello' }));

    expect(await listTexts(chat, 1)).toEqual(['Hello']);
  });
});

describe('a silent chat socket', () => {
  const server = useTestServer({ socketIdleTimeoutMs: 100 });

  test('is dropped after the idle timeout', async () => {
    const { supervisor, facilityId } = await server.createTeam();

    const chat = new ChatSocket(supervisor, facilityId);

    expect(await chat.handshake).toBe(101);
    expect(await chat.closed).toBe(1006);
  });
});
