import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Environment } from '../services/userServices';
import { reportError } from '../services/reportError';
import {
  endSession,
  eraseSession,
  restoreSession,
  saveSignIn,
  startSession,
} from '../store/authentication';
import type { UserSession } from '../store/userSession';
import { createRequiredContext } from './createRequiredContext';

type SessionState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; session: UserSession | null };

interface SessionActions {
  /** Opens the session that `token` belongs to, in place of any current one. */
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** Signs out and wipes the user's data from the phone. */
  eraseUserData(): Promise<void>;
}

export const [SessionActionsContext, useSessionActions] =
  createRequiredContext<SessionActions>('SessionActionsContext');

/** Opens the signed-in user's session at start-up, and swaps it at sign-in and sign-out. */
export function useSessionState(environment: Environment) {
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const session = state.status === 'ready' ? state.session : null;

  const openSession = useCallback(
    (loadSession: typeof restoreSession) =>
      loadSession(environment).then(
        (nextSession) => setState({ status: 'ready', session: nextSession }),
        (error: unknown) => setState({ status: 'failed', error }),
      ),
    [environment],
  );

  useEffect(() => {
    void openSession(restoreSession);
  }, [openSession]);

  useEffect(() => {
    session?.startSync();
    return () => void session?.closeSession().catch(reportError);
  }, [session]);

  const actions = useMemo<SessionActions>(() => {
    async function leaveSession(finishSession: typeof endSession): Promise<void> {
      if (session) {
        await finishSession(environment, session);
      }
      setState({ status: 'ready', session: null });
    }
    return {
      async signIn(token) {
        await saveSignIn(environment, token);
        await session?.closeSession();
        await openSession(startSession);
      },
      signOut: () => leaveSession(endSession),
      eraseUserData: () => leaveSession(eraseSession),
    };
  }, [environment, openSession, session]);

  function retryOpening(): void {
    setState({ status: 'opening' });
    void openSession(restoreSession);
  }

  return { state, actions, retryOpening };
}
