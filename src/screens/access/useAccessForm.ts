import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createAutofill, removeStaleValues, type Autofill } from '../../domain/autofill';
import type { AccessRecord } from '../../domain/types';
import { accessSchema, type AccessFormValues } from '../../domain/validation';
import { useDraft } from '../../hooks/useDraft';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { EMPTY_TEXT_VALUES } from './accessFormValues';

/** Without it, a reset forgets the inputs, and the keyboard's Next key no longer moves the focus. */
const RESET_OPTIONS = { keepFieldsRef: true };

interface AccessDraft {
  values: AccessFormValues;
  draftPhotoPath: string | null;
  autofill: Autofill | null;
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
  const [autofill, setAutofill] = useState(initialDraft?.autofill ?? null);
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
      saveDraft({ values: { ...values }, draftPhotoPath, autofill });
    } else {
      clearDraft();
    }
  }, [autofill, clearDraft, draftPhotoPath, saveDraft, values]);

  function pickSuggestion(entry: AccessRecord): void {
    const nextAutofill = createAutofill(values, entry, autofill);
    form.reset({ ...nextAutofill.values }, RESET_OPTIONS);
    setAutofill(nextAutofill);
  }

  /** Call it after the plate or the name has changed. */
  function clearStaleValues(): void {
    if (autofill) {
      const next = removeStaleValues(form.getValues(), autofill);
      autofill.filledNames.forEach((name) => form.setValue(name, next.values[name]));
      setAutofill(next.autofill);
    }
  }

  function clearForm(): void {
    if (draftPhotoPath !== null) {
      files.removePath(draftPhotoPath).catch(reportError);
    }
    form.reset({ ...values, ...EMPTY_TEXT_VALUES }, RESET_OPTIONS);
    setDraftPhotoPath(null);
    setAutofill(null);
    setIsDraftRestored(false);
  }

  return {
    form,
    values,
    /** The text to suggest visitors for; null while it is the text of the picked suggestion. */
    query: autofill && getRequiredText(autofill.values) === requiredText ? null : requiredText,
    pickedEntryId: autofill?.entryId ?? null,
    pickSuggestion,
    clearStaleValues,
    draftPhotoPath,
    setDraftPhotoPath,
    isDraftRestored,
    clearForm,
    clearDraft,
  };
}
