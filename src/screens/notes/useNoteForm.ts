import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getValidNoteTimeMs } from '../../domain/noteTime';
import { toIsoTime } from '../../domain/time';
import { noteTextSchema } from '../../domain/validation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDevice } from '../../hooks/useEnvironment';
import { useFormSave } from '../../hooks/useFormSave';
import { useFormLocation } from '../../hooks/useLocation';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { selectOpenShift } from '../../store/selectors/records';
import { createRecord } from '../../store/thunks/records';

const noteFormSchema = z.object({
  text: noteTextSchema,
  chosenMs: z.number().nullable(),
  draftPhotoPath: z.string().nullable(),
});

const EMPTY_NOTE = { text: '', chosenMs: null, draftPhotoPath: null };

export function useNoteForm() {
  const { t } = useTranslation('notes');
  const { clock, files } = useDevice();
  const dispatch = useAppDispatch();
  const openShift = useAppSelector(selectOpenShift);
  const checkCanRecord = useRecordingGuard();
  const { locationState, getLocation } = useFormLocation();
  const { saveForm, isSaving, errorMessage } = useFormSave();
  const { form, isDraftRestored, resetForm, clearDraft } = useDraftForm(
    'log-note',
    zodResolver(noteFormSchema),
    EMPTY_NOTE,
  );

  async function writeNote({ text, chosenMs, draftPhotoPath }: z.output<typeof noteFormSchema>) {
    const nowMs = clock.getTimeMs();
    const occurredAt = toIsoTime(getValidNoteTimeMs(chosenMs, openShift, nowMs) ?? nowMs);
    const attachments = { draftPhotoPath, location: getLocation() };
    await dispatch(createRecord('log-note', { text, occurredAt }, attachments));
    clearDraft();
  }

  function saveNote(): void {
    if (checkCanRecord()) {
      void form.handleSubmit((values) => saveForm(() => writeNote(values), t('saved')))();
    }
  }

  function clearForm(): void {
    const { draftPhotoPath } = form.getValues();
    if (draftPhotoPath !== null) {
      files.removePath(draftPhotoPath).catch(reportError);
    }
    resetForm();
  }

  return {
    control: form.control,
    isDraftRestored,
    clearForm,
    locationState,
    saveNote,
    isSaving,
    errorMessage,
  };
}
