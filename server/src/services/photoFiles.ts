import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

interface PhotoLocation {
  facilityId: string;
  photoKey: string;
}

function getPhotoPath(mediaDirectory: string, { facilityId, photoKey }: PhotoLocation): string {
  return join(mediaDirectory, facilityId, photoKey);
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Resolves once the whole file is on disk under its final name. */
export async function writePhoto(mediaDirectory: string, photo: PhotoLocation, bytes: Uint8Array) {
  const path = getPhotoPath(mediaDirectory, photo);
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, bytes);
    await flushToDisk(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  // A new name is durable only once its parent directory is flushed.
  await Promise.all([flushToDisk(dirname(path)), flushToDisk(mediaDirectory)]);
}

export function readPhoto(mediaDirectory: string, photo: PhotoLocation) {
  return readFile(getPhotoPath(mediaDirectory, photo));
}

export function removeFacilityPhotos(mediaDirectory: string, facilityId: string): Promise<void> {
  return rm(join(mediaDirectory, facilityId), { recursive: true, force: true });
}
