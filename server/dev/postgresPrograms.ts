import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Debian and Ubuntu keep one directory per major version here, outside `PATH`. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

/** Returns the path of an installed PostgreSQL program, such as `initdb` or `pgbench`. */
export function findPostgresProgram(name: string): string {
  if (existsSync(DEBIAN_DIRECTORY)) {
    const newestVersion = Math.max(...readdirSync(DEBIAN_DIRECTORY).map(Number));
    return join(DEBIAN_DIRECTORY, String(newestVersion), 'bin', name);
  }
  return join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}
