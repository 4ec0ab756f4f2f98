import {
  appendFile,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  readFile,
  writeFile,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';

import type { Files } from '../files';
import {
  convertPathToUri,
  convertUriToPath,
  createParentDirectory,
  createTemporaryImagePath,
  getSharedPath,
  listDirectoryFiles,
  removeIfExists,
  replaceFile,
  SHARED_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const CONNECTION_TIMEOUT_MS = 15_000;

/** React Native also takes a file as `{ uri, name, type }`, which the DOM's declaration lacks. */
type NativeFormData = FormData & { append(fieldName: string, file: object): void };

function getDocumentPath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

/** Runs `write` on a temporary file and then moves it to `path`, so `path` is never partial. */
async function writeDocument(
  path: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = createTemporaryImagePath();
  await createParentDirectory(temporaryPath);
  try {
    await write(temporaryPath);
    await replaceFile(temporaryPath, getDocumentPath(path));
  } finally {
    await removeIfExists(temporaryPath);
  }
}

function downloadToFile(
  fromUrl: string,
  headers: Record<string, string>,
  toFile: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl,
      headers,
      toFile,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // On iOS, an interrupted download that could be resumed never settles its promise.
      resumable: () => reject(new Error(`GET ${fromUrl} was interrupted`)),
    }).promise.then(resolve, reject);
  });
}

function getContentType({ headers = {} }: DownloadResultT): string {
  const header = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type');
  return header?.[1] ?? '';
}

export const files: Files = {
  async getFileUri(path) {
    const absolutePath = getDocumentPath(path);
    return (await exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },

  importFile: (sourceUri, path) => replaceFile(convertUriToPath(sourceUri), getDocumentPath(path)),

  copyFile: (sourcePath, targetPath) =>
    writeDocument(targetPath, (temporaryPath) =>
      copyFile(getDocumentPath(sourcePath), temporaryPath),
    ),

  removePath: (path) => removeIfExists(getDocumentPath(path)),

  async listFiles(directory) {
    const entries = await listDirectoryFiles(getDocumentPath(directory));
    return entries.map(({ name, mtime }) => ({
      path: `${directory}/${name}`,
      // A file with no timestamp counts as new, so that no age limit removes it.
      modifiedAtMs: mtime?.getTime() ?? Date.now(),
    }));
  },

  downloadImage: (url, headers, path) =>
    writeDocument(path, async (temporaryPath) => {
      const response = await downloadToFile(url, headers, temporaryPath);
      const contentType = getContentType(response);
      if (response.statusCode !== 200 || !contentType.startsWith('image/')) {
        throw new Error(
          `GET ${url} returned status ${response.statusCode} and Content-Type "${contentType}"; expected 200 and an image`,
        );
      }
    }),

  readBase64: (uri) => readFile(convertUriToPath(uri), 'base64'),

  async createUploadForm(fieldName, path) {
    const uri = await files.getFileUri(path);
    // XMLHttpRequest would report a missing file as a network error.
    if (uri === null) {
      throw new Error(`path ${path} does not exist`);
    }
    const form: NativeFormData = new FormData();
    form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return form;
  },

  async writeCacheFile(fileName, content, encoding) {
    const path = getSharedPath(fileName);
    await createParentDirectory(path);
    await writeFile(path, content, encoding);
    return convertPathToUri(path);
  },

  appendCacheFile: (fileName, text) => appendFile(getSharedPath(fileName), text, 'utf8'),

  async clearCacheFiles() {
    await Promise.all([removeIfExists(SHARED_DIRECTORY), removeIfExists(TEMPORARY_DIRECTORY)]);
  },
};
