import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeScannerProps } from '../../camera';

/** A new array would recreate the output and restart the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Scans with ML Kit's bundled model, which needs no network. The library is not linked on iOS. */
export function useQrCodeOutput({ onCodeScanned, onError }: CodeScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const content = barcodes[0]?.rawValue;
      if (content) {
        onCodeScanned(content);
      }
    },
    onError,
  });
}
