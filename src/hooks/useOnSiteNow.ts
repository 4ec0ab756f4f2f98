import { useMemo } from 'react';

import { listOnSiteNow } from '../domain/onSite';
import { HOUR_MS } from '../domain/time';
import type { AccessRecord } from '../domain/types';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

/** Returns the entries of those on site at the selected facility, newest first. */
export function useOnSiteNow(): AccessRecord[] {
  const records = useRecords('access');
  // The time only moves the start of the 30 days, so an hour is precise enough.
  const nowMs = useNow(HOUR_MS);
  return useMemo(() => listOnSiteNow(records, nowMs), [nowMs, records]);
}
