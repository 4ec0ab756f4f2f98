import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext, useEnvironment } from '../hooks/useEnvironment';
import { SessionActionsContext, useSessionState } from '../hooks/useSession';
import { PersistorContext } from '../hooks/useStore';
import { SignInDraftProvider } from '../screens/auth/SignInDraftProvider';
import { PrimerProvider } from '../screens/capture/PrimerProvider';
import { CrashBoundary } from '../screens/startup/CrashBoundary';
import { StartupFailure } from '../screens/startup/StartupFailure';
import { reportError } from '../services/reportError';
import { NewerFormatError } from '../services/storage/userStore';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Shows the signed-in or the signed-out screens once the phone's storage has been read. */
export function SessionGate() {
  const environment = useEnvironment();
  const { state, actions, retryOpening } = useSessionState(environment);
  const isOpening = state.status === 'opening';

  useEffect(() => {
    if (!isOpening) {
      environment.device.system.hideLaunchScreen().catch(reportError);
    }
  }, [environment, isOpening]);

  if (state.status === 'opening') {
    return null;
  }
  if (state.status === 'failed') {
    const cause = state.error instanceof NewerFormatError ? 'newerFormat' : 'readFailed';
    return <StartupFailure cause={cause} onRetry={retryOpening} />;
  }

  const { session } = state;
  return (
    <SessionActionsContext value={actions}>
      <CrashBoundary>
        <SignInDraftProvider key={session?.id}>
          {session ? (
            <Provider key={session.id} store={session.store}>
              <ServicesContext value={session.services}>
                <PersistorContext value={session.persistor}>
                  <PrimerProvider>
                    <SignedInNavigator />
                  </PrimerProvider>
                </PersistorContext>
              </ServicesContext>
            </Provider>
          ) : (
            <SignedOutNavigator />
          )}
        </SignInDraftProvider>
      </CrashBoundary>
    </SessionActionsContext>
  );
}
