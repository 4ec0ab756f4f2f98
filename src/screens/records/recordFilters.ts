import { LOG_KINDS } from '../../domain/records';
import type { LogRecord } from '../../domain/types';

export const RECORD_FILTERS = ['all', ...LOG_KINDS] as const;

export type RecordFilter = (typeof RECORD_FILTERS)[number];

export function listFilterKinds(filter: RecordFilter): readonly LogRecord['kind'][] {
  return filter === 'all' ? LOG_KINDS : [filter];
}
