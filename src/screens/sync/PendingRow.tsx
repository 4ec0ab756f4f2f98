import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { RowPosition } from '../../components/RowFrame';
import { Text } from '../../components/Text';
import type { OutboxItem, PendingReason } from '../../domain/outbox';
import { RowTime } from '../records/RowTime';
import { useRecordDescription } from '../records/useRecordDescription';
import { RejectedItemActions } from './RejectedItemActions';
import { usePendingReasonText } from './usePendingReasonText';

const ICON_BY_DIRECTION = { in: 'login', out: 'logout' } as const;

interface PendingRowProps {
  item: OutboxItem;
  reason: PendingReason;
  position: RowPosition;
  todayStartMs: number;
}

export const PendingRow = memo(function PendingRow({
  item,
  reason,
  position,
  todayStartMs,
}: PendingRowProps) {
  const { t } = useTranslation('sync');
  const record = item.payload;
  const description = useRecordDescription(record);
  const reasonText = usePendingReasonText(item, reason);
  const isRejected = item.state === 'rejected';

  /** Names the change that the item carries, since one record can have several waiting. */
  function getTitle(): string {
    if (record.correctionReason !== null) {
      return t(record.isVoided ? 'item.voided' : 'item.corrected', { title: description.title });
    }
    if (record.kind === 'shift') {
      return t(record.endAt === null ? 'item.clockIn' : 'item.clockOut');
    }
    return description.title;
  }

  const title = getTitle();
  return (
    <ListRow
      title={title}
      subtitle={reasonText}
      subtitleTone={isRejected ? 'danger' : 'secondary'}
      icon={record.kind === 'access' ? ICON_BY_DIRECTION[record.direction] : description.icon}
      tone={isRejected ? 'danger' : description.tone}
      maxLineCount={isRejected ? 5 : 2}
      position={position}
      trailing={
        <>
          <RowTime time={record.revisedAt ?? record.createdAt} todayStartMs={todayStartMs} />
          {!isRejected && <Icon name="clock-outline" size={16} tone="warning" />}
        </>
      }
      footer={
        isRejected && (
          <>
            {reason === 'subscription-inactive' && (
              <Text variant="secondary" tone="secondary">
                {t('sentOnRenewal')}
              </Text>
            )}
            <RejectedItemActions item={item} title={title} />
          </>
        )
      }
    />
  );
});
