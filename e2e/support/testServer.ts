import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerAddresses {
  apiUrl: string;
  inboxUrl: string;
  databaseUrl: string;
}

export interface TestServer {
  addresses: ServerAddresses;
  stop(): Promise<void>;
}

/**
 * Starts the real server on free ports with a new database. With `isSeeded`, the database holds
 * the test logins and sample records. The working directory must be the repository root.
 */
export async function startTestServer({ isSeeded = false } = {}): Promise<TestServer> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/testServer.ts', ...(isSeeded ? ['--seed'] : [])],
    { cwd: path.resolve('server'), stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exited = once(child, 'exit');
  const addresses = await new Promise<ServerAddresses>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('"apiUrl"')) resolve(JSON.parse(line));
    });
    exited.then(([code]) => reject(new Error(`The test server exited with code ${code}.`)), reject);
  });
  return {
    addresses,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
