import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { getFSInfo } from '@dr.pogodin/react-native-fs';

import type { ImageResizer } from '../camera';
import { storeTemporaryImage } from './temporaryImages';

const JPEG_QUALITY_PERCENT = 80;
const MIN_FREE_SPACE_BYTES = 10_000_000;

export const imageResizer: ImageResizer = {
  async resizeImage(uri, maxSidePx) {
    // On iOS, a failed write raises an uncaught native exception instead of rejecting.
    const { freeSpace } = await getFSInfo();
    if (freeSpace < MIN_FREE_SPACE_BYTES) {
      throw new Error(`ENOSPC: freeSpace is ${freeSpace} bytes, below ${MIN_FREE_SPACE_BYTES}`);
    }

    const rotationDegrees = 0;
    const outputDirectory = null;
    const keepsExif = false;
    const { path } = await NativeImageResizer.createResizedImage(
      uri,
      maxSidePx,
      maxSidePx,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      rotationDegrees,
      outputDirectory,
      keepsExif,
      { mode: 'contain', onlyScaleDown: true },
    );
    return storeTemporaryImage(path);
  },
};
