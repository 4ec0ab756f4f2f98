import { useCallback, useState } from 'react';

import { removeDraft, setDraft } from '../store/slices/drafts';
import { useAppStore } from './useStore';

/** Keeps the values of the form `formName` at the selected facility, across restarts too. */
export function useDraft<Values extends object>(formName: string) {
  const store = useAppStore();
  const key = `${store.getState().account.selectedFacilityId ?? 'account'}/${formName}`;
  const [initialDraft] = useState(() => store.getState().drafts.byKey[key] as Values | undefined);

  const saveDraft = useCallback(
    // A copy, because the store freezes what it holds and a form mutates its values.
    (values: Values) => void store.dispatch(setDraft({ key, values: { ...values } })),
    [key, store],
  );
  const clearDraft = useCallback(() => void store.dispatch(removeDraft(key)), [key, store]);

  return { initialDraft, saveDraft, clearDraft };
}
