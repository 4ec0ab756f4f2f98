/**
 * An in-memory `@dr.pogodin/react-native-fs` for the native adapters' tests. Where the platforms
 * differ it takes the stricter behavior: no implicit parent directory and no overwriting move.
 */
import { posix } from 'node:path';

export function createFakeReactNativeFs() {
  const filesByPath = new Map<string, { content: string; mtime: Date }>();
  const directories = new Set<string>();
  const getPaths = () => [...filesByPath.keys(), ...directories];

  function readContent(path: string): string {
    const file = filesByPath.get(path);
    if (!file) throw new Error(`ENOENT: ${path}`);
    return file.content;
  }

  function writeContent(path: string, content: string, mtime = new Date()): void {
    if (!directories.has(posix.dirname(path))) throw new Error(`ENOENT: parent of ${path}`);
    filesByPath.set(path, { content, mtime });
  }

  function createDirectory(path: string): void {
    for (let current = path; current !== '/'; current = posix.dirname(current)) {
      directories.add(current);
    }
  }

  function copyContent(sourcePath: string, targetPath: string): void {
    if (filesByPath.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
    writeContent(targetPath, readContent(sourcePath));
  }

  function removeTree(root: string): void {
    if (!getPaths().includes(root)) throw new Error(`ENOENT: ${root}`);
    for (const path of getPaths().filter((candidate) => `${candidate}/`.startsWith(`${root}/`))) {
      filesByPath.delete(path);
      directories.delete(path);
    }
  }

  function listDirectory(directory: string) {
    if (!directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
    return getPaths()
      .filter((path) => posix.dirname(path) === directory)
      .map((path) => ({
        path,
        name: posix.basename(path),
        mtime: filesByPath.get(path)?.mtime ?? null,
        isFile: () => filesByPath.has(path),
      }));
  }

  function makeAsync<Args extends unknown[], Result>(operation: (...args: Args) => Result) {
    return (...args: Args) => Promise.resolve().then(() => operation(...args));
  }

  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    appendFile: makeAsync((path: string, text: string) =>
      writeContent(path, readContent(path) + text),
    ),
    copyFile: makeAsync(copyContent),
    downloadFile: jest.fn(),
    exists: makeAsync((path: string) => getPaths().includes(path)),
    getFSInfo: jest.fn(),
    mkdir: makeAsync(createDirectory),
    moveFile: makeAsync((sourcePath: string, targetPath: string) => {
      copyContent(sourcePath, targetPath);
      removeTree(sourcePath);
    }),
    readDir: makeAsync(listDirectory),
    readFile: makeAsync(readContent),
    unlink: makeAsync(removeTree),
    writeFile: makeAsync((path: string, content: string) => writeContent(path, content)),

    /** Test controls, which the library does not have. */
    disk: {
      addFile(path: string, content: string, mtime?: Date) {
        createDirectory(posix.dirname(path));
        writeContent(path, content, mtime);
      },
      getContentsByPath: () =>
        Object.fromEntries([...filesByPath].map(([path, { content }]) => [path, content])),
      clear() {
        filesByPath.clear();
        directories.clear();
      },
    },
  };
}
