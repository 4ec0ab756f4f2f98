import {
  convertPathToUri,
  createTemporaryImagePath,
  listDirectoryFiles,
  removeIfExists,
  replaceFile,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const MAX_AGE_MS = 60 * 60 * 1000;

/** Moves a library's output at `sourcePath` into the temporary directory and returns its URI. */
export async function storeTemporaryImage(sourcePath: string): Promise<string> {
  const targetPath = createTemporaryImagePath();
  await replaceFile(sourcePath, targetPath);
  return convertPathToUri(targetPath);
}

/** Removes temporary files older than `MAX_AGE_MS`. The system purges them only when storage is low. */
export async function removeExpiredImages(): Promise<void> {
  const cutoffMs = Date.now() - MAX_AGE_MS;
  for (const { path, mtime } of await listDirectoryFiles(TEMPORARY_DIRECTORY)) {
    if (mtime !== null && mtime.getTime() < cutoffMs) {
      await removeIfExists(path);
    }
  }
}
