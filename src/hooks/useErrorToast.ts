import { useCallback } from 'react';
import { useToast } from '../components/ToastProvider';
import { useErrorMessage } from './useErrorMessage';

/** Returns the function that shows a caught error, for actions that have no form to show it in. */
export function useErrorToast() {
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error: unknown) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    [getErrorMessage, showToast],
  );
}
