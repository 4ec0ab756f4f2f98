import { getItemKey, isRejectedForState, type OutboxItem } from '../../domain/outbox';
import type { StoredRecord } from '../../domain/types';
import { planUploads } from '../../domain/uploadPlan';
import { isRequestError } from '../api/errors';
import type { HistoryStore } from '../storage/historyStore';
import type { OutboxStore } from '../storage/outboxStore';
import type { UploadPhotos } from './photoUpload';
import { MAX_BATCH_SIZE, type SendRecords } from './recordTransport';

/** The photo keys of a step are stored at its end, so a kill repeats at most this many uploads. */
const PHOTOS_PER_STEP = 40;
/** Enough to halve a full batch down to its one failing item, and then to try the others. */
const MAX_CONSECUTIVE_FAILURES = 12;

export interface UploadRunOptions {
  outbox: OutboxStore;
  history: HistoryStore;
  sendRecords: SendRecords;
  uploadPhotos: UploadPhotos;
  signal: AbortSignal;
}

/** Tells whether `error` applies to every item, so that the next one would fail too. */
function affectsEveryItem(error: unknown): boolean {
  return !isRequestError(error) || [null, 401, 429].includes(error.status);
}

function markQueued(item: OutboxItem): OutboxItem {
  return item.state === 'uploading' ? { ...item, state: 'queued' } : item;
}

/**
 * Returns the function that uploads the outbox until nothing more can be sent. An item that fails
 * alone is added to its `deferredKeys`. It rejects when the connection or the storage fails.
 */
export function createUploadRun(options: UploadRunOptions) {
  const { outbox, history, sendRecords, uploadPhotos, signal } = options;
  // Halved by each failed batch, which isolates a failing item and suits a weak connection.
  let batchSize = MAX_BATCH_SIZE;

  function markUploading(items: readonly OutboxItem[]): Promise<void> {
    return outbox.updateProgress(items, (item) => ({ ...item, state: 'uploading' }));
  }

  function rejectItem(target: OutboxItem, errorCode: string): Promise<void> {
    return outbox.updateItems([target], (item) => ({
      ...item,
      state: 'rejected',
      lastError: errorCode,
    }));
  }

  function countFailure(target: OutboxItem, error: unknown): Promise<void> {
    return outbox.updateProgress([target], (item) => ({
      ...item,
      attempts: item.attempts + 1,
      lastError: isRequestError(error) ? error.code : null,
    }));
  }

  /** History is written before the items go, so a kill in between only repeats an upload. */
  async function acknowledgeItems(recordByItem: Map<OutboxItem, StoredRecord>): Promise<void> {
    await history.saveRecords([...recordByItem.values()]);
    if (signal.aborted) {
      return;
    }
    const acceptedItems = [...recordByItem.keys()];
    const revisionById = new Map(
      acceptedItems.map(({ payload }) => [payload.id, payload.revision]),
    );
    const supersededItems = outbox
      .getItems()
      .filter(
        ({ state, payload }) =>
          state === 'rejected' && payload.revision < (revisionById.get(payload.id) ?? 0),
      );
    // The server now has the record, so it takes such an earlier revision into its history.
    await outbox.updateItems(supersededItems.filter(isRejectedForState), (item) => ({
      ...item,
      state: 'queued',
      lastError: null,
    }));
    const invalidItems = supersededItems.filter((item) => !isRejectedForState(item));
    await outbox.removeItems([...acceptedItems, ...invalidItems]);
  }

  async function sendBatch(items: OutboxItem[], deferredKeys: Set<string>): Promise<void> {
    const results = await sendRecords(items.map((item) => item.payload)).catch(async (error) => {
      batchSize = items.length > 1 ? Math.ceil(items.length / 2) : MAX_BATCH_SIZE;
      const [loneItem] = items.length === 1 ? items : [];
      if (loneItem) {
        await countFailure(loneItem, error);
      }
      // After a lost connection, the item goes as soon as any other request succeeds.
      if (loneItem && !affectsEveryItem(error)) {
        deferredKeys.add(getItemKey(loneItem));
      }
      throw error;
    });
    batchSize = MAX_BATCH_SIZE;

    const recordByItem = new Map<OutboxItem, StoredRecord>();
    for (const [index, item] of items.entries()) {
      const result = results[index];
      if (result && 'record' in result) {
        recordByItem.set(item, result.record);
      } else if (result) {
        await rejectItem(item, result.errorCode);
      }
    }
    await acknowledgeItems(recordByItem);
  }

  async function sendPhotos(items: OutboxItem[], deferredKeys: Set<string>): Promise<void> {
    const photoKeyByPath = new Map<string | null, string>();
    const failures: unknown[] = [];
    // A change of the outbox ends the step, so that a new record does not wait for a backlog.
    const initialItems = outbox.getItems();
    const resultByItem = await uploadPhotos(items, () => outbox.getItems() !== initialItems);
    for (const [item, result] of resultByItem) {
      if ('photoKey' in result) {
        photoKeyByPath.set(item.photoLocalPath, result.photoKey);
      } else if ('errorCode' in result) {
        await rejectItem(item, result.errorCode);
      } else {
        failures.push(result.failure);
        deferredKeys.add(getItemKey(item));
        await countFailure(item, result.failure);
      }
    }
    // The revisions of one record share its photo, which is uploaded once for all of them.
    await outbox.updateItems(
      outbox.getItems().filter((item) => photoKeyByPath.has(item.photoLocalPath)),
      (item) => ({
        ...item,
        payload: { ...item.payload, photoKey: photoKeyByPath.get(item.photoLocalPath) ?? null },
      }),
    );
    // One photo that fails among others says nothing about the connection.
    if (failures.length > 1 && failures.length === resultByItem.size) {
      throw failures[0];
    }
  }

  return async function uploadOutbox(deferredKeys: Set<string>): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      const { recordItems, photoItems } = planUploads(outbox.getItems(), deferredKeys);
      const hasRecords = recordItems.length > 0;
      const items = hasRecords
        ? recordItems.slice(0, batchSize)
        : photoItems.slice(0, PHOTOS_PER_STEP);
      if (items.length === 0) {
        return;
      }
      try {
        await markUploading(items);
        await (hasRecords ? sendBatch(items, deferredKeys) : sendPhotos(items, deferredKeys));
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (affectsEveryItem(error) || failureCount >= MAX_CONSECUTIVE_FAILURES) {
          throw error;
        }
      } finally {
        await outbox.updateProgress(items, markQueued);
      }
    }
  };
}
