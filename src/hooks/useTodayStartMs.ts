import { startOfDay } from 'date-fns';

import { MINUTE_MS } from '../domain/time';
import { useNow } from './useNow';

/** Returns the last local midnight. As a prop of memoized rows, it changes only once a day. */
export function useTodayStartMs(): number {
  return startOfDay(useNow(MINUTE_MS)).getTime();
}
