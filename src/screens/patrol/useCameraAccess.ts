import { useEffect, useState } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useAppStore } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';

export type CameraAccessError = 'requestable' | 'blocked' | 'unavailable' | 'failed';

/**
 * Tells whether the scanner can run. It shows the primer when the screen opens, unless the user has
 * answered it before; after that, only `retryCamera` asks.
 */
export function useCameraAccess() {
  const store = useAppStore();
  const { status, requestPermission } = usePermission('camera');
  const [isAsking, setIsAsking] = useState(
    () => !store.getState().preferences.answeredPrimers.includes('camera'),
  );
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isAsking) {
      void requestPermission()
        .catch(reportError)
        .then(() => setIsAsking(false));
    }
  }, [isAsking, requestPermission]);

  function getError(): CameraAccessError | null {
    if (status === 'granted') {
      return hasFailed ? 'failed' : null;
    }
    return isAsking ? null : status;
  }

  function retryCamera(): void {
    setHasFailed(false);
    setIsAsking(true);
  }

  return {
    isGranted: status === 'granted',
    error: getError(),
    retryCamera,
    reportCameraFailure: () => setHasFailed(true),
  };
}
