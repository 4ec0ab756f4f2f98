import pLimit from 'p-limit';

import type { Files } from '../../device/files';
import type { OutboxItem } from '../../domain/outbox';
import type { ApiClient } from '../api/client';
import { isRefusal } from '../api/errors';

const PHOTO_UPLOAD_CONCURRENCY = 6;

export type PhotoResult = { photoKey: string } | { errorCode: string } | { failure: unknown };

/** Resolves with a result for each of `items`: uploaded, refused for good, or failed for now. */
export type UploadPhotos = (items: readonly OutboxItem[]) => Promise<Map<OutboxItem, PhotoResult>>;

export function createPhotoUpload(api: ApiClient, files: Files): UploadPhotos {
  const runLimited = pLimit(PHOTO_UPLOAD_CONCURRENCY);

  async function uploadPhoto({ payload, photoLocalPath }: OutboxItem): Promise<PhotoResult> {
    try {
      // Without this check a missing file looks like a network error, and is retried forever.
      if (photoLocalPath === null || (await files.getFileUri(photoLocalPath)) === null) {
        return { errorCode: 'photo_missing' };
      }
      const form = await files.createUploadForm('photo', photoLocalPath);
      return { photoKey: await api.uploadPhoto(payload.facilityId, form) };
    } catch (error) {
      return isRefusal(error) ? { errorCode: error.code } : { failure: error };
    }
  }

  return async (items) =>
    new Map(
      await Promise.all(
        items.map(async (item) => [item, await runLimited(uploadPhoto, item)] as const),
      ),
    );
}
