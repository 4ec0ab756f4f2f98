import type { AccessRecord } from '../../domain/types';
import type { AccessFormValues } from '../../domain/validation';

export const EMPTY_TEXT_VALUES = { plate: '', name: '', docId: '', destination: '', note: '' };

/** Returns the form's values for an existing `record`. */
export function getAccessFormValues(record: AccessRecord): AccessFormValues {
  return {
    direction: record.direction,
    subject: record.subject,
    plate: record.plate ?? '',
    name: record.name ?? '',
    docId: record.docId ?? '',
    destination: record.destination ?? '',
    note: record.note ?? '',
  };
}
