import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the host of `targetUrl`, so that a test can simulate its outage. */
export async function startTcpProxy(targetUrl: string, defaultPort = 5432) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((client) => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect(target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(source);
      source.on('error', () => destination.destroy()).pipe(destination);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    close: () => once(server.close(), 'close'),
    interrupt() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    /** Stops forwarding on the open connections without closing them, as a vanished host does. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe().resume();
    },
    restore() {
      isAvailable = true;
    },
  };
}
