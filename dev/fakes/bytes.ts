export type Bytes = Uint8Array<ArrayBuffer>;

export const encodeText = (text: string): Bytes => new TextEncoder().encode(text);

/** Decodes UTF-8 and keeps a byte order mark. */
export const decodeText = (bytes: Bytes) =>
  new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

export const decodeBase64 = (base64: string): Bytes =>
  Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

export const encodeBase64 = (bytes: Bytes) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

export function concatenateBytes(chunks: Bytes[]): Bytes {
  const result = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}
