import { v4 as createUuid } from 'uuid';

import type { Device } from '../../device';
import { getPhotoKey } from '../../domain/outbox';
import { RECENT_PERIOD_MS } from '../../domain/records';
import type { DutyRecord } from '../../domain/types';
import type { ApiClient } from '../api/client';
import { ConnectionError } from '../api/errors';

const MAX_PHOTO_SIDE_PX = 1_600;

/** Keeps the photos of `userId`. A record's photo is named after the record's id. */
export function createPhotoStore(device: Device, api: ApiClient, userId: string) {
  const { clock, files, imageResizer } = device;
  const userDirectory = `photos/${userId}`;
  const recordDirectory = `${userDirectory}/records`;

  function getRecordPhotoPath(recordId: string): string {
    return `${recordDirectory}/${recordId}.jpg`;
  }

  return {
    /** Resizes the camera's picture and keeps it for a form. Resolves with its path. */
    async saveDraftPhoto(cameraUri: string): Promise<string> {
      const draftPath = `${userDirectory}/drafts/${createUuid()}.jpg`;
      const resizedUri = await imageResizer.resizeImage(cameraUri, MAX_PHOTO_SIDE_PX);
      await files.importFile(resizedUri, draftPath);
      return draftPath;
    },

    /** Copies a form's photo to its record, so a failed save leaves the form whole. */
    async copyToRecord(draftPath: string, recordId: string): Promise<string> {
      const path = getRecordPhotoPath(recordId);
      await files.copyFile(draftPath, path);
      return path;
    },

    /**
     * Resolves with a URI of the record's photo, or null when it has none. Downloads a photo that
     * is not on the phone, and rejects with a `ConnectionError` when that fails.
     */
    async getPhotoUri(record: DutyRecord): Promise<string | null> {
      const path = getRecordPhotoPath(record.id);
      const localUri = await files.getFileUri(path);
      const photoKey = getPhotoKey(record);
      if (localUri !== null || photoKey === null) {
        return localUri;
      }
      const headers = await api.getAuthorizationHeader();
      await files.downloadImage(api.getPhotoUrl(photoKey), headers, path).catch(() => {
        throw new ConnectionError(null);
      });
      return files.getFileUri(path);
    },

    /** Frees the space of old photos, which the server has. `unsentPaths` are never removed. */
    async removeOldPhotos(unsentPaths: ReadonlySet<string | null>): Promise<void> {
      const oldestKeptMs = clock.getTimeMs() - RECENT_PERIOD_MS;
      for (const { path, modifiedAtMs } of await files.listFiles(recordDirectory)) {
        if (modifiedAtMs < oldestKeptMs && !unsentPaths.has(path)) {
          await files.removePath(path);
        }
      }
    },

    removeAllPhotos: () => files.removePath(userDirectory),
  };
}
