import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the preview for production in a temporary directory and serves it on a free port. */
export async function startPreviewServer() {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'dutybook-preview-'));
  const removeBuild = () => rm(outDir, { recursive: true, force: true });
  const config = { configFile: path.resolve('dev/vite.config.mts'), build: { outDir } };
  await build({ ...config, logLevel: 'error' }).catch(async (error) => {
    await removeBuild();
    throw error;
  });
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server reported no address.');
  return { url, stop: () => server.close().then(removeBuild) };
}
