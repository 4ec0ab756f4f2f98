import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { PhotoCameraProps } from '../../camera';
import { removeExpiredImages, storeTemporaryImage } from '../temporaryImages';
import { Viewfinder } from './Viewfinder';

export function PhotoView({ ref, ...viewProps }: PhotoCameraProps) {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    // 1920 px on the long side, the smallest common size above the stored 1600 px.
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        await removeExpiredImages();
        return storeTemporaryImage(filePath);
      },
    }),
    [photoOutput],
  );

  return <Viewfinder {...viewProps} output={photoOutput} />;
}
