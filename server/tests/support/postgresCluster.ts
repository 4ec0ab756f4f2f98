import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findPostgresProgram } from '../../dev/postgresPrograms.js';

const runFile = promisify(execFile);

/** PostgreSQL refuses to run as root. */
function runAsClusterOwner(name: string, args: string[]) {
  const program = findPostgresProgram(name);
  // The inherited locale may not be installed, which stops initdb.
  const options = { cwd: tmpdir(), env: { ...process.env, LC_ALL: 'C' } };
  return process.getuid?.() === 0
    ? runFile('runuser', ['-u', 'postgres', '--', program, ...args], options)
    : runFile(program, args, options);
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster of its own on a free loopback port, which a test may crash. */
export async function startPostgresCluster() {
  const directory = join(tmpdir(), `dutybook-cluster-${randomUUID()}`);
  await runAsClusterOwner('initdb', [
    directory,
    '-U',
    'postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  ]);
  const port = await findFreePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const controlCluster = (...args: string[]) =>
    runAsClusterOwner('pg_ctl', ['-D', directory, '-l', join(directory, 'log'), ...args]);
  const startCluster = () => controlCluster('start', '-o', settings);
  await startCluster();

  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/dutybook`,
    start: startCluster,
    /** `immediate` skips the checkpoint, so the next start is a crash recovery. */
    stop: (mode: 'fast' | 'immediate') => controlCluster('stop', '-m', mode),
    async remove() {
      await controlCluster('stop', '-m', 'immediate');
      await rm(directory, { recursive: true });
    },
  };
}
