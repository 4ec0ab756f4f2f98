import { startOfDay, subMonths } from 'date-fns';

import { compareNewestFirst } from '../../domain/records';
import type { RecordMatcher } from '../../domain/recordSearch';
import { DAY_MS } from '../../domain/time';
import type { LogRecord } from '../../domain/types';
import type { AppThunk } from '../store';
import { downloadRecords, readRecords, type LoadResult } from './history';

const MONTHS_PER_SEARCH = 3;

export interface OlderMatches extends LoadResult {
  /** Newest first. */
  matches: LogRecord[];
  /** The event time that the search reached. 0: no older record exists. */
  fromMs: number;
}

interface OlderSearch {
  facilityId: string;
  kinds: readonly LogRecord['kind'][];
  beforeMs: number;
  isMatch: RecordMatcher;
}

/** Searches the three months before `beforeMs`. Memory holds one month of one kind at a time. */
export function searchOlderRecords(search: OlderSearch): AppThunk<Promise<OlderMatches>> {
  const { facilityId, kinds, beforeMs, isMatch } = search;
  return async (dispatch, _getState, { history }) => {
    const getBoundaryMs = (monthCount: number) =>
      monthCount === 0 ? beforeMs : startOfDay(subMonths(beforeMs, monthCount)).getTime();
    const fromMs = getBoundaryMs(MONTHS_PER_SEARCH);
    const collections = kinds.map((kind) => ({ facilityId, kind }));

    const downloads = await Promise.all(
      collections.map((collection) =>
        dispatch(downloadRecords(collection, { fromMs, toMs: Infinity })),
      ),
    );

    let matches: LogRecord[] = [];
    for (let monthIndex = 0; monthIndex < MONTHS_PER_SEARCH; monthIndex += 1) {
      const range = { fromMs: getBoundaryMs(monthIndex + 1), toMs: getBoundaryMs(monthIndex) };
      for (const kind of kinds) {
        const records = await dispatch(readRecords(facilityId, kind, range));
        matches = matches.concat(records.filter(isMatch));
      }
    }

    const indexes = await Promise.all(collections.map(history.readIndex));
    const hasOlderRecords = indexes.some(
      ({ downloadedFromMs, pages }) =>
        downloadedFromMs !== 0 ||
        Object.values(pages).some((page) => page.firstEventDay * DAY_MS < fromMs),
    );
    return {
      matches: matches.sort(compareNewestFirst),
      fromMs: hasOlderRecords ? fromMs : 0,
      isComplete: downloads.every((download) => download.isComplete),
    };
  };
}
