import type { DutyRecord } from '../../domain/types';

/** Names the revision too, so that an old draft never undoes a later correction. */
export function getDraftName({ id, revision }: DutyRecord, part: 'fields' | 'times'): string {
  return `correction/${id}/${revision}/${part}`;
}
