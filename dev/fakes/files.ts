import axios, { type AxiosAdapter } from 'axios';
import type { Files } from '../../src/device/files';
import { concatenateBytes, decodeBase64, encodeBase64, encodeText, type Bytes } from './bytes';
import type { FakeContext } from './context';
import { createJpeg } from './jpeg';

const CACHE_DIRECTORY_URI = 'file:///cache/';

interface StoredFile {
  bytes: Bytes;
  modifiedAtMs: number;
}

export interface FakeFilesOptions {
  httpAdapter: AxiosAdapter;
  getTimeMs(): number;
  /** Returns a URI that the renderer can show. Without it, images get `file://` URIs. */
  createImageUri?(bytes: Bytes): string;
}

export type FakeFiles = ReturnType<typeof createFakeFiles>;

const createMissingFileError = (path: string) =>
  Object.assign(new Error(`ENOENT: no such file or directory, open '${path}'`), { code: 'ENOENT' });

/** Documents are on the disk. Temporary and cache files last for one launch. */
export function createFakeFiles(
  { appProcess, disk, settings }: FakeContext,
  { httpAdapter, getTimeMs, createImageUri }: FakeFilesOptions,
) {
  const { runOperation } = appProcess;
  const documents = disk.openTable<StoredFile>('documents');
  const documentUrisByPath = new Map<string, string>();
  const temporaryFilesByUri = new Map<string, Bytes>();
  const cacheChunksByUri = new Map<string, Bytes[]>();
  let temporaryFileCount = 0;

  function assertFreeSpace() {
    if (settings.get().isDiskFull)
      throw new Error('write failed: ENOSPC (No space left on device)');
  }

  async function readDocument(path: string): Promise<Bytes> {
    const [file] = await documents.getMany([path]);
    if (!file) throw createMissingFileError(path);
    return file.bytes;
  }

  async function writeDocument(path: string, bytes: Bytes) {
    assertFreeSpace();
    documentUrisByPath.delete(path);
    await documents.setMany([[path, { bytes, modifiedAtMs: getTimeMs() }]]);
  }

  async function readUri(uri: string): Promise<Bytes> {
    const cacheChunks = cacheChunksByUri.get(uri);
    const bytes = cacheChunks ? concatenateBytes(cacheChunks) : temporaryFilesByUri.get(uri);
    if (bytes) return bytes;
    const [path] = [...documentUrisByPath].find(([, documentUri]) => documentUri === uri) ?? [];
    if (!path) throw createMissingFileError(uri);
    return readDocument(path);
  }

  const files: Files = {
    getFileUri: (path) =>
      runOperation(async () => {
        const [file] = await documents.getMany([path]);
        if (!file) return null;
        const uri =
          documentUrisByPath.get(path) ??
          createImageUri?.(file.bytes) ??
          `file:///container-${settings.get().documentsDirectoryVersion}/Documents/${path}`;
        documentUrisByPath.set(path, uri);
        return uri;
      }),
    importFile: (sourceUri, path) =>
      runOperation(async () => {
        await writeDocument(path, await readUri(sourceUri));
        temporaryFilesByUri.delete(sourceUri);
      }),
    copyFile: (sourcePath, targetPath) =>
      runOperation(async () => writeDocument(targetPath, await readDocument(sourcePath))),
    removePath: (path) =>
      runOperation(async () => {
        const paths = await documents.getKeys();
        await documents.removeMany(paths.filter((key) => `${key}/`.startsWith(`${path}/`)));
      }),
    listFiles: (directory) =>
      runOperation(async () => {
        const paths = (await documents.getKeys()).filter(
          (path) => path.slice(0, path.lastIndexOf('/')) === directory,
        );
        const storedFiles = await documents.getMany(paths);
        return paths.flatMap((path, index) => {
          const file = storedFiles[index];
          return file ? [{ path, modifiedAtMs: file.modifiedAtMs }] : [];
        });
      }),
    async downloadImage(url, headers, path) {
      const response = await axios.get<ArrayBuffer>(url, {
        adapter: httpAdapter,
        headers,
        responseType: 'arraybuffer',
      });
      const contentType = String(response.headers['content-type']);
      if (response.status !== 200 || !contentType.startsWith('image/')) {
        throw new Error(`Expected an image from ${url}, got ${response.status} ${contentType}.`);
      }
      await runOperation(() => writeDocument(path, new Uint8Array(response.data)));
    },
    readBase64: (uri) => runOperation(async () => encodeBase64(await readUri(uri))),
    createUploadForm: (fieldName, path) =>
      runOperation(async () => {
        const form = new FormData();
        const photo = new Blob([await readDocument(path)], { type: 'image/jpeg' });
        form.append(fieldName, photo, 'photo.jpg');
        return form;
      }),
    writeCacheFile: (fileName, content, encoding) =>
      runOperation(() => {
        assertFreeSpace();
        const uri = CACHE_DIRECTORY_URI + fileName;
        cacheChunksByUri.set(uri, [(encoding === 'base64' ? decodeBase64 : encodeText)(content)]);
        return uri;
      }),
    appendCacheFile: (fileName, text) =>
      runOperation(() => {
        assertFreeSpace();
        const chunks = cacheChunksByUri.get(CACHE_DIRECTORY_URI + fileName);
        if (!chunks) throw createMissingFileError(fileName);
        chunks.push(encodeText(text));
      }),
    clearCacheFiles: () => runOperation(() => cacheChunksByUri.clear()),
  };

  return {
    ...files,
    /** Reads any URI that this launch handed out. */
    readUri,
    /** Creates a temporary JPEG, as the camera does, and returns its URI. */
    createTemporaryPhoto(bytes: Bytes = createJpeg()): string {
      assertFreeSpace();
      const uri = createImageUri?.(bytes) ?? `file:///tmp/photo-${++temporaryFileCount}.jpg`;
      temporaryFilesByUri.set(uri, bytes);
      return uri;
    },
    getDocumentPaths: () => documents.getKeys(),
    getCacheUris: () => [...cacheChunksByUri.keys()],
    /** Invalidates the URI of every document, as an iOS update does. Relative paths stay valid. */
    moveDocumentsDirectory() {
      documentUrisByPath.clear();
      settings.update({ documentsDirectoryVersion: settings.get().documentsDirectoryVersion + 1 });
    },
  };
}
