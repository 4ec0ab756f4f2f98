import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { CodeScannerProps } from '../../camera';

/** A new array would recreate the output and restart the camera. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with the iOS system detector. Android resolves `useQrCodeOutput.android.ts` instead. */
export function useQrCodeOutput({ onCodeScanned }: CodeScannerProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const content = objects.find(isScannedCode)?.value;
      if (content) {
        onCodeScanned(content);
      }
    },
  });
}
