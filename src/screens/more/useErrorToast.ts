import { useToast } from '../../components/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Returns the function that shows a caught error, for actions that have no form to show it in. */
export function useErrorToast() {
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  return (error: unknown) => showToast({ message: getErrorMessage(error), tone: 'danger' });
}
