import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { explainDeliveryGap, type DeliveryGap } from '../../domain/delivery';
import { getPendingReason, type OutboxItem } from '../../domain/outbox';
import { isStoredRecord } from '../../domain/records';
import type { DutyRecord } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectOutboxItems } from '../../store/selectors/outbox';
import { usePendingReasonText } from '../sync/usePendingReasonText';

/** The sync state of the latest `record`, and when it was recorded and received. */
export function DeliveryDetails({ record }: { record: DutyRecord }) {
  const { t } = useTranslation('records');
  const { formatDateTime } = useFormat();
  const unsentItem = useAppSelector((state) =>
    selectOutboxItems(state)
      .filter(({ payload }) => payload.id === record.id)
      .at(-1),
  );
  const gap = isStoredRecord(record) ? explainDeliveryGap(record) : null;
  return (
    <>
      <SectionHeader isSubtle title={t('delivery.title')} />
      <ListGroup>
        {unsentItem ? (
          <UnsentRow item={unsentItem} />
        ) : (
          <ListRow
            icon="cloud-check-outline"
            tone="success"
            title={t('syncState.synced')}
            subtitle={t('delivery.savedOnServer')}
          />
        )}
        <DetailRow label={t('delivery.recorded')} value={formatDateTime(record.createdAt)} />
        {isStoredRecord(record) && (
          <DetailRow label={t('delivery.received')} value={formatDateTime(record.receivedAt)} />
        )}
      </ListGroup>
      {gap && <GapBanner gap={gap} />}
    </>
  );
}

function UnsentRow({ item }: { item: OutboxItem }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const reason = useAppSelector((state) => getPendingReason(item, state.connection));
  const reasonText = usePendingReasonText(item, reason);
  const isRejected = item.state === 'rejected';
  return (
    <ListRow
      icon={isRejected ? 'alert-circle-outline' : 'clock-outline'}
      tone={isRejected ? 'danger' : 'warning'}
      title={t(isRejected ? 'syncState.rejected' : 'syncState.pending')}
      subtitle={reasonText}
      maxLineCount={0}
      trailing={<Icon name="chevron-right" tone="secondary" />}
      onPress={() => navigation.navigate('PendingSync')}
    />
  );
}

function GapBanner({ gap: { cause, durationMs } }: { gap: DeliveryGap }) {
  const { t } = useTranslation('records');
  const { formatElapsedTime } = useFormat();
  const isClockWrong = cause === 'clock-ahead' || cause === 'clock-behind';
  return (
    <Banner
      isInline
      tone={isClockWrong ? 'warning' : 'info'}
      icon={isClockWrong ? 'clock-alert-outline' : 'cloud-upload-outline'}
      message={t(`delivery.${cause}`, { duration: formatElapsedTime(durationMs) })}
    />
  );
}
