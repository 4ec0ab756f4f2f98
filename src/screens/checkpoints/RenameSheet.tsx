import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { findCheckpointByName } from '../../domain/checkpointNames';
import type { Checkpoint } from '../../domain/types';
import { nameSchema } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { updateCheckpoint } from '../../store/thunks/checkpoints';
import { useCheckpoints } from './useCheckpoints';

interface RenameSheetProps {
  checkpoint: Checkpoint;
  onClose(): void;
}

export function RenameSheet({ checkpoint, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['checkpoints', 'common']);
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const otherCheckpoints = useCheckpoints().filter(({ id }) => id !== checkpoint.id);
  const uniqueNameSchema = nameSchema.refine(
    (name) => !findCheckpointByName(otherCheckpoints, name),
    'checkpoints:rename.taken',
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: uniqueNameSchema })),
    defaultValues: { name: checkpoint.name },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    if (await runAction(() => dispatch(updateCheckpoint(checkpoint.id, { name })))) {
      onClose();
      confirmSaved(t('rename.saved'));
    }
  });

  return (
    <BottomSheet
      title={t('rename.action')}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={errorMessage ?? undefined} />
          <Button label={t('common:actions.save')} isBusy={isBusy} onPress={() => submitForm()} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('rename.label')}
        hint={t('rename.hint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
