import type { DutyRecord } from './types';

/** One unsent revision of a record. The item is removed once that revision is synced. */
export interface OutboxItem {
  payload: DutyRecord;
  /** Relative to the documents directory. */
  photoLocalPath: string | null;
  /** The order of saving. It is a counter, because the phone's clock can move back. */
  position: number;
  state: 'queued' | 'uploading' | 'rejected';
  /** Failed requests that carried this item alone. */
  attempts: number;
  /** The error code of the last failure or of the rejection. */
  lastError: string | null;
  /** True for at most 8 seconds after saving, while the upload waits for the location fix. */
  isAwaitingLocation: boolean;
}

export type SyncState = 'synced' | 'pending' | 'rejected';

export type PendingReason =
  | 'disk-full'
  | 'no-connection'
  | 'photo-uploading'
  | 'sending'
  | 'sign-in-again'
  | 'subscription-inactive'
  | 'rejected';

export interface RetryStatus {
  /** When the outbox retries after a failure; null while nothing has failed. */
  nextAttemptAtMs: number | null;
  /** The last run stopped because it could not write to the phone's storage. */
  isDiskFull: boolean;
}

export interface ConnectionStatus extends RetryStatus {
  isOnline: boolean;
  isTokenExpired: boolean;
}

const PHOTO_ERROR_CODES = ['photo_missing', 'invalid_photo', 'unknown_photo', 'too_large'];
/** Refusals caused by the state of the account or of another shift, and not by the item's content. */
const STATE_ERROR_CODES = [
  'account_deactivated',
  'forbidden',
  'shift_already_open',
  'subscription_inactive',
];

/** Identifies the item: an acknowledgement of one revision never removes a later one. */
export function getItemKey({ payload }: OutboxItem): string {
  return `${payload.id}/${payload.revision}`;
}

export function getPhotoKey(record: DutyRecord): string | null {
  return 'photoKey' in record ? record.photoKey : null;
}

export function needsPhotoUpload(item: OutboxItem): boolean {
  return item.photoLocalPath !== null && getPhotoKey(item.payload) === null;
}

/** Tells whether the item was rejected for its photo, so that it could be sent without it. */
export function isRejectedForPhoto(item: OutboxItem): boolean {
  return item.state === 'rejected' && PHOTO_ERROR_CODES.includes(item.lastError ?? '');
}

/** Tells whether the server would accept the rejected item unchanged once the state allows it. */
export function isRejectedForState(item: OutboxItem): boolean {
  return item.state === 'rejected' && STATE_ERROR_CODES.includes(item.lastError ?? '');
}

export function getPendingReason(item: OutboxItem, status: ConnectionStatus): PendingReason {
  if (item.state === 'rejected') {
    return item.lastError === 'subscription_inactive' ? 'subscription-inactive' : 'rejected';
  }
  if (!status.isOnline) {
    return 'no-connection';
  }
  if (status.isTokenExpired) {
    return 'sign-in-again';
  }
  if (status.isDiskFull) {
    return 'disk-full';
  }
  if (needsPhotoUpload(item)) {
    return 'photo-uploading';
  }
  const isWaitingToRetry = item.state === 'queued' && status.nextAttemptAtMs !== null;
  return isWaitingToRetry ? 'no-connection' : 'sending';
}
