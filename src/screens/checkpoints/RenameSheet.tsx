import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '../../components/BottomSheet';
import { FormTextField } from '../../components/FormTextField';
import { SubmitFooter } from '../../components/SubmitFooter';
import { findCheckpointByName } from '../../domain/checkpointNames';
import type { Checkpoint } from '../../domain/types';
import { nameSchema } from '../../domain/validation';
import { useCheckpoints } from '../../hooks/useCheckpoints';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSave } from '../../hooks/useFormSave';
import { useAppDispatch } from '../../hooks/useStore';
import { updateCheckpoint } from '../../store/thunks/checkpoints';

interface RenameSheetProps {
  checkpoint: Checkpoint;
  onClose(): void;
}

export function RenameSheet({ checkpoint, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['checkpoints', 'common']);
  const dispatch = useAppDispatch();
  const { saveForm, isSaving, errorMessage } = useFormSave(onClose);
  const otherCheckpoints = useCheckpoints().filter(({ id }) => id !== checkpoint.id);
  const uniqueNameSchema = nameSchema.refine(
    (name) => !findCheckpointByName(otherCheckpoints, name),
    'checkpoints:rename.taken',
  );
  const {
    form: { control, handleSubmit },
    clearDraft,
  } = useDraftForm(
    `checkpoint/${checkpoint.id}`,
    zodResolver(z.object({ name: uniqueNameSchema })),
    { name: checkpoint.name },
  );

  const submitForm = handleSubmit(({ name }) =>
    saveForm(async () => {
      await dispatch(updateCheckpoint(checkpoint.id, { name }));
      clearDraft();
    }, t('rename.saved')),
  );

  return (
    <BottomSheet
      title={t('rename.action')}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('common:actions.save')}
          isBusy={isSaving}
          onPress={() => void submitForm()}
          errorMessage={errorMessage}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('rename.label')}
        hint={t('rename.hint')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
