// Installs the built server without its dev dependencies, then migrates, starts and stops it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase } from '../dev/databases.js';

const RELEASE_PATHS = ['dist', 'migrations', 'package.json', 'package-lock.json'];

const releaseDirectory = await mkdtemp(join(tmpdir(), 'dutybook-release-'));

function runNpm(args: string[], settings: NodeJS.ProcessEnv = {}): void {
  const env = { ...process.env, ...settings };
  execFileSync('npm', args, { cwd: releaseDirectory, env, stdio: 'inherit' });
}

async function checkServer(databaseUrl: string): Promise<void> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: releaseDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: 'smtp://127.0.0.1:25',
      MAIL_FROM: 'no-reply@example.test',
      MEDIA_DIRECTORY: join(releaseDirectory, 'media'),
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exited = once(child, 'exit');
  try {
    const firstLine = once(createInterface(child.stdout), 'line');
    const [line] = (await Promise.race([firstLine, exited])) as [string];
    assert.equal(child.exitCode, null, 'The server exited during start-up');
    const { port } = JSON.parse(line) as { port: number };
    for (const path of ['/health', '/docs', '/docs/swagger-ui.css']) {
      const response = await fetch(`http://127.0.0.1:${port}${path}`);
      await response.arrayBuffer();
      assert.ok(response.ok, `GET ${path} returned ${response.status}`);
    }
  } finally {
    child.kill('SIGTERM');
  }
  await exited;
  assert.equal(child.exitCode, 0, 'Unexpected exit code after SIGTERM');
}

try {
  for (const path of RELEASE_PATHS) {
    await cp(path, join(releaseDirectory, path), { recursive: true });
  }
  runNpm(['ci', '--omit=dev', '--no-audit', '--no-fund']);
  const database = await createTemporaryDatabase((url) =>
    runNpm(['run', 'db:migrate'], { DATABASE_URL: url }),
  );
  await checkServer(database.url).finally(database.drop);
  console.log('The built server migrates, serves and stops without dev dependencies.');
} finally {
  await rm(releaseDirectory, { recursive: true });
}
