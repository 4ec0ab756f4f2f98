import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PositionTile } from '../../components/PositionTile';
import { getRowPosition } from '../../components/RowFrame';
import { Text } from '../../components/Text';

interface ReorderRowProps {
  name: string;
  index: number;
  rowCount: number;
  /** `destination`: another row is selected, and a press moves it here. */
  mode: 'idle' | 'selected' | 'destination';
  onPress(index: number): void;
  /** Moves the selected row to `index`, and keeps it selected. */
  onStep(index: number): void;
}

export function ReorderRow({ name, index, rowCount, mode, onPress, onStep }: ReorderRowProps) {
  const { t } = useTranslation('checkpoints');
  const trailingByMode = {
    idle: <Icon name="swap-vertical" tone="secondary" />,
    selected: null,
    destination: (
      <Text variant="labelStrong" tone="accent" maxFontSizeMultiplier={1.3}>
        {t('reorder.moveHere')}
      </Text>
    ),
  };
  return (
    <ListRow
      title={name}
      subtitle={mode === 'selected' ? t('reorder.selected') : undefined}
      subtitleTone="patrol"
      leading={<PositionTile index={index} tone={mode === 'destination' ? 'neutral' : 'patrol'} />}
      trailing={trailingByMode[mode]}
      position={getRowPosition(index, rowCount)}
      onPress={() => onPress(index)}
      action={
        mode === 'selected' && (
          <>
            <IconButton
              icon="arrow-up"
              variant="tinted"
              label={t('reorder.moveUp')}
              isDisabled={index === 0}
              onPress={() => onStep(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              variant="tinted"
              label={t('reorder.moveDown')}
              isDisabled={index === rowCount - 1}
              onPress={() => onStep(index + 1)}
            />
          </>
        )
      }
    />
  );
}
