import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SubmitFooter } from '../../components/SubmitFooter';
import { TextField } from '../../components/TextField';
import {
  classifyNames,
  MAX_NEW_CHECKPOINT_COUNT,
  parseNameList,
} from '../../domain/checkpointNames';
import { useCheckpoints } from '../../hooks/useCheckpoints';
import { useDraft } from '../../hooks/useDraft';
import { useFacility } from '../../hooks/useFacility';
import { useFormSave } from '../../hooks/useFormSave';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { addCheckpoints } from '../../store/thunks/checkpoints';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { NamePreview } from './NamePreview';

export function AddCheckpointsScreen({ navigation }: ScreenProps<'AddCheckpoints'>) {
  const { t } = useTranslation(['checkpoints', 'errors']);
  const dispatch = useAppDispatch();
  const facility = useFacility();
  const checkpoints = useCheckpoints();
  const { initialDraft, saveDraft, clearDraft } = useDraft<{ text: string }>('checkpoints');
  const { saveForm, isSaving, errorMessage } = useFormSave();
  const [text, setText] = useState(initialDraft?.text ?? '');
  const [fieldError, setFieldError] = useState<string>();

  const { names, headings } = parseNameList(text);
  const limitError =
    names.length > MAX_NEW_CHECKPOINT_COUNT
      ? t('add.tooMany', { limit: MAX_NEW_CHECKPOINT_COUNT })
      : undefined;
  const entries = limitError ? [] : classifyNames(names, checkpoints);
  const newNames = entries.filter(({ status }) => status === 'new').map(({ name }) => name);

  function changeText(nextText: string): void {
    setText(nextText);
    setFieldError(undefined);
    saveDraft({ text: nextText });
  }

  function findFieldError(): string | undefined {
    if (names.length === 0) {
      return t('errors:nameRequired');
    }
    if (entries.some(({ status }) => status === 'tooLong')) {
      return t('errors:tooLong.name');
    }
    return newNames.length === 0 ? t('add.nothingNew') : undefined;
  }

  async function saveCheckpoints(): Promise<void> {
    await dispatch(addCheckpoints(facility.id, newNames));
    clearDraft();
    // The names now exist, so the preview would list them as skipped while the screen closes.
    setText('');
  }

  function submitForm(): void {
    const error = findFieldError();
    setFieldError(error);
    if (!error) {
      void saveForm(saveCheckpoints, t('add.saved', { count: newNames.length }));
    }
  }

  return (
    <Screen
      title={t('add.title')}
      onClose={navigation.goBack}
      backdrop="surface"
      banner={<ConnectionBanner offlineMessage={t('offline')} />}
      footer={
        <SubmitFooter
          label={t('add.submit', { count: Math.max(newNames.length, 1) })}
          isBusy={isSaving}
          onPress={submitForm}
          errorMessage={errorMessage}
        />
      }
    >
      <TextField
        label={t('add.label')}
        placeholder={t('add.placeholder')}
        hint={t('add.hint', { facility: facility.name })}
        error={limitError ?? fieldError}
        value={text}
        onChangeText={changeText}
        multiline
        autoFocus
      />
      <NamePreview
        entries={[...headings.map((name) => ({ name, status: 'heading' as const })), ...entries]}
        firstIndex={checkpoints.filter((checkpoint) => checkpoint.active).length}
      />
    </Screen>
  );
}
