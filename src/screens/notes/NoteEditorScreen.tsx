import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DraftBanner } from '../../components/DraftBanner';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { MAX_LENGTH } from '../../domain/validation';
import type { ScreenProps } from '../../navigation/routes';
import { LocationStatus } from '../capture/LocationStatus';
import { PhotoField } from '../capture/PhotoField';
import { NoteTimeField } from './NoteTimeField';
import { useNoteForm } from './useNoteForm';

export function NoteEditorScreen({ navigation }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation('notes');
  const { control, isDraftRestored, clearForm, locationState, saveNote, isSaving, errorMessage } =
    useNoteForm();
  return (
    <Screen
      title={t('title')}
      backdrop="surface"
      onClose={navigation.goBack}
      banner={isDraftRestored && <DraftBanner onClear={clearForm} />}
      footer={
        <>
          <ErrorText message={errorMessage} />
          <LocationStatus state={locationState} />
          <Button label={t('save')} isBusy={isSaving} onPress={saveNote} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('placeholder')}
        characterLimit={MAX_LENGTH.note}
        multiline
        autoFocus
      />
      <Controller
        control={control}
        name="chosenMs"
        render={({ field }) => <NoteTimeField chosenMs={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="draftPhotoPath"
        render={({ field }) => (
          <PhotoField draftPhotoPath={field.value} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
}
