import type { OutboxItem } from '../../domain/outbox';
import type { DutyRecord } from '../../domain/types';
import { selectMembershipAt } from '../selectors/account';
import type { AppThunk, RootState } from '../store';

function removePhotoKey(record: DutyRecord): DutyRecord {
  return 'photoKey' in record ? { ...record, photoKey: null } : record;
}

function requeueItem(item: OutboxItem): OutboxItem {
  // The server may have lost the photo, as after a restore, so a local one is uploaded again.
  const payload = item.photoLocalPath === null ? item.payload : removePhotoKey(item.payload);
  return { ...item, payload, state: 'queued', lastError: null };
}

/** Queues `rejectedItems` again and sends the whole outbox, skipping the backoff. */
export function retryItems(rejectedItems: readonly OutboxItem[] = []): AppThunk {
  return async (_dispatch, _getState, { outbox, uploader }) => {
    await outbox.updateItems(rejectedItems, (item) =>
      item.state === 'rejected' ? requeueItem(item) : item,
    );
    await uploader.uploadAllItems();
  };
}

/** Sends a record whose photo is missing or was refused, and its later revisions, without it. */
export function sendWithoutPhoto({ payload, photoLocalPath }: OutboxItem): AppThunk {
  return async (_dispatch, _getState, { device, outbox, uploader }) => {
    const revisions = outbox.getItems().filter((item) => item.payload.id === payload.id);
    await outbox.updateItems(revisions, (item) =>
      requeueItem({ ...item, payload: removePhotoKey(item.payload), photoLocalPath: null }),
    );
    if (photoLocalPath !== null) {
      await device.files.removePath(photoLocalPath);
    }
    await uploader.uploadAllItems();
  };
}

/** Removes a rejected item permanently. An item in any other state stays. */
export function discardItem({ position }: OutboxItem): AppThunk {
  return (_dispatch, _getState, { outbox }) =>
    outbox.removeItems(
      outbox.getItems().filter((item) => item.position === position && item.state === 'rejected'),
    );
}

function isAcceptableNow(state: RootState, { lastError, payload }: OutboxItem): boolean {
  const membership = selectMembershipAt(state, payload.facilityId);
  if (!membership?.active) {
    return false;
  }
  const subscription = state.account.subscriptions.find(({ orgId }) => orgId === membership.orgId);
  return (
    lastError === 'account_deactivated' ||
    (lastError === 'subscription_inactive' && subscription?.plan !== 'lapsed')
  );
}

/** Queues again what was rejected for a plan or a membership that is now usable. */
export function requeueAcceptableItems(): AppThunk {
  return async (_dispatch, getState, { outbox, uploader }) => {
    const items = outbox
      .getItems()
      .filter((item) => item.state === 'rejected' && isAcceptableNow(getState(), item));
    if (items.length > 0) {
      await outbox.updateItems(items, requeueItem);
      void uploader.uploadDueItems();
    }
  };
}
