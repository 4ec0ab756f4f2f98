import type { ShareSheet } from '../../src/device/sharing';
import { decodeText, encodeText, type Bytes } from './bytes';
import type { FakeContext } from './context';
import type { FakeFiles } from './files';
import { createObservable } from './observable';

export interface SharedItem {
  /** Null for `shareText`. */
  fileName: string | null;
  mimeType: string;
  bytes: Bytes;
  /** `bytes` decoded as UTF-8, with any byte order mark. For a PDF, the HTML that it was made from. */
  text: string;
}

export function createFakeShareSheet({ appProcess }: FakeContext, files: FakeFiles) {
  const history = createObservable<{ items: SharedItem[] }>({ items: [] });

  function addItem(fileName: string | null, mimeType: string, bytes: Bytes) {
    const item = {
      fileName,
      mimeType,
      bytes,
      get text() {
        return decodeText(bytes);
      },
    };
    history.update({ items: [...history.get().items, item] });
  }

  const shareSheet: ShareSheet = {
    shareFile: ({ uri, fileName, mimeType }) =>
      appProcess.runOperation(async () => {
        if (!files.getCacheUris().includes(uri)) {
          throw new Error(`Only a file in the cache directory can be shared, not ${uri}.`);
        }
        addItem(fileName, mimeType, await files.readUri(uri));
      }),
    shareText: (text) =>
      appProcess.runOperation(() => addItem(null, 'text/plain', encodeText(text))),
  };

  return {
    ...shareSheet,
    history,
    /** Everything shared since this launch, oldest first. */
    getSharedItems: () => history.get().items,
  };
}
