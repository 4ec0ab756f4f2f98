import { toIsoTime } from '../../domain/time';
import type { AccessRecord } from '../../domain/types';
import type { ValidAccessFields } from '../../domain/validation';
import type { AppThunk } from '../store';
import { createRecord, type Attachments } from './records';

/** Saves an entry or an exit at the current time. `entryId` is the entry that an exit ends. */
export function saveAccess(
  fields: ValidAccessFields,
  entryId: string | null,
  attachments: Attachments,
): AppThunk<Promise<AccessRecord>> {
  return (dispatch, _getState, { device }) => {
    const occurredAt = toIsoTime(device.clock.getTimeMs());
    return dispatch(createRecord('access', { ...fields, entryId, occurredAt }, attachments));
  };
}

/** Saves the exit of the visitor of `entry`. */
export function saveExit(entry: AccessRecord, attachments: Attachments) {
  const { subject, plate, name, docId, destination } = entry;
  const visitor = { subject, plate, name, docId, destination };
  return saveAccess({ ...visitor, direction: 'out', note: null }, entry.id, attachments);
}
