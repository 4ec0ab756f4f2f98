export interface FileEntry {
  path: string;
  modifiedAtMs: number;
}

/**
 * Every `path` is relative to the documents directory, whose location can change between launches.
 * Writes create missing parent directories and replace an existing file.
 */
export interface Files {
  /** Resolves with a URI that `<Image>` can show, or null when `path` does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Moves the temporary file at `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `path` is no error. */
  removePath(path: string): Promise<void>;
  /** Lists the files in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Rejects, and leaves no file, unless the response is a 200 with an image. */
  downloadImage(url: string, headers: Record<string, string>, path: string): Promise<void>;
  /** Reads the JPEG at `uri`, a result of `getFileUri` or of the resizer, as base64. */
  readBase64(uri: string): Promise<string>;
  /** Builds a multipart body with the JPEG at `path` in the field `fieldName`. */
  createUploadForm(fieldName: string, path: string): Promise<FormData>;
  /** Writes `fileName` in the cache directory, the only one that can be shared, and returns its URI. */
  writeCacheFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): Promise<string>;
  /** Appends UTF-8 `text` to a file made by `writeCacheFile`. */
  appendCacheFile(fileName: string, text: string): Promise<void>;
  /** Removes every file made by `writeCacheFile`, the PDF renderer, the camera or the resizer. */
  clearCacheFiles(): Promise<void>;
}
