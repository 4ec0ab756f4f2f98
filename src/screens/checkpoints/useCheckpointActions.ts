import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/DialogProvider';
import type { Checkpoint } from '../../domain/types';
import { useAction } from '../../hooks/useAction';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { updateCheckpoint, type CheckpointChanges } from '../../store/thunks/checkpoints';

/** Retires or restores `checkpoint`, or replaces its code. What disables a label asks first. */
export function useCheckpointActions({ id, name }: Checkpoint) {
  const { t } = useTranslation('checkpoints');
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();

  async function saveChanges(changes: CheckpointChanges, savedMessage: string): Promise<void> {
    if (await runAction(() => dispatch(updateCheckpoint(id, changes)))) {
      confirmSaved(savedMessage);
    }
  }

  async function confirmAndSave(action: 'retire' | 'replaceCode', changes: CheckpointChanges) {
    const isConfirmed = await confirmAction({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChanges(changes, t(`${action}.saved`));
    }
  }

  return {
    replaceCode: () => confirmAndSave('replaceCode', { replaceCode: true }),
    retireCheckpoint: () => confirmAndSave('retire', { active: false }),
    restoreCheckpoint: () => saveChanges({ active: true }, t('restore.saved')),
    isBusy,
    errorMessage,
  };
}
