import { weakMapMemoize } from '@reduxjs/toolkit';

import { listOnSiteNow } from '../domain/onSite';
import { HOUR_MS } from '../domain/time';
import type { AccessRecord } from '../domain/types';
import { useNow } from './useNow';
import { useFocusedRecords } from './useRecords';
import { useValueAfterPaint } from './useValueAfterPaint';

/** The list takes a pass over 30 days of records, so the screens that show it share one result. */
const listOnSiteOnce = weakMapMemoize(listOnSiteNow);

/**
 * Returns the entries of those on site at the selected facility, newest first. After a change it
 * follows in a later render, so that the confirmation of a save does not wait for it.
 */
export function useOnSiteNow({ isPaused = false } = {}): readonly AccessRecord[] {
  const records = useValueAfterPaint(useFocusedRecords('access', isPaused));
  // The time only moves the start of the 30 days, so an hour is precise enough.
  const hourStartMs = Math.floor(useNow(HOUR_MS) / HOUR_MS) * HOUR_MS;
  return listOnSiteOnce(records, hourStartMs);
}
