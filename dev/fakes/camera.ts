import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { ComponentType } from 'react';
import type { CameraViewProps, CodeScannerProps, PhotoCameraProps } from '../../src/device/camera';
import type { Bytes } from './bytes';
import type { FakeContext } from './context';
import type { FakeFiles } from './files';
import { createObservable } from './observable';
import type { Settings } from './settings';

/** A real scanner reports a code on every frame. */
const FRAMES_PER_SCAN = 3;

export interface ViewfinderProps {
  settings: Settings;
  /** Set while the scanner is active. */
  onCodeScanned?(content: string): void;
}

/** Gives the camera a picture. Without one, the views draw nothing and photos are grey. */
export interface PictureSource {
  Viewfinder: ComponentType<ViewfinderProps>;
  captureJpeg(settings: Settings): Promise<Bytes>;
}

interface ActiveView {
  type: 'photo' | 'scanner';
  isTorchOn: boolean;
}

export function createFakeCamera(
  { appProcess, settings }: FakeContext,
  files: FakeFiles,
  pictureSource?: PictureSource,
) {
  const state = createObservable<{ activeView: ActiveView | null }>({ activeView: null });
  const frames = createObservable({ code: '' });

  function useCameraSession(type: ActiveView['type'], props: CameraViewProps) {
    const { isActive, isTorchOn } = props;
    const startSession = useEffectEvent(() => {
      const { permissions, isCameraBroken } = settings.get();
      if (permissions.camera !== 'granted') props.onError(new Error('Camera permission denied.'));
      else if (isCameraBroken) props.onError(new Error('No back camera is available.'));
      else props.onReady({ hasTorch: true });
    });

    useEffect(() => {
      if (isActive) startSession();
    }, [isActive]);

    useEffect(() => {
      if (!isActive) return;
      state.update({ activeView: { type, isTorchOn } });
      return () => state.update({ activeView: null });
    }, [type, isActive, isTorchOn]);
  }

  const renderViewfinder = (onCodeScanned?: ViewfinderProps['onCodeScanned']) =>
    pictureSource ? createElement(pictureSource.Viewfinder, { settings, onCodeScanned }) : null;

  function PhotoView({ ref, ...props }: PhotoCameraProps) {
    useImperativeHandle(ref, () => ({
      capturePhoto: () =>
        appProcess.runOperation(async () =>
          files.createTemporaryPhoto(await pictureSource?.captureJpeg(settings)),
        ),
    }));
    useCameraSession('photo', props);
    return renderViewfinder();
  }

  function ScannerView({ onCodeScanned, ...props }: CodeScannerProps) {
    const reportFrame = useEffectEvent(() => props.isActive && onCodeScanned(frames.get().code));
    useEffect(() => frames.subscribe(() => reportFrame()), []);
    useCameraSession('scanner', props);
    return renderViewfinder(props.isActive ? onCodeScanned : undefined);
  }

  function waitForScanner() {
    return new Promise<void>((resolve) => {
      const unsubscribe = state.subscribe(resolveIfActive);
      function resolveIfActive() {
        if (state.get().activeView?.type !== 'scanner') return;
        unsubscribe();
        resolve();
      }
      resolveIfActive();
    });
  }

  return {
    PhotoView,
    ScannerView,
    /** The view that streams pictures now, or null. */
    getActiveView: () => state.get().activeView,
    /** Waits for an active scanner, then shows it a QR code holding `content`. */
    async scanCode(content: string) {
      await waitForScanner();
      for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex++) {
        frames.update({ code: content });
      }
    },
    /** While true, a view reports `onError` when it starts. */
    setBroken: (isCameraBroken: boolean) => settings.update({ isCameraBroken }),
  };
}
