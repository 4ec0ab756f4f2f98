import type { TFunction } from 'i18next';

import type { DutyRecord } from '../../domain/types';
import type { Formatters } from '../../i18n/createFormatters';

export interface RecordField {
  /** The record's property. */
  name: string;
  label: string;
  /** Null when the field is empty. */
  value: string | null;
}

/** Lists what the user entered in `record`, as text. Records of one kind list the same names. */
export function listRecordFields(
  record: DutyRecord,
  t: TFunction<'records'>,
  { formatDateTime }: Formatters,
): RecordField[] {
  switch (record.kind) {
    case 'access':
      return [
        { name: 'direction', label: t('field.direction'), value: t(`type.${record.direction}`) },
        { name: 'subject', label: t('field.subject'), value: t(`subject.${record.subject}`) },
        { name: 'plate', label: t('field.plate'), value: record.plate },
        {
          name: 'name',
          label: t(record.subject === 'vehicle' ? 'field.driver' : 'field.name'),
          value: record.name,
        },
        { name: 'docId', label: t('field.docId'), value: record.docId },
        { name: 'destination', label: t('field.destination'), value: record.destination },
        { name: 'note', label: t('field.note'), value: record.note },
        {
          name: 'occurredAt',
          label: t('field.occurredAt'),
          value: formatDateTime(record.occurredAt),
        },
      ];
    case 'log-note':
      return [
        { name: 'text', label: t('field.text'), value: record.text },
        {
          name: 'occurredAt',
          label: t('field.occurredAt'),
          value: formatDateTime(record.occurredAt),
        },
      ];
    case 'patrol-scan':
      return [{ name: 'method', label: t('field.method'), value: t(`method.${record.method}`) }];
    case 'shift':
      return [
        { name: 'startAt', label: t('field.startAt'), value: formatDateTime(record.startAt) },
        {
          name: 'endAt',
          label: t('field.endAt'),
          value: record.endAt && formatDateTime(record.endAt),
        },
        { name: 'handoverNote', label: t('field.handoverNote'), value: record.handoverNote },
      ];
    case 'chat-message':
      return [];
  }
}
