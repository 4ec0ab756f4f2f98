import path from 'node:path';

/**
 * Returns the project's own modules that lie in a `dev/` directory, relative to `projectRoot`.
 * `sources` holds a source map's absolute module paths.
 */
export function findDevModules(sources: string[], projectRoot: string): string[] {
  return sources
    .map((source) => path.relative(projectRoot, source))
    .filter((source) => {
      const segments = source.split(path.sep);
      return segments.includes('dev') && !segments.includes('node_modules');
    });
}
