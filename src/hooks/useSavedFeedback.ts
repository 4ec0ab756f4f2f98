import { useCallback } from 'react';

import { useToast } from '../components/ToastProvider';
import { useDevice } from './useEnvironment';

/** Returns the function that confirms a save, with a toast and a short vibration. */
export function useSavedFeedback() {
  const { system } = useDevice();
  const { showToast } = useToast();
  return useCallback(
    (message: string) => {
      system.vibrateBriefly();
      showToast({ message, tone: 'success' });
    },
    [showToast, system],
  );
}
