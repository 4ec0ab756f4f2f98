import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PositionTile } from '../../components/PositionTile';
import type { RowPosition } from '../../components/RowFrame';
import type { Checkpoint } from '../../domain/types';

interface CheckpointRowProps {
  checkpoint: Checkpoint;
  index: number;
  position?: RowPosition;
}

export const CheckpointRow = memo(function CheckpointRow({
  checkpoint,
  index,
  position,
}: CheckpointRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={checkpoint.name}
      leading={
        checkpoint.active ? (
          <PositionTile index={index} />
        ) : (
          <IconTile icon="archive-outline" tone="neutral" />
        )
      }
      trailing={<Icon name="chevron-right" size={20} tone="secondary" />}
      position={position}
      onPress={() => navigation.navigate('CheckpointDetail', { checkpointId: checkpoint.id })}
    />
  );
});
