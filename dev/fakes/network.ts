import type { Network, Socket } from '../../src/device/network';
import type { FakeContext } from './context';
import { createFakeHttp } from './http';
import { subscribeToKey } from './observable';

/** The part of the WebSocket API that browsers and the `ws` package share. */
export type WebSocketConstructor = new (
  url: string,
  protocols: string[],
) => Socket & {
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close' | 'error', listener: () => void): void;
};

/** Without `WebSocketClass`, every socket fails to open, as behind a proxy that blocks them. */
export function createFakeNetwork(context: FakeContext, WebSocketClass?: WebSocketConstructor) {
  const { appProcess, settings } = context;
  const { failPendingRequests, ...http } = createFakeHttp(context);
  const openSockets = new Set<Socket>();
  const closeSockets = () => openSockets.forEach((socket) => socket.close());

  function dropConnections() {
    failPendingRequests();
    closeSockets();
  }

  const unsubscribe = subscribeToKey(settings, 'isOnline', dropConnections);
  void appProcess.killed.then(dropConnections).then(unsubscribe);

  const network: Omit<Network, 'httpAdapter'> = {
    subscribeToConnectivity(listener) {
      listener(settings.get().isOnline);
      return subscribeToKey(settings, 'isOnline', (isOnline) => {
        if (!appProcess.isKilled()) listener(isOnline);
      });
    },
    openSocket(url, protocols, { onMessage, onClose }) {
      const canConnect = WebSocketClass && settings.get().isOnline && !appProcess.isKilled();
      const webSocket = canConnect ? new WebSocketClass(url, protocols) : null;
      const isOpen = () => openSockets.has(socket) && !appProcess.isKilled();
      const socket: Socket = {
        send(data) {
          if (isOpen()) webSocket?.send(data);
        },
        close() {
          if (!openSockets.delete(socket)) return;
          webSocket?.close();
          setTimeout(() => appProcess.isKilled() || onClose());
        },
      };
      openSockets.add(socket);
      webSocket?.addEventListener('message', ({ data }) => isOpen() && onMessage(String(data)));
      webSocket?.addEventListener('close', socket.close);
      webSocket?.addEventListener('error', socket.close);
      if (!webSocket) socket.close();
      return socket;
    },
  };

  return {
    ...network,
    ...http,
    /** Going offline also fails the requests in flight and closes the sockets. */
    setOnline: (isOnline: boolean) => settings.update({ isOnline }),
    closeSockets,
  };
}
