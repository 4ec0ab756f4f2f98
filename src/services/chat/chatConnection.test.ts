import { createChatConnection } from './chatConnection';

const HEARTBEAT_INTERVAL_MS = 25_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MESSAGE = { id: 'message', facilityId: 'dock', text: 'Gate is clear.', sentAt: 'now' };

/** Joins a channel through sockets that the test operates as the server would. */
async function joinChannel({ getToken = async () => 'token' } = {}) {
  const sockets = [];
  const network = {
    openSocket(url, _protocols, { onMessage, onClose }) {
      const socket = {
        url,
        send: jest.fn(),
        close: jest.fn(),
        receiveText: onMessage,
        receiveFrame: (frame) => onMessage(JSON.stringify(frame)),
        loseConnection: onClose,
      };
      sockets.push(socket);
      return socket;
    },
  };
  const listeners = {
    onConnectionChange: jest.fn(),
    onMessage: jest.fn(),
    onRecordsChanged: jest.fn(),
  };
  const chat = createChatConnection({
    apiUrl: 'https://api.test',
    network,
    getToken,
    ...listeners,
  });
  chat.setFacility('dock');
  await jest.advanceTimersByTimeAsync(0);
  sockets[0]?.receiveFrame({ type: 'ready' });
  return { chat, sockets, ...listeners };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('stays connected while heartbeats are answered', async () => {
  const { sockets, onConnectionChange } = await joinChannel();
  sockets[0].send.mockImplementation(() => sockets[0].receiveFrame({ type: 'pong' }));

  await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

  expect(onConnectionChange).toHaveBeenLastCalledWith(true);
});

test('closes the socket when a heartbeat is not answered', async () => {
  const { sockets, onConnectionChange } = await joinChannel();

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(onConnectionChange).toHaveBeenLastCalledWith(false);
});

test('reconnects after the connection is lost', async () => {
  const { sockets, onConnectionChange } = await joinChannel();

  sockets[0].loseConnection();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);
  sockets[1].receiveFrame({ type: 'ready' });

  expect(onConnectionChange).toHaveBeenLastCalledWith(true);
});

test('waits longer after a failed reconnect', async () => {
  const { sockets } = await joinChannel();
  sockets[0].loseConnection();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

  sockets[1].loseConnection();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect after leaving the channel', async () => {
  const { chat, sockets } = await joinChannel();
  sockets[0].loseConnection();

  chat.setFacility(null);
  await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

  expect(sockets).toHaveLength(1);
});

test('connects once a locked keychain yields the token', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const getToken = jest.fn().mockRejectedValueOnce(new Error('Locked')).mockResolvedValue('token');
  const { sockets } = await joinChannel({ getToken });

  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

  expect(sockets).toMatchObject([{ url: 'wss://api.test/ws/chat?facility=dock' }]);
});

test.each(['<html>', 'null', '{"type":"ack"}'])(
  'replaces the socket after the malformed frame %s',
  async (text) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { sockets } = await joinChannel();

    sockets[0].receiveText(text);
    await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

    expect(sockets).toHaveLength(2);
  },
);

test('ignores a frame type of a later server release', async () => {
  const { sockets } = await joinChannel();

  sockets[0].receiveFrame({ type: 'typing' });

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('resolves a sent message with its acknowledged record', async () => {
  const { chat, sockets } = await joinChannel();
  const record = { ...MESSAGE, sequenceNumber: 1 };

  const result = chat.sendMessage(MESSAGE);
  sockets[0].receiveFrame({ type: 'ack', record });

  expect(await result).toEqual(record);
});

test.each([
  ['is not acknowledged in time', () => jest.advanceTimersByTime(ACKNOWLEDGEMENT_TIMEOUT_MS)],
  ['is refused', (socket) => socket.receiveFrame({ type: 'error', id: MESSAGE.id })],
  ['loses its connection', (socket) => socket.loseConnection()],
])('leaves a message to HTTP when it %s', async (_, failMessage) => {
  const { chat, sockets } = await joinChannel();

  const result = chat.sendMessage(MESSAGE);
  failMessage(sockets[0]);

  expect(await result).toBeNull();
});

test('leaves a message for another facility to HTTP', async () => {
  const { chat } = await joinChannel();

  expect(await chat.sendMessage({ ...MESSAGE, facilityId: 'tower' })).toBeNull();
});
