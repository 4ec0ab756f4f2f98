import { disk, downloadFile } from '@dr.pogodin/react-native-fs';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/libraryFakes/reactNativeFs').createFakeReactNativeFs(),
);

const PHOTO_URL = 'https://api.example.com/media/1';

function stubDownload(statusCode, headers) {
  downloadFile.mockImplementation(({ toFile }) => {
    disk.addFile(toFile, 'body');
    return { promise: Promise.resolve({ statusCode, headers }) };
  });
}

beforeEach(() => disk.clear());

describe('documents', () => {
  test('resolves a relative path to a percent-encoded URI', async () => {
    disk.addFile('/documents/photos/gate #1.jpg', 'photo');

    expect(await files.getFileUri('photos/gate #1.jpg')).toBe(
      'file:///documents/photos/gate%20%231.jpg',
    );
  });

  test('resolves a missing path to null', async () => {
    expect(await files.getFileUri('photos/1.jpg')).toBeNull();
  });

  test('imports a percent-encoded URI into a new directory', async () => {
    disk.addFile('/tmp/new photo.jpg', 'photo');

    await files.importFile('file:///tmp/new%20photo.jpg', 'user/photos/1.jpg');

    expect(disk.getContentsByPath()).toEqual({ '/documents/user/photos/1.jpg': 'photo' });
  });

  test('keeps the target when the imported file is missing', async () => {
    disk.addFile('/documents/1.jpg', 'photo');

    await expect(files.importFile('file:///tmp/1.jpg', '1.jpg')).rejects.toThrow('does not exist');

    expect(disk.getContentsByPath()).toEqual({ '/documents/1.jpg': 'photo' });
  });

  test('copies over an existing file', async () => {
    disk.addFile('/documents/1.jpg', 'new');
    disk.addFile('/documents/2.jpg', 'old');

    await files.copyFile('1.jpg', '2.jpg');

    expect(disk.getContentsByPath()).toEqual({
      '/documents/1.jpg': 'new',
      '/documents/2.jpg': 'new',
    });
  });

  test('removes a directory with its content', async () => {
    disk.addFile('/documents/photos/1.jpg', 'photo');

    await files.removePath('photos');

    expect(disk.getContentsByPath()).toEqual({});
  });

  test('accepts the removal of a missing path', async () => {
    await expect(files.removePath('photos')).resolves.toBeUndefined();
  });

  test('lists files by relative path, without subdirectories', async () => {
    disk.addFile('/documents/photos/1.jpg', 'photo', new Date(5_000));
    disk.addFile('/documents/photos/drafts/2.jpg', 'photo');

    expect(await files.listFiles('photos')).toEqual([
      { path: 'photos/1.jpg', modifiedAtMs: 5_000 },
    ]);
  });

  test('lists a missing directory as empty', async () => {
    expect(await files.listFiles('photos')).toEqual([]);
  });

  test('reads the file at a percent-encoded URI', async () => {
    disk.addFile('/documents/gate 1.jpg', 'cGhvdG8=');

    expect(await files.readBase64('file:///documents/gate%201.jpg')).toBe('cGhvdG8=');
  });
});

describe('downloadImage', () => {
  test.each(['Content-Type', 'content-type'])('stores an image declared by %s', async (name) => {
    stubDownload(200, { [name]: 'image/jpeg' });

    await files.downloadImage(PHOTO_URL, {}, 'photos/1.jpg');

    expect(disk.getContentsByPath()).toEqual({ '/documents/photos/1.jpg': 'body' });
  });

  test('sends the headers', async () => {
    const headers = { Authorization: 'Bearer token' };
    stubDownload(200, { 'content-type': 'image/jpeg' });

    await files.downloadImage(PHOTO_URL, headers, '1.jpg');

    expect(downloadFile).toHaveBeenLastCalledWith(
      expect.objectContaining({ fromUrl: PHOTO_URL, headers }),
    );
  });

  test.each([
    [200, 'text/html'],
    [206, 'image/jpeg'],
    [403, 'application/json'],
  ])('leaves no file after a %i with %s', async (statusCode, contentType) => {
    stubDownload(statusCode, { 'content-type': contentType });

    await expect(files.downloadImage(PHOTO_URL, {}, '1.jpg')).rejects.toThrow(
      `status ${statusCode}`,
    );

    expect(disk.getContentsByPath()).toEqual({});
  });

  test('rejects when iOS suspends an interrupted download', async () => {
    downloadFile.mockImplementation(({ resumable }) => {
      resumable();
      return { promise: new Promise(() => {}) };
    });

    await expect(files.downloadImage(PHOTO_URL, {}, '1.jpg')).rejects.toThrow('interrupted');
  });
});

describe('createUploadForm', () => {
  afterEach(() => jest.restoreAllMocks());

  test('builds a JPEG part that refers to the file', async () => {
    jest.spyOn(globalThis, 'FormData').mockImplementation(() => new NativeFormData());
    disk.addFile('/documents/1.jpg', 'photo');

    const form = await files.createUploadForm('photo', '1.jpg');

    expect(form.getParts()).toMatchObject([
      { fieldName: 'photo', uri: 'file:///documents/1.jpg', type: 'image/jpeg' },
    ]);
  });

  test('rejects a missing file', async () => {
    await expect(files.createUploadForm('photo', '1.jpg')).rejects.toThrow('does not exist');
  });
});

describe('cache files', () => {
  test('appends to a written file', async () => {
    await files.writeCacheFile('records.csv', 'header\n', 'utf8');

    await files.appendCacheFile('records.csv', 'row\n');

    expect(disk.getContentsByPath()).toEqual({ '/cache/shared/records.csv': 'header\nrow\n' });
  });

  test('replaces slashes and colons in the file name', async () => {
    const uri = await files.writeCacheFile('A/B 19:00.csv', '', 'utf8');

    expect(uri).toBe('file:///cache/shared/A-B%2019-00.csv');
  });

  test('clears camera captures', async () => {
    disk.addFile('/cache/temporary/1.jpg', 'capture');

    await files.clearCacheFiles();

    expect(disk.getContentsByPath()).toEqual({});
  });

  test('clears only the files that it wrote', async () => {
    disk.addFile('/cache/http/entry', 'response');
    await files.writeCacheFile('records.csv', 'header', 'utf8');

    await files.clearCacheFiles();

    expect(disk.getContentsByPath()).toEqual({ '/cache/http/entry': 'response' });
  });
});
