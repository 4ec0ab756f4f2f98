import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent } from 'react';
import type { PictureSource, ViewfinderProps } from '../../fakes/camera';
import gateUrl from '../gate.svg';
import { drawPicture, encodeJpeg } from '../pictures';
import { useObservable } from '../useObservable';

const FRAME_INTERVAL_MS = 200;
const SCANNED_SIDE_PX = 1000;

async function findQrContent(pictureUrl: string): Promise<string | undefined> {
  const context = await drawPicture(pictureUrl, SCANNED_SIDE_PX);
  const { width, height } = context.canvas;
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

function Viewfinder({ settings, onCodeScanned }: ViewfinderProps) {
  const { cameraPictureUrl } = useObservable(settings);
  const isScanning = onCodeScanned !== undefined;
  const reportCode = useEffectEvent((content: string) => onCodeScanned?.(content));

  useEffect(() => {
    if (!isScanning || !cameraPictureUrl) return;
    let content: string | undefined;
    void findQrContent(cameraPictureUrl).then((result) => (content = result));
    const timer = setInterval(() => content && reportCode(content), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [cameraPictureUrl, isScanning]);

  return (
    <img
      className="viewfinder"
      alt=""
      src={cameraPictureUrl ?? gateUrl}
      style={{ objectFit: cameraPictureUrl ? 'contain' : 'cover' }}
    />
  );
}

export const pictureSource: PictureSource = {
  Viewfinder,
  captureJpeg: async (settings) =>
    encodeJpeg(await drawPicture(settings.get().cameraPictureUrl ?? gateUrl)),
};
