import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, FlatList } from 'react-native';

import { Banner } from '../../components/Banner';
import { useConfirm } from '../../components/DialogProvider';
import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useListStyles } from '../../components/useListStyles';
import type { Checkpoint } from '../../domain/types';
import { useFacility } from '../../hooks/useFacility';
import { useFormSave } from '../../hooks/useFormSave';
import { useAppDispatch } from '../../hooks/useStore';
import { reorderCheckpoints } from '../../store/thunks/checkpoints';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { ReorderRow } from './ReorderRow';

interface ReorderCheckpointsProps {
  initialOrder: readonly Checkpoint[];
  onClose(): void;
}

/** Any move takes two taps, the checkpoint and its destination, with a screen reader too. */
export function ReorderCheckpoints({ initialOrder, onClose }: ReorderCheckpointsProps) {
  const { t } = useTranslation(['checkpoints', 'common']);
  const styles = useListStyles();
  const dispatch = useAppDispatch();
  const facilityId = useFacility().id;
  const confirmAction = useConfirm();
  const { saveForm, isSaving, errorMessage } = useFormSave(onClose);
  const [order, setOrder] = useState(initialOrder);
  const [selected, setSelected] = useState<Checkpoint | null>(null);
  const isChanged = order.some(({ id }, index) => id !== initialOrder[index]?.id);

  function moveSelected(index: number): void {
    if (selected) {
      const others = order.filter((checkpoint) => checkpoint !== selected);
      setOrder([...others.slice(0, index), selected, ...others.slice(index)]);
      AccessibilityInfo.announceForAccessibility(
        t('reorder.moved', { name: selected.name, number: index + 1 }),
      );
    }
  }

  function handleRowPress(index: number): void {
    moveSelected(index);
    setSelected(selected ? null : (order[index] ?? null));
  }

  async function saveOrder(): Promise<void> {
    const checkpointIds = order.map(({ id }) => id);
    await saveForm(
      () => dispatch(reorderCheckpoints(facilityId, checkpointIds)),
      t('reorder.saved'),
    );
  }

  async function confirmClose(): Promise<void> {
    const discardOptions = {
      title: t('reorder.discardTitle'),
      message: t('reorder.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    };
    if (!isChanged || (await confirmAction(discardOptions))) {
      onClose();
    }
  }

  // Android's back button and the swipe leave this mode, not the screen that holds it.
  usePreventRemove(true, confirmClose);

  const unselectedMode = selected ? 'destination' : 'idle';
  return (
    <Screen
      title={t('reorder.title')}
      onClose={confirmClose}
      body="plain"
      banner={
        <>
          <ConnectionBanner offlineMessage={t('offline')} />
          <Banner icon="gesture-tap" message={t('reorder.hint')} />
        </>
      }
      footer={
        <SubmitFooter
          label={t('reorder.save')}
          isBusy={isSaving}
          isDisabled={!isChanged}
          onPress={saveOrder}
          errorMessage={errorMessage}
        />
      }
    >
      <FlatList
        data={order}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <ReorderRow
            name={item.name}
            index={index}
            rowCount={order.length}
            mode={item === selected ? 'selected' : unselectedMode}
            onPress={handleRowPress}
            onStep={moveSelected}
          />
        )}
      />
    </Screen>
  );
}
