/** Operations on absolute paths, shared by the adapters that handle files. */
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

const FILE_SCHEME = 'file://';

/** Exports and PDFs. Android's share sheet reads only from the cache directory. */
export const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
/** Captures, resized images and downloads in progress. */
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The file library strips the scheme from a URI but does not percent-decode it. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Replaces slashes in `fileName`, and colons, which Android parses as the end of a URI scheme. */
export function getSharedPath(fileName: string): string {
  return `${SHARED_DIRECTORY}/${fileName.replace(/[/\\:]/g, '-')}`;
}

export function createTemporaryImagePath(): string {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}.jpg`;
}

export function createParentDirectory(path: string): Promise<void> {
  return mkdir(path.slice(0, path.lastIndexOf('/')));
}

export async function removeIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Lists the regular files in `directory`; empty when it does not exist. */
export async function listDirectoryFiles(directory: string): Promise<ReadDirResItemT[]> {
  const entries = (await exists(directory)) ? await readDir(directory) : [];
  return entries.filter((entry) => entry.isFile());
}

/**
 * Moves `sourcePath` to `targetPath`, creating parent directories and replacing an existing file.
 * Rejects, and keeps `targetPath`, when `sourcePath` does not exist.
 */
export async function replaceFile(sourcePath: string, targetPath: string): Promise<void> {
  if (!(await exists(sourcePath))) {
    throw new Error(`sourcePath ${sourcePath} does not exist`);
  }
  await createParentDirectory(targetPath);
  // iOS refuses to move onto an existing file.
  await removeIfExists(targetPath);
  await moveFile(sourcePath, targetPath);
}
