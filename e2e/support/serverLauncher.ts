import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startTestServer, type ServerAddresses, type TestServer } from './testServer';

const LAUNCHER_URL_VARIABLE = 'TEST_SERVER_LAUNCHER_URL';

/**
 * Lets the workers of one test run share a server that starts on the first `getServerAddresses`
 * call, so a run of unit tests starts none. Resolves with the function that stops both.
 */
export async function startServerLauncher(options?: { isSeeded: boolean }) {
  let testServer: Promise<TestServer> | undefined;
  // No idle timeout: a busy worker could reuse a connection without noticing that it was closed.
  const launcher = createServer({ keepAliveTimeout: 0 }, (_request, response) => {
    testServer ??= startTestServer(options);
    testServer.then(
      ({ addresses }) => response.end(JSON.stringify(addresses)),
      (error) => response.writeHead(500).end(String(error)),
    );
  });
  await once(launcher.listen(0, '127.0.0.1'), 'listening');
  const { port } = launcher.address() as AddressInfo;
  process.env[LAUNCHER_URL_VARIABLE] = `http://127.0.0.1:${port}`;

  return async function stopServerLauncher() {
    launcher.close();
    launcher.closeAllConnections();
    await (await testServer)?.stop();
  };
}

let cachedAddresses: Promise<ServerAddresses> | undefined;

/** Resolves with the addresses of this run's test server, starting it if necessary. */
export function getServerAddresses(): Promise<ServerAddresses> {
  cachedAddresses ??= fetchServerAddresses();
  return cachedAddresses;
}

async function fetchServerAddresses(): Promise<ServerAddresses> {
  const launcherUrl = process.env[LAUNCHER_URL_VARIABLE];
  if (!launcherUrl) throw new Error('Call startServerLauncher() before getServerAddresses().');
  const response = await fetch(launcherUrl);
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as ServerAddresses;
}
