import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import { createRequiredContext } from '../../hooks/createRequiredContext';

interface SignInValues {
  email: string;
  displayName: string;
  organizationName: string;
}

export function createSignInDraft() {
  let values: SignInValues = { email: '', displayName: '', organizationName: '' };
  return {
    getValues: () => values,
    saveValues(changes: Partial<SignInValues>): void {
      values = { ...values, ...changes };
    },
  };
}

export const [SignInDraftContext, useSignInDraft] =
  createRequiredContext<ReturnType<typeof createSignInDraft>>('SignInDraftContext');

/** Copies each change of the form that `subscribe` belongs to into the draft. */
export function useSaveSignInDraft<Values extends Partial<SignInValues>>(
  subscribe: UseFormSubscribe<Values>,
): void {
  const { saveValues } = useSignInDraft();
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveValues(values) }),
    [saveValues, subscribe],
  );
}
