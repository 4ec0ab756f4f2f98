import { formatISO } from 'date-fns';

import { foldText } from '../../domain/text';
import type { TimeRange } from '../../domain/types';

/** In code points. At four bytes each, the whole name stays under the limit of 255 bytes. */
const MAX_TITLE_LENGTH = 40;

/** Returns a name such as `dutybook-north-gate-2027-01-01-2027-01-31.csv`. */
export function getExportFileName(title: string, { fromMs, toMs }: TimeRange): string {
  const shortTitle = Array.from(foldText(title).normalize('NFC')).slice(0, MAX_TITLE_LENGTH);
  const words = shortTitle.join('').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const dayTimesMs = toMs === Infinity ? [] : [fromMs, toMs - 1];
  const days = new Set(dayTimesMs.map((timeMs) => formatISO(timeMs, { representation: 'date' })));
  return `${['dutybook', ...words, ...days].join('-')}.csv`;
}
