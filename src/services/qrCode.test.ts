import decodeQrCode from 'jsqr';
import sharp from 'sharp';

import { createQrPath } from './qrCode';

const IMAGE_SIZE_PX = 400;

it('draws a path that an independent decoder reads back', async () => {
  const content = 'cp:0194a1b2-7c3d-7e4f-8a5b-6c7d8e9f0a1b:0123456789abcdef';
  const { path, size } = createQrPath(content);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" fill="white"/><path d="${path}"/></svg>`;

  const pixels = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();

  const decoded = decodeQrCode(new Uint8ClampedArray(pixels), IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  expect(decoded?.data).toBe(content);
});
