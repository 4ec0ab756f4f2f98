import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraOutput, type CameraRef } from 'react-native-vision-camera';

import type { CameraViewProps } from '../../camera';

interface ViewfinderProps extends CameraViewProps {
  output: CameraOutput;
}

/** The back camera's preview, feeding `output`. A missing camera arrives at `onError`. */
export function Viewfinder({ output, isActive, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraRef>(null);
  // Setting any torch mode is an error on an Android camera that is stopped or has no torch.
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);

  // The `torchMode` prop would send a refused change to `onError`, which ends the camera. Android
  // rejects a pending change when another follows it or the camera stops.
  useEffect(() => {
    if (isActive && isTorchAvailable) {
      cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
    }
  }, [isActive, isTorchAvailable, isTorchOn]);

  function handlePreviewStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setIsTorchAvailable(hasTorch);
    onReady({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={isActive}
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      onPreviewStarted={handlePreviewStarted}
      onPreviewStopped={() => setIsTorchAvailable(false)}
      onError={onError}
    />
  );
}
