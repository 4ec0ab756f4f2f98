import { listOnSite } from '../../domain/onSite';
import { RECENT_PERIOD_MS } from '../../domain/records';
import type { AccessRecord } from '../../domain/types';
import type { AppThunk } from '../store';
import { downloadRecords, readRecords, type LoadResult } from './history';

export interface PastOnSite extends LoadResult {
  entries: AccessRecord[];
}

/** Lists those on site at the past instant `atMs`, downloading what the phone lacks of its period. */
export function readPastOnSite(facilityId: string, atMs: number): AppThunk<Promise<PastOnSite>> {
  return async (dispatch) => {
    const range = { fromMs: Math.max(atMs - RECENT_PERIOD_MS, 0), toMs: atMs + 1 };
    const { isComplete } = await dispatch(downloadRecords({ facilityId, kind: 'access' }, range));
    const records = await dispatch(readRecords(facilityId, 'access', range));
    return { entries: listOnSite(records, atMs), isComplete };
  };
}
