import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import type { RowPosition } from '../../components/RowFrame';
import { isLongStay } from '../../domain/onSite';
import { getEventTimeMs } from '../../domain/records';
import type { AccessRecord } from '../../domain/types';
import { getVisitorLabel } from '../../domain/visitorKeys';
import { useFormat } from '../../i18n/FormatProvider';
import { ICON_BY_SUBJECT } from '../records/describeRecord';
import { describeVisit, preventWrapping } from './describeVisit';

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
  const { formatDateTime, formatDuration } = useFormat();
  const navigation = useNavigation();
  const visitor = getVisitorLabel(entry);
  const isLong = isLongStay(entry, atMs);
  const subtitle =
    isLong || !onExit
      ? describeVisit(entry, t('entered', { time: formatDateTime(entry.occurredAt) }), '\n')
      : describeVisit(entry, preventWrapping(formatDuration(atMs - getEventTimeMs(entry))));
  return (
    <ListRow
      title={visitor}
      subtitle={subtitle}
      icon={ICON_BY_SUBJECT[entry.subject]}
      tone={isLong ? 'warning' : 'success'}
      maxLineCount={5}
      position={position}
      onPress={() => navigation.navigate('RecordDetail', { record: entry })}
      action={
        onExit && (
          <Button
            label={t('exit.button')}
            aria-label={t('exit.buttonLabel', { visitor })}
            variant="tinted"
            isCompact
            onPress={() => onExit(entry)}
          />
        )
      }
    />
  );
});
