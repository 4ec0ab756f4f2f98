import type { ComponentType, Ref } from 'react';

export interface PhotoCameraHandle {
  /** Captures a JPEG and resolves with the URI of a temporary file. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  /** False while the screen is covered or the app is in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called once the camera streams pictures. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the phone has no back camera or the camera fails. */
  onError(error: Error): void;
}

export interface PhotoCameraProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface CodeScannerProps extends CameraViewProps {
  /** Called for every frame that holds a QR code, so one code arrives many times. */
  onCodeScanned(content: string): void;
}

/** Viewfinders that fill their parent. Mount them only with the camera permission granted. */
export interface Camera {
  PhotoView: ComponentType<PhotoCameraProps>;
  ScannerView: ComponentType<CodeScannerProps>;
}

export interface ImageResizer {
  /** Scales the image down to `maxSidePx` on its long side. Resolves with a temporary JPEG's URI. */
  resizeImage(uri: string, maxSidePx: number): Promise<string>;
}
