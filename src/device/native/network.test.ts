import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

// Jest's environment has no XMLHttpRequest, which axios looks for at import.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const API_URL = 'https://api.example.com';

test('forbids caching the response to a request', () => {
  const sendRequest = jest.fn();
  axios.getAdapter.mockReturnValue(sendRequest);

  createNetwork(API_URL).httpAdapter({ headers: new Map() });

  expect(sendRequest.mock.lastCall[0].headers.get('Cache-Control')).toBe('no-store');
});

describe('connectivity', () => {
  const emitState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);

  function recordConnectivity() {
    const reports = [];
    createNetwork(API_URL).subscribeToConnectivity((isOnline) => reports.push(isOnline));
    return reports;
  }

  test("probes the app's own server", () => {
    createNetwork(API_URL);

    expect(NetInfo.configure).toHaveBeenLastCalledWith({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    });
  });

  test('reports online at once while the state is unknown', () => {
    expect(recordConnectivity()).toEqual([true]);
  });

  test('reports a known offline state at once', () => {
    NetInfo.addEventListener.mockImplementationOnce((listener) => listener({ isConnected: false }));

    expect(recordConnectivity()).toEqual([false]);
  });

  test('reports offline when the server is unreachable on a connected network', () => {
    const reports = recordConnectivity();

    emitState({ isConnected: true, isInternetReachable: false });

    expect(reports).toEqual([true, false]);
  });

  test('does not repeat an unchanged state', () => {
    const reports = recordConnectivity();

    emitState({ isConnected: true, isInternetReachable: null });
    emitState({ isConnected: true, isInternetReachable: true });

    expect(reports).toEqual([true]);
  });
});

describe('socket', () => {
  function openSocket() {
    const webSocket = { send: jest.fn(), close: jest.fn() };
    globalThis.WebSocket = jest.fn(() => webSocket);
    const listeners = { onMessage: jest.fn(), onClose: jest.fn() };
    const socket = createNetwork(API_URL).openSocket('wss://example.com', ['chat.v1'], listeners);
    return { socket, webSocket, listeners };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('offers the subprotocols', () => {
    openSocket();

    expect(WebSocket).toHaveBeenCalledWith('wss://example.com', ['chat.v1']);
  });

  test('delivers a message', () => {
    const { webSocket, listeners } = openSocket();

    webSocket.onmessage({ data: 'frame' });

    expect(listeners.onMessage).toHaveBeenCalledWith('frame');
  });

  test('reports a close by the server', () => {
    const { webSocket, listeners } = openSocket();

    webSocket.onclose();
    jest.runAllTimers();

    expect(listeners.onClose).toHaveBeenCalledTimes(1);
  });

  test('reports close() without waiting for the close event', () => {
    const { socket, listeners } = openSocket();

    socket.close();
    jest.runAllTimers();

    expect(listeners.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not report the close event that follows close()', () => {
    const { socket, webSocket, listeners } = openSocket();

    socket.close();
    webSocket.onclose();
    jest.runAllTimers();

    expect(listeners.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes a connection that opens after close()', () => {
    const { socket, webSocket } = openSocket();

    socket.close();
    webSocket.onopen();

    expect(webSocket.close).toHaveBeenCalledTimes(2);
  });
});
