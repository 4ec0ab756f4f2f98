import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { facilitySchema, type FacilityFormValues } from '../../domain/accountForms';
import { isFacilityNameTaken } from '../../domain/facilities';
import type { Facility } from '../../domain/types';
import { useDraft } from '../../hooks/useDraft';
import { useFormSave } from '../../hooks/useFormSave';
import { useAppStore } from '../../hooks/useStore';
import { updateFacility } from '../../store/thunks/facilities';

/**
 * Edits `facility`. The draft and the request hold only the changed fields, so that they do not
 * undo another supervisor's change to the other field.
 */
export function useFacilityForm(facility: Facility) {
  const { t } = useTranslation('account');
  const store = useAppStore();
  const { saveForm, isSaving, errorMessage } = useFormSave();
  const { initialDraft, saveDraft, clearDraft } = useDraft<Partial<FacilityFormValues>>(
    `facility/${facility.id}`,
  );
  const [changes, setChanges] = useState(initialDraft ?? {});
  const [isDraftRestored, setIsDraftRestored] = useState(initialDraft !== undefined);
  const savedValues = { name: facility.name, instructions: facility.instructions ?? '' };
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(facilitySchema),
    defaultValues: { ...savedValues, ...initialDraft },
  });

  /** A field that is back at its saved value is no longer a change. */
  function trackChange(fieldName: keyof FacilityFormValues, value: string): void {
    const nextChanges = { ...changes, [fieldName]: value };
    if (value === savedValues[fieldName]) {
      delete nextChanges[fieldName];
    }
    setChanges(nextChanges);
    if (Object.keys(nextChanges).length > 0) {
      saveDraft(nextChanges);
    } else {
      clearDraft();
    }
  }

  function discardDraft(): void {
    clearDraft();
    setChanges({});
    setIsDraftRestored(false);
    reset(savedValues);
  }

  const submitForm = handleSubmit(async ({ name, instructions }) => {
    const isRenamed = changes.name !== undefined;
    const { facilities } = store.getState().account;
    if (isRenamed && isFacilityNameTaken(facilities, { ...facility, name })) {
      setError('name', { message: 'account:facility.nameTaken' });
      return;
    }
    const changedFields = {
      ...(isRenamed && { name }),
      ...(changes.instructions !== undefined && { instructions }),
    };
    await saveForm(async () => {
      await store.dispatch(updateFacility(facility.id, changedFields));
      clearDraft();
    }, t('facility.saved'));
  });

  return {
    control,
    setFocus,
    trackChange,
    hasChanges: Object.keys(changes).length > 0,
    isDraftRestored,
    discardDraft,
    submitForm,
    isSaving,
    errorMessage,
  };
}
