import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import type { LogRecord } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectTimeOnSiteMs } from '../../store/selectors/recordDetails';
import { formatCoordinates } from './formatCoordinates';
import { listRecordFields } from './listRecordFields';

/** The fields that the screen's title and `RecordSummary` show. */
function listSummarizedNames(record: LogRecord): string[] {
  const isPerson = record.kind === 'access' && record.subject === 'person';
  return ['direction', 'occurredAt', 'text', isPerson ? 'name' : 'plate'];
}

export function RecordFields({ record }: { record: LogRecord }) {
  const { t } = useTranslation('records');
  const formatters = useFormat();
  const timeOnSiteMs = useAppSelector((state) => selectTimeOnSiteMs(state, record));
  const summarizedNames = listSummarizedNames(record);
  const loc = record.kind === 'shift' ? record.startLoc : record.loc;
  return (
    <ListGroup>
      {listRecordFields(record, t, formatters).map(
        ({ name, label, value }) =>
          value !== null &&
          !summarizedNames.includes(name) && <DetailRow key={name} label={label} value={value} />,
      )}
      {timeOnSiteMs !== undefined && (
        <DetailRow
          label={t('field.timeOnSite')}
          value={formatters.formatElapsedTime(timeOnSiteMs)}
        />
      )}
      <DetailRow label={t('field.author')} value={record.authorName} />
      <DetailRow
        label={t('field.location')}
        value={loc ? formatCoordinates(loc) : t('detail.noLocation')}
        valueTone={loc ? 'default' : 'secondary'}
      />
    </ListGroup>
  );
}
