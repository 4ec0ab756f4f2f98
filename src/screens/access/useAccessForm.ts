import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { AccessRecord } from '../../domain/types';
import { accessSchema, type AccessFormValues } from '../../domain/validation';
import { useDraft } from '../../hooks/useDraft';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { EMPTY_TEXT_VALUES, getAccessFormValues } from './accessFormValues';

/** Without it, a reset forgets the inputs, and the keyboard's Next key no longer moves the focus. */
const RESET_OPTIONS = { keepFieldsRef: true };

/** The suggestion that filled the form, and the plate or name that it wrote. */
interface PickedSuggestion {
  entryId: string;
  text: string;
}

interface AccessDraft {
  values: AccessFormValues;
  draftPhotoPath: string | null;
  picked: PickedSuggestion | null;
}

function getRequiredText({ subject, plate, name }: AccessFormValues): string {
  return subject === 'vehicle' ? plate : name;
}

function hasText({ plate, name, docId, destination, note }: AccessFormValues): boolean {
  return [plate, name, docId, destination, note].some((text) => text.trim() !== '');
}

/** The state of New access. Entries and exits keep separate drafts, so neither replaces the other. */
export function useAccessForm(initialDirection: AccessRecord['direction']) {
  const { files } = useDevice();
  const lastSubject = useAppSelector((state) => state.preferences.accessSubject);
  const { initialDraft, saveDraft, clearDraft } = useDraft<AccessDraft>(
    `access/${initialDirection}`,
  );
  const [draftPhotoPath, setDraftPhotoPath] = useState(initialDraft?.draftPhotoPath ?? null);
  const [picked, setPicked] = useState(initialDraft?.picked ?? null);
  const [isDraftRestored, setIsDraftRestored] = useState(initialDraft !== undefined);
  const form = useForm({
    resolver: zodResolver(accessSchema),
    defaultValues: {
      ...EMPTY_TEXT_VALUES,
      subject: lastSubject,
      ...initialDraft?.values,
      direction: initialDirection,
    },
  });
  // Every field has a default value, so none is undefined.
  const values = useWatch({ control: form.control }) as AccessFormValues;
  const requiredText = getRequiredText(values);

  useEffect(() => {
    if (hasText(values) || draftPhotoPath !== null) {
      saveDraft({ values: { ...values }, draftPhotoPath, picked });
    } else {
      clearDraft();
    }
  }, [clearDraft, draftPhotoPath, picked, saveDraft, values]);

  /** Fills the form from an earlier `entry`. Its note belongs to that visit, so it is not copied. */
  function pickSuggestion(entry: AccessRecord): void {
    const entryValues = getAccessFormValues(entry);
    // After an earlier pick, the destination is that visitor's and not something the user typed.
    const typedDestination = picked ? '' : values.destination;
    form.reset(
      {
        ...entryValues,
        direction: values.direction,
        destination: typedDestination || entryValues.destination,
        note: values.note,
      },
      RESET_OPTIONS,
    );
    setPicked({ entryId: entry.id, text: getRequiredText(entryValues) });
  }

  function clearForm(): void {
    if (draftPhotoPath !== null) {
      files.removePath(draftPhotoPath).catch(reportError);
    }
    form.reset({ ...values, ...EMPTY_TEXT_VALUES }, RESET_OPTIONS);
    setDraftPhotoPath(null);
    setPicked(null);
    setIsDraftRestored(false);
  }

  return {
    form,
    values,
    /** The text to suggest visitors for; null while it is the text of the picked suggestion. */
    query: picked?.text === requiredText ? null : requiredText,
    pickedEntryId: picked?.entryId ?? null,
    pickSuggestion,
    draftPhotoPath,
    setDraftPhotoPath,
    isDraftRestored,
    clearForm,
    clearDraft,
  };
}
