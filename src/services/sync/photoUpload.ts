import pLimit from 'p-limit';

import type { Files } from '../../device/files';
import type { OutboxItem } from '../../domain/outbox';
import type { ApiClient } from '../api/client';
import { isRefusal } from '../api/errors';

/** Android's HTTP client runs five requests to a host at once. A sixth would wait, and time out. */
const PHOTO_UPLOAD_CONCURRENCY = 5;

export type PhotoResult = { photoKey: string } | { errorCode: string } | { failure: unknown };

/**
 * Resolves with a result for each of `items`: uploaded, refused permanently, or failed for now. Once
 * `shouldStop` returns true no further upload starts, and the remaining items get no result.
 */
export type UploadPhotos = (
  items: readonly OutboxItem[],
  shouldStop: () => boolean,
) => Promise<Map<OutboxItem, PhotoResult>>;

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

  return async (items, shouldStop) => {
    const resultByItem = new Map<OutboxItem, PhotoResult>();
    async function uploadUnlessStopped(item: OutboxItem): Promise<void> {
      if (!shouldStop()) {
        resultByItem.set(item, await uploadPhoto(item));
      }
    }
    await Promise.all(items.map((item) => runLimited(uploadUnlessStopped, item)));
    return resultByItem;
  };
}
