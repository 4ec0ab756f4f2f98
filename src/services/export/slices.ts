import { DAY_MS } from '../../domain/time';
import type { TimeRange } from '../../domain/types';
import type { CollectionIndex } from '../storage/historyPages';

/** About 2,000 records. A slice ends at the first UTC midnight after this many stored chunks. */
const CHUNKS_PER_SLICE = 20;

/**
 * Splits `range` into adjoining slices, oldest first, that each hold a similar amount of the data
 * in `indexes`. Memory use then depends on neither the length of `range` nor the record count.
 */
export function planSlices(indexes: readonly CollectionIndex[], range: TimeRange): TimeRange[] {
  const pages = indexes
    .flatMap((index) => Object.values(index.pages))
    .map(({ firstEventDay, chunkCount }) => ({ startMs: firstEventDay * DAY_MS, chunkCount }))
    .filter(({ startMs }) => startMs + DAY_MS > range.fromMs && startMs < range.toMs)
    .sort((first, second) => first.startMs - second.startMs);

  const slices: TimeRange[] = [];
  let fromMs = range.fromMs;
  let sliceChunkCount = 0;
  for (const { startMs, chunkCount } of pages) {
    if (sliceChunkCount >= CHUNKS_PER_SLICE && startMs > fromMs) {
      slices.push({ fromMs, toMs: startMs });
      fromMs = startMs;
      sliceChunkCount = 0;
    }
    sliceChunkCount += chunkCount;
  }
  return [...slices, { fromMs, toMs: range.toMs }];
}
