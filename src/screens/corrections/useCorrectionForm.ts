import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  findChanges,
  findTimeErrors,
  getRecordTimes,
  type CorrectableRecord,
} from '../../domain/corrections';
import { correctionReasonSchema } from '../../domain/validation';
import { readValidValues } from '../../hooks/readValidValues';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDevice } from '../../hooks/useEnvironment';
import { useFormSave } from '../../hooks/useFormSave';
import { useAppStore } from '../../hooks/useStore';
import { selectLatestVersion } from '../../store/selectors/records';
import { reviseRecord } from '../../store/thunks/records';
import { getDraftName } from './getDraftName';

const correctionSchema = z.object({
  eventAtMs: z.number(),
  endAtMs: z.number().nullable(),
  correctionReason: correctionReasonSchema,
});

export type CorrectionValues = z.input<typeof correctionSchema>;

/** The form of the fields that are particular to the record's kind. */
export interface KindForm<Corrected> {
  /** Resolves with null, after showing the errors, when a field is invalid. */
  readFields(): Promise<Partial<Corrected> | null>;
  isDraftRestored: boolean;
  resetForm(): void;
  clearDraft(): void;
}

/** Holds the times and the reason of a correction, and saves them with the fields of `kindForm`. */
export function useCorrectionForm<Corrected extends CorrectableRecord>(
  record: Corrected,
  kindForm: KindForm<Corrected> | undefined,
) {
  const { t } = useTranslation('corrections');
  const { clock } = useDevice();
  const store = useAppStore();
  const { saveForm, isSaving, errorMessage } = useFormSave();
  const [formError, setFormError] = useState<string | undefined>();
  const { form, isDraftRestored, resetForm, clearDraft } = useDraftForm(
    getDraftName(record, 'times'),
    zodResolver(correctionSchema),
    { ...getRecordTimes(record), correctionReason: '' },
  );

  async function saveCorrection(): Promise<void> {
    // A void can arrive while the form is open, and a revision would replace its reason.
    if (selectLatestVersion(store.getState(), record).isVoided) {
      setFormError(t('error.voided'));
      return;
    }
    setFormError(undefined);
    const fields = kindForm ? await kindForm.readFields() : {};
    const values = fields && (await readValidValues(form));
    if (!values || Object.keys(findTimeErrors(record, values, clock.getTimeMs())).length > 0) {
      return;
    }
    const changes = findChanges(record, fields, values);
    if (Object.keys(changes).length === 0) {
      setFormError(t('error.unchanged'));
      return;
    }
    await saveForm(async () => {
      const { correctionReason } = values;
      await store.dispatch(reviseRecord(record, { ...changes, correctionReason }));
      clearDraft();
      kindForm?.clearDraft();
    }, t('saved'));
  }

  function resetCorrection(): void {
    resetForm();
    kindForm?.resetForm();
  }

  return {
    form,
    isDraftRestored: isDraftRestored || Boolean(kindForm?.isDraftRestored),
    resetCorrection,
    saveCorrection,
    isSaving,
    errorMessage: formError ?? errorMessage,
  };
}
