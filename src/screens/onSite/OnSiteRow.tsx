import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { RowPosition } from '../../components/RowFrame';
import { isLongStay } from '../../domain/onSite';
import { getEventTimeMs } from '../../domain/records';
import type { AccessRecord } from '../../domain/types';
import { getVisitorLabel } from '../../domain/visitorKeys';
import { useFormat } from '../../i18n/FormatProvider';
import { ICON_BY_SUBJECT } from '../records/describeRecord';
import { ExitButton } from './ExitButton';
import { useDescribeVisit } from './useDescribeVisit';

interface OnSiteRowProps {
  entry: AccessRecord;
  atMs: number;
  position: RowPosition;
  /** Omitted for a past instant. */
  onExit?: (entry: AccessRecord) => void;
}

export const OnSiteRow = memo(function OnSiteRow({
  entry,
  atMs,
  position,
  onExit,
}: OnSiteRowProps) {
  const { t } = useTranslation('onSite');
  const { formatDuration, formatRecentTime } = useFormat();
  const describeVisit = useDescribeVisit();
  const navigation = useNavigation();
  const isLong = isLongStay(entry, atMs);
  const subtitle =
    isLong || !onExit
      ? describeVisit(entry, t('entered', { time: formatRecentTime(entry.occurredAt, atMs) }), '\n')
      : describeVisit(entry, formatDuration(atMs - getEventTimeMs(entry)));
  return (
    <ListRow
      title={getVisitorLabel(entry)}
      subtitle={subtitle}
      icon={ICON_BY_SUBJECT[entry.subject]}
      tone={isLong ? 'warning' : 'success'}
      maxLineCount={3}
      position={position}
      onPress={() => navigation.navigate('RecordDetail', { record: entry })}
      action={onExit && <ExitButton entry={entry} onExit={onExit} />}
    />
  );
});
