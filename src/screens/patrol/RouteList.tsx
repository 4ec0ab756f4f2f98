import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getRowPosition } from '../../components/RowFrame';
import { useListStyles } from '../../components/useListStyles';
import { mapLatestScans } from '../../domain/patrol';
import type { Checkpoint } from '../../domain/types';
import { useActiveCheckpoints } from '../../hooks/useCheckpoints';
import { useCurrentRound } from '../../hooks/useCurrentRound';
import { useTodayStartMs } from '../../hooks/useTodayStartMs';
import { useRecords } from '../../hooks/useRecords';
import { EmptyCheckpoints } from './EmptyCheckpoints';
import { RouteRow } from './RouteRow';

interface RouteListProps {
  /** Shown above the rows, unless there are none. */
  header: ReactElement;
  /** Makes each row a button. */
  onSelect?(checkpoint: Checkpoint): void;
}

/** The active checkpoints in order, each with its last scan and its part in the current round. */
export function RouteList({ header, onSelect }: RouteListProps) {
  const styles = useListStyles();
  const checkpoints = useActiveCheckpoints();
  const scans = useRecords('patrol-scan');
  const latestScanById = useMemo(() => mapLatestScans(scans), [scans]);
  const { scannedCheckpointIds, nextCheckpoint } = useCurrentRound();
  const todayStartMs = useTodayStartMs();

  function getStatus({ id }: Checkpoint) {
    if (scannedCheckpointIds.has(id)) {
      return 'scanned';
    }
    return id === nextCheckpoint?.id ? 'next' : 'remaining';
  }

  return (
    <FlatList
      data={checkpoints}
      contentContainerStyle={styles.content}
      ListHeaderComponent={checkpoints.length > 0 ? header : null}
      ListHeaderComponentStyle={styles.rowsHeader}
      ListEmptyComponent={EmptyCheckpoints}
      renderItem={({ item, index }) => (
        <RouteRow
          checkpoint={item}
          index={index}
          position={getRowPosition(index, checkpoints.length)}
          status={getStatus(item)}
          latestScan={latestScanById.get(item.id)}
          todayStartMs={todayStartMs}
          onSelect={onSelect}
        />
      )}
    />
  );
}
