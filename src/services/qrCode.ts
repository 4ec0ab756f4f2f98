import { create as createQrSymbol } from 'qrcode';

/** The blank margin that scanners need, in modules. */
const QUIET_ZONE_SIZE = 4;

export interface QrPath {
  /** SVG path data of the dark modules. Fill it dark, on a white square. */
  path: string;
  /** The side of the `viewBox` in modules, quiet zone included. */
  size: number;
}

/** Encodes `content` at error correction level Q, which survives a label with 25% damage. */
export function createQrPath(content: string): QrPath {
  const { modules } = createQrSymbol(content, { errorCorrectionLevel: 'Q' });
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        path += `M${column + QUIET_ZONE_SIZE} ${row + QUIET_ZONE_SIZE}h1v1h-1z`;
      }
    }
  }
  return { path, size: modules.size + 2 * QUIET_ZONE_SIZE };
}
