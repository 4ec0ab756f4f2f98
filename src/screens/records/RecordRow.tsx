import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow } from '../../components/ListRow';
import type { RowPosition } from '../../components/RowFrame';
import { getEventTime } from '../../domain/records';
import type { LogRecord } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/selectors/account';
import { RowTime } from './RowTime';
import { SyncMark } from './SyncMark';
import { useRecordDescription } from './useRecordDescription';

/** More than two lines hold. It keeps a screen reader from reading out a whole note. */
const MAX_TITLE_LENGTH = 200;

interface RecordRowProps {
  record: LogRecord;
  /** Omit inside a `ListGroup`. */
  position?: RowPosition;
  /** Given in a list without day headings, so that a record of another day shows its date. */
  todayStartMs?: number;
}

function shortenTitle(title: string): string {
  return Array.from(title.replace(/\s+/g, ' ')).slice(0, MAX_TITLE_LENGTH).join('');
}

export const RecordRow = memo(function RecordRow({
  record,
  position,
  todayStartMs,
}: RecordRowProps) {
  const navigation = useNavigation();
  const { title, subtitle, icon, tone } = useRecordDescription(record);
  const isOwn = useAppSelector(selectUserId) === record.userId;

  function openDetail(): void {
    if (record.kind === 'shift') {
      navigation.navigate('ShiftDetail', { shift: record });
    } else {
      navigation.navigate('RecordDetail', { record });
    }
  }

  return (
    <ListRow
      title={shortenTitle(title)}
      subtitle={subtitle}
      caption={isOwn ? undefined : { icon: 'shield-account-outline', text: record.authorName }}
      icon={icon}
      tone={tone}
      isStruckThrough={record.isVoided}
      position={position}
      onPress={openDetail}
      trailing={
        <>
          <RowTime time={getEventTime(record)} todayStartMs={todayStartMs} />
          <SyncMark recordId={record.id} />
        </>
      }
    />
  );
});
