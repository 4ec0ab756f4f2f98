import { useCallback, useRef, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

/** Runs what a button starts: once at a time, with a busy state and the cause of a failure. */
export function useAction() {
  const getErrorMessage = useErrorMessage();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A ref, because a second tap can arrive before `isBusy` has rendered.
  const isRunningRef = useRef(false);

  /** Resolves with true when `action` ran and succeeded. It never rejects. */
  const runAction = useCallback(
    async (action: () => Promise<unknown>): Promise<boolean> => {
      if (isRunningRef.current) {
        return false;
      }
      isRunningRef.current = true;
      setIsBusy(true);
      setErrorMessage(null);
      try {
        await action();
        return true;
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
        return false;
      } finally {
        isRunningRef.current = false;
        setIsBusy(false);
      }
    },
    [getErrorMessage],
  );

  return { runAction, isBusy, errorMessage };
}
