import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useAction } from './useAction';
import { useSavedFeedback } from './useSavedFeedback';
import { usePersistor } from './useStore';

/**
 * Saves a form once, closes it and confirms the save. After a failure the form stays as it is.
 *
 * @param onClose Closes a form that is not a screen, such as a sheet. The default goes back.
 */
export function useFormSave(onClose?: () => void) {
  const navigation = useNavigation();
  const persistor = usePersistor();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  // The screen stays tappable while it slides away.
  const isSavedRef = useRef(false);

  function closeScreen(): void {
    // The user may have left during a slow save.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }
  const closeForm = onClose ?? closeScreen;

  function saveForm(writeForm: () => Promise<unknown>, savedMessage: string): Promise<boolean> {
    return runAction(async () => {
      if (!isSavedRef.current) {
        await writeForm();
        isSavedRef.current = true;
        // Stores the removal of the draft: one that outlived a kill would invite a second save.
        await persistor.flush();
        closeForm();
        confirmSaved(savedMessage);
      }
    });
  }

  return { saveForm, isSaving: isBusy, errorMessage };
}
