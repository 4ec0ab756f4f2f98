import type { Bytes } from '../fakes/bytes';

const JPEG_QUALITY = 0.8;

/** Draws the picture at `url` on white, scaled down to `maxSidePx` on its long side. */
export async function drawPicture(url: string, maxSidePx = Infinity) {
  const image = new Image();
  image.src = url;
  await image.decode();
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return context;
}

/** As `drawPicture`, for the content of an image file. */
export async function drawBlob(blob: Blob, maxSidePx: number) {
  const url = URL.createObjectURL(blob);
  return drawPicture(url, maxSidePx).finally(() => URL.revokeObjectURL(url));
}

export const encodeDataUrl = ({ canvas }: CanvasRenderingContext2D) =>
  canvas.toDataURL('image/jpeg', JPEG_QUALITY);

export async function encodeJpeg(context: CanvasRenderingContext2D): Promise<Bytes> {
  const response = await fetch(encodeDataUrl(context));
  return new Uint8Array(await response.arrayBuffer());
}
