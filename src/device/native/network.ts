import NetInfo from '@react-native-community/netinfo';
import axios, { type AxiosAdapter } from 'axios';

import type { Network, Socket, SocketListeners } from '../network';

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  let lastIsOnline: boolean | undefined;
  function reportChange(isOnline: boolean): void {
    if (isOnline !== lastIsOnline) {
      lastIsOnline = isOnline;
      listener(isOnline);
    }
  }

  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    reportChange(isConnected !== false && isInternetReachable !== false);
  });
  // NetInfo calls back synchronously only once it has a state.
  reportChange(lastIsOnline ?? true);
  return unsubscribe;
}

const httpAdapter: AxiosAdapter = (config) => {
  // Otherwise Android keeps the response in a disk cache, also after sign-out.
  config.headers.set('Cache-Control', 'no-store');
  // XMLHttpRequest streams file parts from disk and reports upload progress.
  return axios.getAdapter('xhr')(config);
};

function openSocket(url: string, protocols: string[], listeners: SocketListeners): Socket {
  const webSocket = new WebSocket(url, protocols);
  let isClosed = false;

  webSocket.onmessage = ({ data }) => listeners.onMessage(String(data));
  // A failed handshake raises an error event and then this one.
  webSocket.onclose = closeSocket;

  function closeSocket(): void {
    if (isClosed) {
      return;
    }
    isClosed = true;
    webSocket.onmessage = null;
    // Android ignores a close() during the handshake and opens the connection anyway.
    webSocket.onopen = () => webSocket.close();
    webSocket.close();
    // On a dead connection the close event can take a minute, so the listener does not wait for it.
    setTimeout(() => listeners.onClose(), 0);
  }

  return { send: (data) => webSocket.send(data), close: closeSocket };
}

/** Creates the network adapter. Reachability means that the server at `apiUrl` answers. */
export function createNetwork(apiUrl: string): Network {
  // Before any listener is added, or NetInfo probes its default Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return { subscribeToConnectivity, httpAdapter, openSocket };
}
