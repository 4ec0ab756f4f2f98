import pLimit from 'p-limit';
import { z } from 'zod';

import { getItemKey, type OutboxItem } from '../../domain/outbox';
import { splitIntoChunks } from '../splitIntoChunks';
import type { JsonStore } from './jsonStore';

const KEY_PREFIX = 'outbox/';
const MAX_ITEMS_PER_WRITE = 400;

const storedItemSchema = z.object({
  payload: z.object({ id: z.string(), revision: z.number(), facilityId: z.string() }),
  position: z.number(),
});

type NewItem = Pick<OutboxItem, 'payload' | 'photoLocalPath' | 'isAwaitingLocation'>;
type ItemUpdate = (item: OutboxItem) => OutboxItem;

export type OutboxStore = Awaited<ReturnType<typeof openOutboxStore>>;

function getStorageKey(item: OutboxItem): string {
  return KEY_PREFIX + getItemKey(item);
}

async function readItems(store: JsonStore): Promise<OutboxItem[]> {
  const values = await store.readValues<OutboxItem>(await store.listKeys(KEY_PREFIX));
  return values
    .filter((item) => item !== null)
    .map((item): OutboxItem => {
      storedItemSchema.parse(item);
      // An upload or a location request does not outlive the process that started it.
      const state = item.state === 'rejected' ? 'rejected' : 'queued';
      return { ...item, state, isAwaitingLocation: false };
    })
    .sort((first, second) => first.position - second.position);
}

/**
 * Opens the outbox, in which each item is one storage key, so a save writes the same number of
 * bytes however long the queue is. A change reaches the disk before `onChange` reports it.
 */
export async function openOutboxStore(
  store: JsonStore,
  onChange: (items: readonly OutboxItem[]) => void,
) {
  const runExclusively = pLimit(1);
  let items: readonly OutboxItem[] = Object.freeze(await readItems(store));

  function publishItems(nextItems: OutboxItem[]): void {
    // Redux Toolkit does not walk a frozen array, which keeps the cost of a save flat.
    items = Object.freeze(nextItems);
    onChange(items);
  }

  function findItems(targets: readonly OutboxItem[]): OutboxItem[] {
    const positions = new Set(targets.map((target) => target.position));
    return items.filter((item) => positions.has(item.position));
  }

  function replaceItems(replacements: readonly OutboxItem[]): void {
    const replacementByPosition = new Map(replacements.map((item) => [item.position, item]));
    publishItems(items.map((item) => replacementByPosition.get(item.position) ?? item));
  }

  function writeItems(changedItems: readonly OutboxItem[]): Promise<void> {
    return store.writeValues(
      Object.fromEntries(changedItems.map((item) => [getStorageKey(item), item])),
    );
  }

  let lastPosition = items.at(-1)?.position ?? 0;
  let isClosed = false;

  function runWrite(write: () => Promise<void>): Promise<void> {
    return runExclusively(() => (isClosed ? undefined : write()));
  }

  return {
    /** Returns the items in the order of saving. */
    getItems: () => items,

    /** Runs edits that depend on a record's latest version in turn, so each sees the one before. */
    runEdit: pLimit(1),

    /** Resolves once the item is on disk. */
    addItem: (newItem: NewItem) =>
      runExclusively(async () => {
        if (isClosed) {
          throw new Error(`Cannot save record ${newItem.payload.id}: the outbox is closed`);
        }
        lastPosition += 1;
        const item: OutboxItem = {
          ...newItem,
          position: lastPosition,
          state: 'queued',
          attempts: 0,
          lastError: null,
        };
        await writeItems([item]);
        publishItems([...items, item]);
        return item;
      }),

    /** Applies `update` to the current form of each of `targets` that is still in the outbox. */
    updateItems: (targets: readonly OutboxItem[], update: ItemUpdate) =>
      runWrite(async () => {
        for (const chunk of splitIntoChunks(findItems(targets).map(update), MAX_ITEMS_PER_WRITE)) {
          await writeItems(chunk);
          replaceItems(chunk);
        }
      }),

    /** Like `updateItems`, without the disk write: for progress that a restart may forget. */
    updateProgress: (targets: readonly OutboxItem[], update: ItemUpdate) =>
      runExclusively(() => replaceItems(findItems(targets).map(update))),

    removeItems: (targets: readonly OutboxItem[]) =>
      runWrite(async () => {
        const removedItems = new Set(findItems(targets));
        await store.removeValues([...removedItems].map(getStorageKey));
        publishItems(items.filter((item) => !removedItems.has(item)));
      }),

    waitUntilIdle: () => runExclusively(() => undefined),

    /** Ends writing, so that a late location fix cannot restore an item that was since removed. */
    close: () =>
      runExclusively(() => {
        isClosed = true;
      }),
  };
}
