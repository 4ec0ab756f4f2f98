import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

import { useDraft } from './useDraft';

/**
 * Returns a react-hook-form form that starts from its draft and saves it at each change.
 * `clearDraft` is for after a save; `resetForm` also returns the form to `defaultValues`.
 */
export function useDraftForm<Values extends FieldValues, Output>(
  formName: string,
  resolver: Resolver<Values, unknown, Output>,
  defaultValues: NoInfer<Values>,
) {
  const { initialDraft, saveDraft, clearDraft } = useDraft<Values>(formName);
  const [isDraftRestored, setIsDraftRestored] = useState(
    () => initialDraft !== undefined && !shallowEqual(initialDraft, defaultValues),
  );
  const form = useForm({
    resolver,
    defaultValues: { ...defaultValues, ...initialDraft } as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Submitting also notifies, without a field name, and must not restore a cleared draft.
        callback: ({ name, type, values }) => name && type !== 'blur' && saveDraft(values),
      }),
    [form, saveDraft],
  );

  function resetForm(): void {
    form.reset(defaultValues, { keepFieldsRef: true });
    clearDraft();
    setIsDraftRestored(false);
  }

  return { form, isDraftRestored, resetForm, clearDraft };
}
