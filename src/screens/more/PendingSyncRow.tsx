import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectUnsyncedCount } from '../../store/selectors/outbox';
import { LinkRow } from './LinkRow';

export function PendingSyncRow() {
  const { formatNumber } = useFormat();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  return (
    <LinkRow
      routeName="PendingSync"
      value={unsyncedCount > 0 ? formatNumber(unsyncedCount) : undefined}
    />
  );
}
