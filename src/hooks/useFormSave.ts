import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useAction } from './useAction';
import { useSavedFeedback } from './useSavedFeedback';

/** Saves a form once, confirms it and closes the screen. After a failure the form stays as it is. */
export function useFormSave() {
  const navigation = useNavigation();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  // The screen stays tappable while it slides away.
  const isSavedRef = useRef(false);

  function saveForm(writeForm: () => Promise<unknown>, savedMessage: string): Promise<boolean> {
    return runAction(async () => {
      if (!isSavedRef.current) {
        await writeForm();
        isSavedRef.current = true;
        confirmSaved(savedMessage);
        // The user may have left during a slow save.
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    });
  }

  return { saveForm, isSaving: isBusy, errorMessage };
}
