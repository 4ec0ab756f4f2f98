import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PositionTile } from '../../components/PositionTile';
import type { RowPosition } from '../../components/RowFrame';
import type { Checkpoint, PatrolScan } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectUserId } from '../../store/selectors/account';

interface RouteRowProps {
  checkpoint: Checkpoint;
  index: number;
  position: RowPosition;
  /** The checkpoint's part in the user's current round. */
  status: 'scanned' | 'next' | 'remaining';
  latestScan: PatrolScan | undefined;
  todayStartMs: number;
  onSelect?(checkpoint: Checkpoint): void;
}

export const RouteRow = memo(function RouteRow({
  checkpoint,
  index,
  position,
  status,
  latestScan,
  todayStartMs,
  onSelect,
}: RouteRowProps) {
  const { t } = useTranslation('patrol');
  const { formatRecentTime } = useFormat();
  const userId = useAppSelector(selectUserId);
  const colleagueName = latestScan?.userId === userId ? undefined : latestScan?.authorName;

  function describeScan({ occurredAt }: PatrolScan): string {
    const time = formatRecentTime(occurredAt, todayStartMs);
    return status === 'scanned' ? t('route.scanned', { time }) : t('route.lastScan', { time });
  }

  return (
    <ListRow
      title={checkpoint.name}
      subtitle={latestScan ? describeScan(latestScan) : t('route.noRecentScan')}
      subtitleTone={status === 'scanned' ? 'success' : 'secondary'}
      caption={colleagueName ? { icon: 'shield-account-outline', text: colleagueName } : undefined}
      leading={
        status === 'scanned' ? (
          <IconTile icon="check-bold" tone="success" />
        ) : (
          <PositionTile index={index} tone={status === 'next' ? 'patrol' : 'neutral'} />
        )
      }
      trailing={status === 'next' && <Badge label={t('route.next')} tone="patrol" isCompact />}
      position={position}
      onPress={onSelect && (() => onSelect(checkpoint))}
    />
  );
});
