import type { ImageResizer } from '../../src/device/camera';
import type { Bytes } from './bytes';
import type { FakeContext } from './context';
import type { FakeFiles } from './files';

export type ResizeJpeg = (bytes: Bytes, maxSidePx: number) => Promise<Bytes>;

/** Without `resizeJpeg`, the result is a copy. */
export function createFakeImageResizer(
  { appProcess }: FakeContext,
  files: FakeFiles,
  resizeJpeg: ResizeJpeg = async (bytes) => bytes,
) {
  const calls: { uri: string; maxSidePx: number }[] = [];

  const imageResizer: ImageResizer = {
    resizeImage: (uri, maxSidePx) =>
      appProcess.runOperation(async () => {
        calls.push({ uri, maxSidePx });
        return files.createTemporaryPhoto(await resizeJpeg(await files.readUri(uri), maxSidePx));
      }),
  };

  return { ...imageResizer, calls };
}
