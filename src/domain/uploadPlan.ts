import { getItemKey, needsPhotoUpload, type OutboxItem } from './outbox';

export interface UploadPlan {
  /** Items that can be sent now, in the order to send them. */
  recordItems: OutboxItem[];
  /** Items whose photo must be uploaded first. */
  photoItems: OutboxItem[];
}

/** Items with one ordering key reach the server in the order of saving. */
function getOrderingKey({ payload }: OutboxItem): string {
  switch (payload.kind) {
    case 'shift':
      return 'shift';
    case 'chat-message':
      return `chat/${payload.facilityId}`;
    default:
      return payload.id;
  }
}

/**
 * Chooses what to upload next from `items`, given in the order of saving.
 *
 * An item that cannot be sent yet blocks only later items with its ordering key, and a rejected
 * item blocks nothing. Items that have failed go last, so that they cannot starve the rest.
 *
 * @param deferredKeys Keys of the items that wait for the backoff to end.
 */
export function planUploads(
  items: readonly OutboxItem[],
  deferredKeys: ReadonlySet<string>,
): UploadPlan {
  const blockedOrderingKeys = new Set<string>();
  const attemptsByOrderingKey = new Map<string, number>();
  const recordItems: OutboxItem[] = [];
  const photoItems: OutboxItem[] = [];

  for (const item of items) {
    const orderingKey = getOrderingKey(item);
    if (item.state === 'rejected' || blockedOrderingKeys.has(orderingKey)) {
      continue;
    }
    if (item.isAwaitingLocation || deferredKeys.has(getItemKey(item))) {
      blockedOrderingKeys.add(orderingKey);
      continue;
    }
    attemptsByOrderingKey.set(
      orderingKey,
      (attemptsByOrderingKey.get(orderingKey) ?? 0) + item.attempts,
    );
    if (needsPhotoUpload(item)) {
      blockedOrderingKeys.add(orderingKey);
      photoItems.push(item);
    } else {
      recordItems.push(item);
    }
  }

  const getAttempts = (item: OutboxItem) => attemptsByOrderingKey.get(getOrderingKey(item)) ?? 0;
  const compareItems = (first: OutboxItem, second: OutboxItem) =>
    getAttempts(first) - getAttempts(second) || first.position - second.position;
  return { recordItems: recordItems.sort(compareItems), photoItems: photoItems.sort(compareItems) };
}
