import type { Checkpoint } from './types';

/** Returns the text that the checkpoint's QR code holds. */
export function formatQrContent({ facilityId, code }: Pick<Checkpoint, 'facilityId' | 'code'>) {
  return `cp:${facilityId}:${code}`;
}

/** Tells whether `qrContent` has the form of a checkpoint code of `facilityId`, known or not. */
export function isCodeOfFacility(qrContent: string, facilityId: string): boolean {
  const prefix = formatQrContent({ facilityId, code: '' });
  return qrContent.startsWith(prefix) && qrContent.length > prefix.length;
}
