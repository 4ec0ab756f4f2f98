import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Debian and Ubuntu keep one directory per major version here, outside `PATH`. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

/** Returns the path of an installed PostgreSQL program, such as `initdb` or `pgbench`. */
export function findPostgresProgram(name: string): string {
  const debianVersions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const debianPath = debianVersions
    .sort((first, second) => Number(second) - Number(first))
    .map((version) => join(DEBIAN_DIRECTORY, version, 'bin', name))
    .find((path) => existsSync(path));
  return (
    debianPath ?? join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name)
  );
}
