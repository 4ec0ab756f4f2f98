import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Database } from '../db/database.js';
import { media } from '../db/schema.js';
import { ApiError } from '../errors.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../limits.js';
import { computeHash } from './hash.js';
import { writePhoto } from './photoFiles.js';

const THUMBNAIL_WIDTH_PX = 64;

// Uploads are untrusted, so only the decoders of the accepted formats may see them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

/** Returns the content type of `bytes`. Throws `too_large` or `invalid_photo`. */
async function validatePhoto(bytes: Uint8Array): Promise<string> {
  if (bytes.byteLength > MAX_PHOTO_BYTES) {
    throw new ApiError('too_large', `photo: must be at most ${MAX_PHOTO_BYTES} bytes`);
  }
  try {
    const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { width, height, format } = await image.metadata();
    if (width * height > MAX_PHOTO_PIXELS) {
      throw new ApiError('too_large', `photo: must be at most ${MAX_PHOTO_PIXELS} pixels`);
    }
    // `metadata` reads only the header. Decoding every row is what detects a truncated file.
    await image.resize(THUMBNAIL_WIDTH_PX, THUMBNAIL_WIDTH_PX, { fit: 'fill' }).raw().toBuffer();
    return `image/${format}`;
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalid_photo');
  }
}

/** Stores a photo durably and returns its key, which is the same for the same facility and bytes. */
export async function storePhoto(
  database: Database,
  mediaDirectory: string,
  facilityId: string,
  bytes: Uint8Array,
): Promise<string> {
  const contentType = await validatePhoto(bytes);
  const photo = { facilityId, photoKey: computeHash(facilityId, bytes), contentType };
  await writePhoto(mediaDirectory, photo, bytes);
  await database.insert(media).values(photo).onConflictDoNothing();
  return photo.photoKey;
}

/** Throws `not_found` for an unknown `photoKey`. */
export async function getPhotoMetadata(database: Database, photoKey: string) {
  const [photo] = await database.select().from(media).where(eq(media.photoKey, photoKey));
  if (!photo) throw new ApiError('not_found', 'No photo has this photoKey');
  return photo;
}
