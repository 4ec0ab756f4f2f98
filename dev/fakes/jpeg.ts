import { concatenateBytes, decodeBase64, encodeText, type Bytes } from './bytes';

/** A grey picture of 16 × 12 pixels. */
const GREY_JPEG = decodeBase64(
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAgP/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCABQX/2Q==',
);
const START_MARKER_LENGTH = 2;
const MAX_COMMENT_LENGTH = 60_000;

function createCommentSegment(comment: Bytes): Bytes {
  const segmentLength = comment.length + 2;
  const header = Uint8Array.of(0xff, 0xfe, segmentLength >> 8, segmentLength & 0xff);
  return concatenateBytes([header, comment]);
}

/** Returns a valid JPEG of at least `minByteCount` bytes that differs from every other one. */
export function createJpeg(minByteCount = 0): Bytes {
  const segments = [createCommentSegment(encodeText(String(Math.random())))];
  for (let remaining = minByteCount; remaining > 0; remaining -= MAX_COMMENT_LENGTH) {
    segments.push(createCommentSegment(new Uint8Array(Math.min(remaining, MAX_COMMENT_LENGTH))));
  }
  return concatenateBytes([
    GREY_JPEG.slice(0, START_MARKER_LENGTH),
    ...segments,
    GREY_JPEG.slice(START_MARKER_LENGTH),
  ]);
}
