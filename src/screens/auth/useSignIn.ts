import { useRef } from 'react';

import { useEnvironment } from '../../hooks/useEnvironment';
import { useSessionActions } from '../../hooks/useSession';
import {
  redeemCode,
  type Credentials,
  type Registration,
} from '../../services/auth/signInRequests';
import { createStandaloneClient } from '../../store/authentication';

/** The requests of the sign-in screens. They need no store, so they also run while signed out. */
export function useSignIn() {
  const environment = useEnvironment();
  const { signIn } = useSessionActions();
  // A code works once, so its token is kept for a retry after `signIn` fails.
  const tokenRef = useRef<string | null>(null);

  async function sendCode(email: string): Promise<void> {
    await createStandaloneClient(environment).sendJson('post', '/auth/code', { body: { email } });
    tokenRef.current = null;
  }

  /** Opens the session, which replaces the current screens. Rejects as `redeemCode` does. */
  async function signInWithCode(credentials: Credentials, registration?: Registration) {
    const api = createStandaloneClient(environment);
    tokenRef.current ??= await redeemCode(api, credentials, registration);
    await signIn(tokenRef.current);
  }

  return { sendCode, signInWithCode };
}
