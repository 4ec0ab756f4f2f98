import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import type { TestServer } from './testServer.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

/** Runs a TypeScript entry point to its end, with `env` as its whole environment. */
export function runScript(args: string[], env: Record<string, string>) {
  const options = { cwd: SERVER_DIRECTORY, env, encoding: 'utf8' } as const;
  return spawnSync(process.execPath, ['--import', 'tsx', ...args], options);
}

/** Starts an entry point that prints one JSON line when ready. It is stopped when the test ends. */
export async function startScript(args: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);
  onTestFinished(async () => {
    child.kill();
    await exited;
  });
  const [line] = await once(createInterface(child.stdout), 'line');
  return { child, exited, readyLine: JSON.parse(line) };
}

/** Starts the production entry as another process on the database and media of `server`. */
export async function startServerProcess(server: TestServer) {
  const script = await startScript(['src/main.ts'], {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.instance.inbox.smtpUrl,
    MAIL_FROM: 'no-reply@example.test',
    MEDIA_DIRECTORY: server.instance.mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  return { ...script, apiUrl: `http://127.0.0.1:${script.readyLine.port}` };
}
