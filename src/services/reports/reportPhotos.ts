import pLimit from 'p-limit';

import type { ActivityRecord } from '../../domain/shiftActivity';
import { reportError } from '../reportError';
import type { UserServices } from '../userServices';

/** Keeps the document at a few megabytes, which a phone can print and an e-mail can carry. */
export const MAX_REPORT_PHOTO_COUNT = 60;
/** About 270 dpi at the printed size. */
const MAX_PHOTO_SIDE_PX = 640;
const MAX_CONCURRENT_PHOTO_COUNT = 4;

export type ReportPhoto =
  { status: 'included'; dataUri: string } | { status: 'missing' } | { status: 'over-limit' };

type PhotoServices = Pick<UserServices, 'device' | 'photos'>;

/** A photo that cannot be downloaded or decoded does not fail the report. */
async function loadPhoto(
  { device, photos }: PhotoServices,
  record: ActivityRecord,
): Promise<ReportPhoto> {
  try {
    const uri = await photos.getPhotoUri(record);
    if (uri !== null) {
      const resizedUri = await device.imageResizer.resizeImage(uri, MAX_PHOTO_SIDE_PX);
      const base64 = await device.files.readBase64(resizedUri);
      return { status: 'included', dataUri: `data:image/jpeg;base64,${base64}` };
    }
  } catch (error) {
    reportError(error);
  }
  return { status: 'missing' };
}

/** Maps the id of each of `records`, which all have a photo, to it. Notes go first to the limit. */
export async function loadReportPhotos(
  services: PhotoServices,
  records: readonly ActivityRecord[],
): Promise<Map<string, ReportPhoto>> {
  const notesFirst = [
    ...records.filter((record) => record.kind === 'log-note'),
    ...records.filter((record) => record.kind !== 'log-note'),
  ];
  const runLimited = pLimit(MAX_CONCURRENT_PHOTO_COUNT);
  const entries = notesFirst.map(async (record, index): Promise<[string, ReportPhoto]> => [
    record.id,
    index < MAX_REPORT_PHOTO_COUNT
      ? await runLimited(loadPhoto, services, record)
      : { status: 'over-limit' },
  ]);
  return new Map(await Promise.all(entries));
}
