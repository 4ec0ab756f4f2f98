import { getEventTimeMs } from '../../domain/records';
import { toIsoTime } from '../../domain/time';
import type { TimeRange } from '../../domain/types';
import type { ApiClient } from '../api/client';
import { ConnectionError } from '../api/errors';
import type { Collection } from '../storage/historyPages';
import type { HistoryStore } from '../storage/historyStore';

const PAGE_SIZE = 500;

export interface DownloadOptions {
  /** Stops the download after the current page. */
  signal?: AbortSignal;
  /** Reports the event time that the download has reached, going back. */
  onProgress?(reachedMs: number): void;
}

function checkPage<Page extends { records: unknown; cursor: unknown }>(page: Page): Page {
  if (!Array.isArray(page.records) || typeof page.cursor !== 'string') {
    throw new ConnectionError(200);
  }
  return page;
}

/**
 * Copies the server's records to the phone: changes through the feed, and the past through the
 * history route. The feed's cursor is taken before any history, so no change falls between them.
 */
export function createDownloader(api: ApiClient, history: HistoryStore) {
  async function getFeedCursor(facilityId: string): Promise<string> {
    const savedCursor = await history.readFeedCursor(facilityId);
    if (savedCursor !== null) {
      return savedCursor;
    }
    const { cursor } = checkPage(
      await api.sendJson('get', '/facilities/{id}/history', {
        path: { id: facilityId },
        query: { limit: 1 },
      }),
    );
    return history.startFeed(facilityId, cursor);
  }

  async function pullFeed(facilityId: string): Promise<void> {
    let since = await getFeedCursor(facilityId);
    let hasMore = true;
    while (hasMore) {
      const page = checkPage(
        await api.sendJson('get', '/facilities/{id}/records', {
          path: { id: facilityId },
          query: { since, limit: PAGE_SIZE },
        }),
      );
      if (page.cursor !== since) {
        await history.saveFeedPage(facilityId, page.records, page.cursor);
      }
      since = page.cursor;
      hasMore = page.hasMore;
    }
  }

  /** Downloads what the phone lacks of `range`, a page at a time, going back. */
  async function downloadRange(
    collection: Collection,
    range: TimeRange,
    { signal, onProgress }: DownloadOptions = {},
  ): Promise<void> {
    // A clock that was reset to 1970 makes `range.fromMs` negative, and a download ends at 0.
    const fromMs = Math.max(range.fromMs, 0);
    const downloadedFromMs = (await history.readIndex(collection)).downloadedFromMs ?? Infinity;
    if (downloadedFromMs <= fromMs) {
      return;
    }
    await getFeedCursor(collection.facilityId);

    const adjoinsDownloaded = range.toMs >= downloadedFromMs;
    let reachedMs = Math.min(range.toMs, downloadedFromMs);
    const to = reachedMs === Infinity ? undefined : toIsoTime(reachedMs);
    let page: string | undefined;
    while (reachedMs > fromMs && !signal?.aborted) {
      const { records, nextPage } = checkPage(
        await api.sendJson('get', '/facilities/{id}/history', {
          path: { id: collection.facilityId },
          query: { kind: collection.kind, to, page, limit: PAGE_SIZE },
        }),
      );
      await history.saveRecords(records);
      const oldestRecord = records.at(-1);
      // The next page can hold more records of the oldest record's millisecond.
      reachedMs = nextPage && oldestRecord ? getEventTimeMs(oldestRecord) + 1 : 0;
      page = nextPage ?? undefined;
      if (adjoinsDownloaded) {
        await history.markDownloaded(collection, reachedMs);
      }
      onProgress?.(reachedMs);
    }
  }

  return { pullFeed, downloadRange };
}
